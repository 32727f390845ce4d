import { createPublicKey } from 'node:crypto';
import type { DNSResolver } from 'mailauth';
import { LruMap } from 'toad-cache';

const MAX_CACHED_KEYS = 2000;
const KEY_TAG = /((?:^|;)\s*p=)([A-Za-z0-9+/=]{1,2000})(?=\s*(?:;|$))/;

/** Returns `key` itself unless it is base64 of an RSA SubjectPublicKeyInfo. */
function convertToPkcs1(key: string): string {
  try {
    return createPublicKey({
      key: Buffer.from(key, 'base64'),
      format: 'der',
      type: 'spki',
    })
      .export({ format: 'der', type: 'pkcs1' })
      .toString('base64');
  } catch {
    return key;
  }
}

/**
 * Answers DKIM queries with each RSA key as a bare RSAPublicKey (RFC 6376,
 * section 3.6.1). mailauth parses the key for every message, and OpenSSL 3
 * takes longer over the usual form than over verifying the signature.
 */
export function createDkimKeyResolver(resolveDns: DNSResolver): DNSResolver {
  const convertedKeys = new LruMap<string>(MAX_CACHED_KEYS);

  function replaceKey(_tag: string, prefix: string, key: string): string {
    const convertedKey = convertedKeys.get(key) ?? convertToPkcs1(key);
    convertedKeys.set(key, convertedKey);
    return prefix + convertedKey;
  }

  return async (name, type) => {
    const records = (await resolveDns(name, type)) as string[][];
    return records.map(parts => [parts.join('').replace(KEY_TAG, replaceKey)]);
  };
}
