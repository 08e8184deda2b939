import ipaddr from 'ipaddr.js';

interface ClientSource {
  remoteAddress: string | undefined;
  forwardedFor: string | undefined;
  trustedProxyCount: number;
}

/** Each proxy appends its peer's address; entries further left are supplied by the client. */
function getClientAddress({ remoteAddress, forwardedFor, trustedProxyCount }: ClientSource) {
  if (trustedProxyCount === 0) {
    return remoteAddress;
  }
  const forwardedAddress = forwardedFor?.split(',').at(-trustedProxyCount)?.trim();
  return forwardedAddress && ipaddr.isValid(forwardedAddress) ? forwardedAddress : remoteAddress;
}

/** Returns the rate limit key: the IPv4 address, or the /64 prefix that one IPv6 client owns. */
export function getClientKey(source: ClientSource): string {
  const clientAddress = getClientAddress(source);
  if (clientAddress === undefined) {
    return 'disconnected';
  }
  const address = ipaddr.process(clientAddress);
  return address.kind() === 'ipv6'
    ? ipaddr.IPv6.networkAddressFromCIDR(`${address.toString()}/64`).toString()
    : address.toString();
}
