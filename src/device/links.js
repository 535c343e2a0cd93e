import { Linking } from 'react-native';

/** Hands `url` to the system: the dialer, another app or the browser. Rejects if none takes it. */
export function openUrl(url) {
  return Linking.openURL(url);
}

/** Calls `listener` with the link that launched the app, and with each later one. */
export function subscribeToLinks(listener) {
  Linking.getInitialURL().then(url => url && listener(url));
  const subscription = Linking.addEventListener('url', ({ url }) =>
    listener(url),
  );
  return () => subscription.remove();
}
