import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { Config } from '../../config';
import { createRelayClient } from '../../services/smtp/relayClient';

export async function probeMailCertificate(config: Config): Promise<string> {
  const certificate = new X509Certificate(
    await readFile(String(config.SMTP_TLS_CERT_FILE)),
  );
  const key = createPrivateKey(
    await readFile(String(config.SMTP_TLS_KEY_FILE)),
  );
  if (!certificate.checkPrivateKey(key)) {
    throw new Error('SMTP_TLS_KEY_FILE does not match SMTP_TLS_CERT_FILE');
  }
  if (Date.parse(certificate.validTo) < Date.now()) {
    throw new Error(`the certificate expired on ${certificate.validTo}`);
  }
  return `the certificate expires on ${certificate.validTo}`;
}

export async function probeMailRelay(config: Config): Promise<string> {
  await createRelayClient(config)?.verifyConnection();
  return 'accepted a session';
}
