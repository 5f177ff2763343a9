import ipaddr from 'ipaddr.js';

/** Identifies a client by its IPv4 address, or by its IPv6 /64, all of which one client controls. */
export function getClientNetwork(ipAddress: string | undefined): string {
  if (!ipAddress || !ipaddr.isValid(ipAddress)) {
    return 'unknown';
  }
  const address = ipaddr.process(ipAddress);
  return address instanceof ipaddr.IPv6
    ? ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString()
    : address.toString();
}
