// These rules need a WHATWG `URL`. React Native's own misreads hosts, so
// index.js replaces it with react-native-url-polyfill.

/** Returns the parsed URL if `text` is https without credentials, else null. */
export function parseHttpsUrl(text) {
  let url;
  try {
    url = new URL(text);
  } catch {
    return null;
  }
  return url.protocol === 'https:' && !url.username && !url.password
    ? url
    : null;
}

/** Tells whether `text` is an https URL on one of `domains` or a subdomain. */
export function isAllowedDonationUrl(text, domains) {
  const url = parseHttpsUrl(text);
  return (
    url !== null &&
    domains.some(
      domain => url.hostname === domain || url.hostname.endsWith(`.${domain}`),
    )
  );
}
