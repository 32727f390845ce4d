import { readFile } from 'node:fs/promises';
import type { SMTPServer } from 'smtp-server';
import { HOUR_MS } from '../../../../common/clock';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** RFC 3207, section 4. */
export const TLS_REQUIRED_CODE = 530;

export interface CertificateFiles {
  certFile: string;
  keyFile: string;
}

export const isLoopbackUrl = (url: URL): boolean =>
  LOOPBACK_HOSTNAMES.includes(url.hostname);

export const readCertificate = async ({
  certFile,
  keyFile,
}: CertificateFiles): Promise<{ cert: Buffer; key: Buffer }> => ({
  cert: await readFile(certFile),
  key: await readFile(keyFile),
});

/** Picks up a renewed certificate without a restart. */
export function scheduleCertificateReloads(
  server: SMTPServer,
  files: CertificateFiles,
  onError: (error: unknown) => void,
): NodeJS.Timeout {
  return setInterval(
    () =>
      readCertificate(files)
        .then(certificate => server.updateSecureContext(certificate))
        .catch(onError),
    HOUR_MS,
  );
}
