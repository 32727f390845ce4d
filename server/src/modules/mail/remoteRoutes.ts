// Requests that the server makes for a phone, so that a sender never sees the phone's IP address.
import { HOUR_MS } from '../../../../common/clock';
import { AppError } from '../../../../common/errors';
import { mailEndpoints } from '../../../../common/wire/mail';
import type { ServerContext } from '../../context';
import type { PublicFetcher } from '../../services/publicFetch';
import type { RateLimit } from '../../services/rateLimits';

const MAX_IMAGE_BYTES = 5 * 2 ** 20;

const IMAGE_LIMIT: RateLimit = {
  name: 'mailImages',
  maxCount: 1000,
  windowMs: HOUR_MS,
};

const UNSUBSCRIBE_LIMIT: RateLimit = {
  name: 'mailUnsubscriptions',
  maxCount: 60,
  windowMs: HOUR_MS,
};

/** Matched against the first bytes in hexadecimal. SVG is excluded because it can load more. */
const IMAGE_SIGNATURES = {
  'image/png': /^89504e470d0a1a0a/,
  'image/jpeg': /^ffd8ff/,
  'image/gif': /^474946383[79]61/,
  'image/webp': /^52494646.{8}57454250/,
};

function detectImageType(bytes: Buffer): string | undefined {
  const prefix = bytes.toString('hex', 0, 12);
  return Object.entries(IMAGE_SIGNATURES).find(([, signature]) =>
    signature.test(prefix),
  )?.[0];
}

/** Every failure of a route has one code, so that errors reveal nothing of the server's network. */
export function registerRemoteRoutes(
  { http, rateLimits }: ServerContext,
  fetcher: PublicFetcher,
): void {
  http.route(mailEndpoints.fetchImage, async ({ accountId, body }) => {
    await rateLimits.consume(IMAGE_LIMIT, accountId);
    const bytes = await fetcher
      .download(body.url, MAX_IMAGE_BYTES)
      .catch(() => null);
    const contentType = bytes && detectImageType(bytes);
    if (!contentType) {
      throw new AppError('MAIL_IMAGE_UNAVAILABLE');
    }
    return { contentType, base64: bytes.toString('base64') };
  });

  http.route(mailEndpoints.unsubscribe, async ({ accountId, body }) => {
    await rateLimits.consume(UNSUBSCRIBE_LIMIT, accountId);
    if (!body.url.startsWith('https://')) {
      throw new AppError('MAIL_UNSUBSCRIBE_FAILED');
    }
    const form = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' });
    await fetcher.postForm(body.url, form).catch(() => {
      throw new AppError('MAIL_UNSUBSCRIBE_FAILED');
    });
    return {};
  });
}
