// Which outside addresses the server may connect to. Pure: nothing here resolves or connects.
import ipaddr from 'ipaddr.js';

/** A request that was refused or failed, worded for the user who gave the address. */
export class OutboundError extends Error {}

const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3');

/** True for the open internet only: not loopback, private, link-local, multicast or reserved. */
export function isPublicIp(ip: string): boolean {
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv6' && !address.match(GLOBAL_IPV6)) return false;
  return address.range() === 'unicast';
}

/** Entries are `host` (any port) or `host:port`. */
export function isAllowedHost(url: URL, allowHosts: readonly string[]): boolean {
  const port = url.port || (url.protocol === 'https:' ? '443' : '80');
  const spellings = [url.hostname, `${url.hostname}:${port}`];
  return allowHosts.some((entry) => spellings.includes(entry.trim().toLowerCase()));
}

export function privateHostError(host: string): OutboundError {
  return new OutboundError(
    `${host} is on a private network. The server's operator can allow it in FETCH_ALLOW_HOSTS`,
  );
}

/** Refuses what can be judged without resolving a name. */
export function checkAddress(address: string, allowHosts: readonly string[], base?: URL): URL {
  const url = URL.parse(address, base?.href);
  if (url?.protocol !== 'http:' && url?.protocol !== 'https:') {
    throw new OutboundError('Use an address that starts with https:// or http://');
  }
  // URL has already turned spellings such as 0x7f.1 into the usual form.
  const host = url.hostname.replace(/^\[|\]$/g, '');
  if (ipaddr.isValid(host) && !isPublicIp(host) && !isAllowedHost(url, allowHosts)) {
    throw privateHostError(url.hostname);
  }
  return url;
}
