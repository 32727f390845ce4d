import { z } from 'zod';
import { decodeBase64, encodeBase64 } from '../../../common/encoding';

/** Bytes in memory, and base64 in stored JSON. */
export const bytesCodec = z.codec(z.string(), z.custom<Uint8Array>(), {
  decode: decodeBase64,
  encode: encodeBase64,
});
