import ipaddr from 'ipaddr.js';

/** The address that limits are counted against. An IPv6 subscriber holds a whole /64. */
export function addressOf({ ip }) {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}
