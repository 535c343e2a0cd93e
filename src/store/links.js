import { LINK_PREFIX } from '@townbell/common/links.js';

import { createDeviceAtom } from './storage';

// Stored, because the app can be killed while the user fetches a sign-in code.
export const pendingLinkAtom = createDeviceAtom('pendingLink', null);

/** Opens a townbell:// link, after sign-in and onboarding if they are needed. */
export function openLink(store, url) {
  if (url.startsWith(LINK_PREFIX)) {
    store.set(pendingLinkAtom, url);
  }
}
