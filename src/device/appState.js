import { AppState } from 'react-native';

export function getAppState() {
  return AppState.currentState;
}

export function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
