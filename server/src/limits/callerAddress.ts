import ipaddr from 'ipaddr.js';

/** Some load balancers append the port: `1.2.3.4:5678`, `[::1]:5678`. */
const WITH_PORT = /^(?:\[(.+)\](?::\d+)?|([\d.]+):\d+)$/;

/**
 * The address that limits are counted under. Hops count from the right,
 * since a caller can write anything to the left of what our proxies added.
 */
export function callerAddress(
  socketAddress: string,
  forwardedFor: string | undefined,
  trustedHops: number,
): string {
  const chain = [...(forwardedFor?.split(',') ?? []), socketAddress];
  const claimed = chain
    .at(-1 - trustedHops)
    ?.trim()
    .replace(WITH_PORT, '$1$2');
  const text = claimed && ipaddr.isValid(claimed) ? claimed : socketAddress;
  if (!ipaddr.isValid(text)) return text;

  const address = ipaddr.process(text);
  // One subscriber holds a whole IPv6 /64.
  return String(
    address.kind() === 'ipv6'
      ? ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`)
      : address,
  );
}
