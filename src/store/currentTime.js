import { SECOND_MS } from '@townbell/common/constants.js';
import { atom, useAtomValue } from 'jotai';

const TICK_INTERVAL_MS = 10 * SECOND_MS;

const tickCountAtom = atom(0);
tickCountAtom.onMount = setTickCount => {
  const timer = setInterval(
    () => setTickCount(count => count + 1),
    TICK_INTERVAL_MS,
  );
  return () => clearInterval(timer);
};

/** Returns the current time, and renders again as it passes. */
export function useCurrentTime() {
  useAtomValue(tickCountAtom);
  return new Date();
}
