import { X509Certificate } from 'node:crypto';
import type { KeyObject } from 'node:crypto';
import { X509Certificate as ParsedCertificate } from '@peculiar/x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';
import { z } from 'zod';
import type { VerifiedOrder, VerifyReceipt } from './types';

/** Any developer can get a certificate under Apple's root, but not one with this extension. */
export const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
export const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

interface AppStoreOptions {
  appId: string;
  rootCertificate: X509Certificate;
  acceptsSandbox: boolean;
}

const certificateSchema = z
  .base64()
  .transform(text => new X509Certificate(Buffer.from(text, 'base64')));

const headerSchema = z.object({
  x5c: z.tuple([certificateSchema, certificateSchema, z.string()]),
});

const transactionSchema = z.object({
  bundleId: z.string(),
  environment: z.enum(['Production', 'Sandbox']),
  productId: z.string(),
  quantity: z.int().positive().default(1),
  revocationDate: z.never().optional(),
  signedDate: z.number(),
  transactionId: z.string().min(1),
  type: z.literal('Consumable'),
});

function isCertificateTrusted(
  certificate: X509Certificate,
  issuer: X509Certificate,
  extensionOid: string,
  time: number,
): boolean {
  return (
    issuer.ca &&
    certificate.checkIssued(issuer) &&
    certificate.verify(issuer.publicKey) &&
    Date.parse(certificate.validFrom) <= time &&
    time <= Date.parse(certificate.validTo) &&
    new ParsedCertificate(certificate.toString()).getExtension(extensionOid) !==
      null
  );
}

/** The payload is a StoreKit 2 signed transaction (`jwsRepresentation`). */
export function createAppStoreVerifier({
  appId,
  rootCertificate,
  acceptsSandbox,
}: AppStoreOptions): VerifyReceipt {
  function getSigningKey(payload: string, signedDate: number): KeyObject {
    const [leaf, intermediate] = headerSchema.parse(
      decodeProtectedHeader(payload),
    ).x5c;
    if (
      !isCertificateTrusted(
        intermediate,
        rootCertificate,
        INTERMEDIATE_OID,
        signedDate,
      ) ||
      !isCertificateTrusted(leaf, intermediate, RECEIPT_SIGNING_OID, signedDate)
    ) {
      throw new Error(
        'x5c is not a receipt signing chain under rootCertificate',
      );
    }
    return leaf.publicKey;
  }

  async function parseOrder(payload: string): Promise<VerifiedOrder | null> {
    const transaction = transactionSchema.parse(decodeJwt(payload));
    await compactVerify(
      payload,
      getSigningKey(payload, transaction.signedDate),
      {
        algorithms: ['ES256'],
      },
    );
    const { bundleId, environment, transactionId, productId, quantity } =
      transaction;
    return bundleId === appId &&
      (environment === 'Production' || acceptsSandbox)
      ? { orderRef: transactionId, packId: productId, quantity }
      : null;
  }

  // Verification does no I/O, so every failure means an invalid receipt.
  return payload => parseOrder(payload).catch(() => null);
}
