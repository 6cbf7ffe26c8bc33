import ipaddr from 'ipaddr.js';

/** Whom a sign-in counts against: an address without its port, and for IPv6 the /64 that one subscriber holds. */
export function networkOf(address: string): string {
  const bare = address.replace(/^\[(.*)\](:\d+)?$|^([\d.]+):\d+$/, '$1$3');
  if (!ipaddr.isValid(bare)) return 'unknown';
  return ipaddr.process(bare).toByteArray().slice(0, 8).join('.');
}
