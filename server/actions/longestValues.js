// The longest values that a template can be filled with.

const MAX_DISPLAY_NAME_LENGTH = 40;
const MAX_STREET_LENGTH = 120;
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
