import { Linking } from 'react-native';

/** Hands `url` to the system: the dialer, another app or the browser. Rejects if none takes it. */
export function openUrl(url) {
  return Linking.openURL(url);
}

/** Resolves to the link that opened the current activity or scene, or null. */
export function getLaunchLink() {
  return Linking.getInitialURL();
}

/** Calls `listener` with each link that arrives after the launch. */
export function subscribeToLinks(listener) {
  const subscription = Linking.addEventListener('url', ({ url }) =>
    listener(url),
  );
  return () => subscription.remove();
}
