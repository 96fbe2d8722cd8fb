import ipaddr from 'ipaddr.js';

/** What counts as one address. An IPv6 subscriber can use any address in a whole /64. */
export function networkOf(address: string): string {
  return ipaddr.isValid(address)
    ? ipaddr.process(address).toByteArray().slice(0, 8).join('.')
    : address;
}
