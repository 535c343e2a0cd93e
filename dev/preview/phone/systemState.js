import { atom, createStore } from 'jotai';

/** The state of the simulated operating system around the app. */
export const systemStore = createStore();

/** `{ name, text }` of the app that covers Townbell, or null. */
export const externalAppAtom = atom(null);

export const clipboardAtom = atom('');

export const isPageHiddenAtom = atom(false);

export const appStateAtom = atom(get =>
  get(externalAppAtom) || get(isPageHiddenAtom) ? 'background' : 'active',
);
