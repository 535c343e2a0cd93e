import { AppState } from 'react-native';

export function getAppState() {
  return AppState.currentState;
}

export function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export async function waitForForeground() {
  if (getAppState() === 'background') {
    await new Promise(resolve => {
      const unsubscribe = subscribeToAppState(appState => {
        if (appState !== 'background') {
          unsubscribe();
          resolve();
        }
      });
    });
  }
}
