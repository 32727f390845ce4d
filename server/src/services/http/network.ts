import ipaddr from 'ipaddr.js';

const IPV6_PREFIX_BYTES = 8;

/** An IPv4 address, or an IPv6 /64, since one subscriber controls a whole prefix. */
export function getNetwork(ipAddress: string): string {
  // A socket that has already closed has no address.
  if (!ipaddr.isValid(ipAddress)) {
    return 'unknown';
  }
  return ipaddr
    .process(ipAddress)
    .toByteArray()
    .slice(0, IPV6_PREFIX_BYTES)
    .join('.');
}
