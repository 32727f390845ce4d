import { request } from 'node:http';
import type { IncomingMessage } from 'node:http';
import { isIP } from 'node:net';
import ipaddr from 'ipaddr.js';
import { SECOND_MS } from '../../../common/clock';
import type { Internet } from './internet';

const MAX_REDIRECTS = 5;
const FETCH_TIMEOUT_MS = 15 * SECOND_MS;
const PORT_BY_PROTOCOL: Record<string, number> = { 'http:': 80, 'https:': 443 };
const GLOBAL_IPV6_RANGE = ipaddr.parseCIDR('2000::/3');

/** Each method rejects unless the final status is 2xx. No request carries a cookie, referrer or language. */
export interface PublicFetcher {
  download(url: string, maxBytes: number): Promise<Buffer>;
  /** Follows no redirect, as RFC 8058 forbids them. */
  postForm(url: string, form: URLSearchParams): Promise<void>;
}

function isPublicAddress(address: string): boolean {
  const parsed = ipaddr.parse(address);
  return (
    parsed.range() === 'unicast' &&
    (parsed.kind() === 'ipv4' || parsed.match(GLOBAL_IPV6_RANGE))
  );
}

function requireSuccess(response: IncomingMessage): void {
  const { statusCode = 0 } = response;
  if (statusCode < 200 || statusCode >= 300) {
    response.destroy();
    throw new Error(`response has status ${statusCode}`);
  }
}

async function readBody(
  response: IncomingMessage,
  maxBytes: number,
): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of response) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) {
      throw new Error(`response exceeds maxBytes ${maxBytes}`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

export function createPublicFetcher(internet: Internet): PublicFetcher {
  async function resolvePublicAddress(hostname: string): Promise<string> {
    const addresses = isIP(hostname)
      ? [hostname]
      : ((await internet
          .resolveDns(hostname, 'A')
          .catch(() => internet.resolveDns(hostname, 'AAAA'))) as string[]);
    if (addresses.length === 0 || !addresses.every(isPublicAddress)) {
      throw new Error('url does not resolve to a public address');
    }
    return addresses[0];
  }

  async function sendRequest(
    url: URL,
    signal: AbortSignal,
    form?: URLSearchParams,
  ): Promise<IncomingMessage> {
    const port = PORT_BY_PROTOCOL[url.protocol];
    if (!port || url.port || url.username || url.password) {
      throw new Error('url must be http(s) with no port or credentials');
    }
    const hostname = url.hostname.replace(/^\[|\]$/g, '');
    // The checked address is the one dialled, so a second DNS answer cannot redirect it.
    const address = await resolvePublicAddress(hostname);
    const isSecure = url.protocol === 'https:';
    signal.throwIfAborted();
    return new Promise((resolve, reject) => {
      request({
        method: form ? 'POST' : 'GET',
        path: url.pathname + url.search,
        headers: {
          host: url.host,
          accept: '*/*',
          'user-agent': 'Mozilla/5.0',
          ...(form && { 'content-type': 'application/x-www-form-urlencoded' }),
        },
        createConnection: () =>
          internet.openConnection({ address, hostname, port, isSecure }),
        signal,
      })
        .on('response', resolve)
        .on('error', reject)
        .end(form?.toString());
    });
  }

  async function download(url: string, maxBytes: number): Promise<Buffer> {
    const signal = AbortSignal.timeout(FETCH_TIMEOUT_MS);
    let currentUrl = new URL(url);
    for (let count = 0; count <= MAX_REDIRECTS; count += 1) {
      const response = await sendRequest(currentUrl, signal);
      const { statusCode = 0, headers } = response;
      if (statusCode < 300 || statusCode >= 400 || !headers.location) {
        requireSuccess(response);
        return readBody(response, maxBytes);
      }
      response.destroy();
      currentUrl = new URL(headers.location, currentUrl);
    }
    throw new Error(`url redirects more than ${MAX_REDIRECTS} times`);
  }

  async function postForm(url: string, form: URLSearchParams): Promise<void> {
    const signal = AbortSignal.timeout(FETCH_TIMEOUT_MS);
    const response = await sendRequest(new URL(url), signal, form);
    requireSuccess(response);
    response.destroy();
  }

  return { download, postForm };
}
