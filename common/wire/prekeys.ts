import { z } from 'zod';
import type { Endpoint } from './endpoint';
import { publicLineSchema } from './lines';
import {
  createFixedBytesSchema,
  e164Schema,
  emptySchema,
  lineParamsSchema,
  publicKeySchema,
  signatureSchema,
} from './primitives';

export const MAX_ONE_TIME_PREKEYS = 100;
const ML_KEM_768_PUBLIC_KEY_BYTES = 1184;

const curvePrekeySchema = z.object({
  id: z.int32().min(1),
  publicKey: publicKeySchema,
});
const signedCurvePrekeySchema = curvePrekeySchema.extend({
  signature: signatureSchema,
});
const kemPrekeySchema = signedCurvePrekeySchema.extend({
  publicKey: createFixedBytesSchema(ML_KEM_768_PUBLIC_KEY_BYTES),
});

export const prekeyBundleSchema = z.object({
  identityPublicKey: publicKeySchema,
  /** Like `kemPrekey`, a one-time key while any remain, and then the reusable key. */
  signedPrekey: signedCurvePrekeySchema,
  kemPrekey: kemPrekeySchema,
  oneTimePrekey: curvePrekeySchema.nullable(),
});

export type PrekeyBundle = z.infer<typeof prekeyBundleSchema>;

export const prekeyEndpoints = {
  /** Adds one-time keys (ids that are already stored are ignored) and replaces the signed ones. */
  upload: {
    method: 'POST',
    path: '/v1/lines/:lineId/prekeys',
    params: lineParamsSchema,
    body: z.object({
      /** Drops the stored one-time keys first: a restored phone lacks their secrets. */
      replaceExisting: z.boolean(),
      signedPrekey: signedCurvePrekeySchema,
      lastResortKemPrekey: kemPrekeySchema,
      oneTimePrekeys: z.array(curvePrekeySchema).max(MAX_ONE_TIME_PREKEYS),
      /** Served in place of `signedPrekey`, whose replacement on all of an account's lines at once would link them. */
      oneTimeSignedPrekeys: z
        .array(signedCurvePrekeySchema)
        .max(MAX_ONE_TIME_PREKEYS)
        .optional(),
      oneTimeKemPrekeys: z.array(kemPrekeySchema).max(MAX_ONE_TIME_PREKEYS),
    }),
    response: emptySchema,
  },
  count: {
    method: 'GET',
    path: '/v1/lines/:lineId/prekeys',
    params: lineParamsSchema,
    response: z.object({
      oneTimePrekeyCount: z.int(),
      oneTimeKemPrekeyCount: z.int(),
    }),
  },
  /** Consumes one-time keys of another user's line. RECIPIENT_UNAVAILABLE if the line is gone. */
  claimBundle: {
    method: 'POST',
    path: '/v1/lines/:lineId/prekey-bundle',
    params: lineParamsSchema,
    response: prekeyBundleSchema,
  },
} as const satisfies Record<string, Endpoint>;

export const directoryEndpoints = {
  /** `line` is null when no app user has the number. */
  lookUpNumber: {
    method: 'POST',
    path: '/v1/directory/number',
    body: z.object({ e164: e164Schema }),
    response: z.object({ line: publicLineSchema.nullable() }),
  },
} as const satisfies Record<string, Endpoint>;
