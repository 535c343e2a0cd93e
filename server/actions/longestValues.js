// The longest values that a template can be filled with.

import {
  MAX_DISPLAY_NAME_LENGTH,
  MAX_STREET_LENGTH,
} from '@townbell/common/schemas/profile.js';

const MAX_HANDLE_LENGTH = 15;

export const LONGEST_USER = {
  // X weighs a CJK character as 2, so no allowed name outweighs this one.
  displayName: '名'.repeat(MAX_DISPLAY_NAME_LENGTH),
  street: 'x'.repeat(MAX_STREET_LENGTH),
  state: 'CA',
  zip: '00000',
};

export const LONGEST_OFFICIAL = {
  chamber: 'house',
  state: 'CA',
  lastName: 'x'.repeat(20),
  socialHandle: 'x'.repeat(MAX_HANDLE_LENGTH),
};
