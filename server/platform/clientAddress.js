import { hash } from 'node:crypto';

import ipaddr from 'ipaddr.js';
import resolveAddress from 'proxy-addr';

// Some proxies forward "192.0.2.1:5000" or "[2001:db8::1]:5000".
const ADDRESS_WITH_PORT_PATTERN = /^(?:\[(.+)\]|([\d.]+))(?::\d+)?$/;
// One IPv6 subscriber holds a whole /64.
const IPV6_NETWORK_PART_COUNT = 4;

/** `text` is undefined once the connection has closed. */
function getClientNetwork(text = '') {
  const host = text.replace(ADDRESS_WITH_PORT_PATTERN, '$1$2');
  if (!ipaddr.isValid(host)) {
    return 'unknown';
  }
  const address = ipaddr.process(host);
  return address.kind() === 'ipv4'
    ? address.toString()
    : address.parts.slice(0, IPV6_NETWORK_PART_COUNT).join(':');
}

/** Returns the rate-limit key of the client of an HTTP or upgrade `request`. */
export function getClientKey(request, { trustedProxyCount }) {
  const address = resolveAddress(
    request,
    (_, hopIndex) => hopIndex < trustedProxyCount,
  );
  return hash('sha256', getClientNetwork(address), 'base64url');
}
