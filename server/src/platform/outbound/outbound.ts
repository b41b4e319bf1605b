// The only way to request an address that a user gave: feeds, pictures and webhooks.
import { lookup } from 'node:dns/promises';
import { unescape } from 'node:querystring';
import type { Agent, Response } from 'undici';
import { checkAddress, isAllowedHost, OutboundError } from './addresses';
import { connectionError, statusError } from './failures';
import { publicLookup, type Resolve } from './publicLookup';

const MAX_BYTES = 10 * 1024 * 1024;
const TIMEOUT_MS = 10_000;
const MAX_REDIRECTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];

export type OutboundOptions = {
  /** `FETCH_ALLOW_HOSTS`. */
  allowHosts: readonly string[];
  /** An email or web address of the operator, which some servers require in the User-Agent. */
  contact?: string;
  resolve?: Resolve;
};

export type RequestOptions = {
  headers?: Record<string, string>;
  /** Counted after decompression. */
  maxBytes?: number;
  /** For the whole request, with its redirects and body. */
  timeoutMs?: number;
};

export type OutboundReply = { bytes: Uint8Array; headers: Headers; url: string };

/** Both throw `OutboundError` unless the answer is a 2xx. */
export type Outbound = {
  get: (address: string, options?: RequestOptions) => Promise<OutboundReply>;
  /** Sends JSON text. Follows no redirect, so the body goes only where the user said. */
  post: (address: string, json: string, options?: RequestOptions) => Promise<OutboundReply>;
};

export function createOutbound({
  allowHosts,
  contact,
  resolve = (hostname) => lookup(hostname, { all: true }),
}: OutboundOptions): Outbound {
  let trusted: Agent | undefined;
  let guarded: Agent | undefined;
  const userAgent = contact ? `signage/1 (${contact})` : 'signage/1';

  async function request(
    address: string,
    json: string | undefined,
    { headers, maxBytes = MAX_BYTES, timeoutMs = TIMEOUT_MS }: RequestOptions = {},
  ): Promise<OutboundReply> {
    // It takes memory that a process with nothing to fetch has no use for.
    const { Agent, fetch } = await import('undici');
    trusted ??= new Agent();
    guarded ??= new Agent({ connect: { autoSelectFamily: true, lookup: publicLookup(resolve) } });
    const signal = AbortSignal.timeout(timeoutMs);
    let url = checkAddress(address, allowHosts);
    try {
      for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
        const response = await fetch(url.origin + url.pathname + url.search, {
          method: json === undefined ? 'GET' : 'POST',
          body: json,
          headers: {
            'user-agent': userAgent,
            ...(json !== undefined && { 'content-type': 'application/json' }),
            ...credentialsOf(url),
            ...headers,
          },
          redirect: 'manual',
          dispatcher: isAllowedHost(url, allowHosts) ? trusted : guarded,
          signal,
        });
        if (response.ok) {
          const bytes = await readBody(response, maxBytes);
          return { bytes, headers: new Headers([...response.headers]), url: response.url };
        }
        await response.body?.cancel();
        const location = response.headers.get('location');
        if (json !== undefined || !location || !REDIRECTS.includes(response.status)) {
          throw statusError(url.hostname, response.status);
        }
        url = checkAddress(location, allowHosts, url);
      }
    } catch (error) {
      throw connectionError(url.hostname, error);
    }
    throw new OutboundError(`${url.hostname} redirects more than ${MAX_REDIRECTS} times`);
  }

  return { get: (address, options) => request(address, undefined, options), post: request };
}

/** Cameras and calendars are often given as `https://name:password@host/`. */
function credentialsOf({ username, password }: URL): Record<string, string> {
  if (!username && !password) return {};
  const pair = Buffer.from(unescape(`${username}:${password}`));
  return { authorization: `Basic ${pair.toString('base64')}` };
}

async function readBody(response: Response, maxBytes: number): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > maxBytes) {
      const megabytes = Math.ceil(maxBytes / 1024 / 1024);
      throw new OutboundError(`What this address holds is larger than ${megabytes} MB`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
