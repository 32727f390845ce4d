import { createPublicKey, generateKeyPairSync } from 'node:crypto';
import { join } from 'node:path';
import { generate } from 'selfsigned';
import { loadOrGenerateFile } from '../../rig/generatedFiles';
import type { OutsideContext } from '../types';

/** The smallest that verifiers accept. Every test rig generates one, and 2048 bits take far longer. */
const DKIM_KEY_BITS = 1024;

interface MailKeys {
  /** Holds the private key and the certificate. */
  tlsFile: string;
  dkimKeyFile: string;
  /** The value of the DKIM TXT record. */
  dkimRecord: string;
}

export async function loadMailKeys({
  dataDirectory,
  mailDomain,
}: OutsideContext): Promise<MailKeys> {
  const tlsFile = join(dataDirectory, 'smtp-tls.pem');
  await loadOrGenerateFile(tlsFile, async () => {
    const pems = await generate([{ name: 'commonName', value: mailDomain }], {
      keyType: 'ec',
      algorithm: 'sha256',
    });
    return `${pems.private}\n${pems.cert}\n`;
  });

  const dkimKeyFile = join(dataDirectory, 'dkim.pem');
  const dkimKey = await loadOrGenerateFile(dkimKeyFile, () =>
    generateKeyPairSync('rsa', { modulusLength: DKIM_KEY_BITS })
      .privateKey.export({ type: 'pkcs8', format: 'pem' })
      .toString(),
  );
  const publicKey = createPublicKey(dkimKey)
    .export({ type: 'spki', format: 'der' })
    .toString('base64');
  return { tlsFile, dkimKeyFile, dkimRecord: `v=DKIM1; k=rsa; p=${publicKey}` };
}
