import { atom } from 'jotai';

/** The ids of the open sheets, dialogs and pickers, topmost last. */
export const openOverlayIdsAtom = atom([]);
