import { createPublicKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { isIP } from 'node:net';
import type { Config } from '../../config';

/** A TXT record is a list of strings of at most 255 bytes each. */
const formatTxtRecord = (name: string, value: string): string =>
  `${name}. TXT ${value.replace(/.{1,255}/g, '"$&" ').trimEnd()}`;

function formatDkimRecord(config: Config, keyPath: string): string {
  const publicKey = createPublicKey(readFileSync(keyPath))
    .export({ type: 'spki', format: 'der' })
    .toString('base64');
  return formatTxtRecord(
    `${config.DKIM_SELECTOR}._domainkey.${config.MAIL_DOMAIN}`,
    `v=DKIM1; k=rsa; p=${publicKey}`,
  );
}

/** Zone file lines. Angle brackets mark what the settings do not hold. */
export function listDnsRecords(config: Config): string[] {
  const { MAIL_DOMAIN: domain, MAIL_HOSTNAME: mailHost = domain } = config;
  const isReceivingMail = config.SMTP_PORT !== undefined;
  const hosts = new Set([
    new URL(config.PUBLIC_URL).hostname,
    ...(isReceivingMail ? [mailHost] : []),
  ]);
  const senders = config.MAIL_RELAY_URL
    ? "<the relay's ip4: or include:> "
    : '';
  return [
    ...[...hosts]
      .filter(host => !isIP(host))
      .map(host => `${host}. A <this host's public address>`),
    ...(isReceivingMail ? [`${domain}. MX 10 ${mailHost}.`] : []),
    formatTxtRecord(domain, `v=spf1 ${senders}-all`),
    ...(config.DKIM_KEY_FILE
      ? [formatDkimRecord(config, config.DKIM_KEY_FILE)]
      : []),
    formatTxtRecord(`_dmarc.${domain}`, 'v=DMARC1; p=reject'),
  ];
}
