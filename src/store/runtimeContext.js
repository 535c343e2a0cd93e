import { createContext, useContext } from 'react';

export const RuntimeContext = createContext(null);

/** Returns `{ store, queryClient, realtime, device }`. */
export function useRuntime() {
  return useContext(RuntimeContext);
}

export function useDevice() {
  return useRuntime().device;
}
