import { z } from 'zod';
import { isOperatorAddress } from '../../../common/mailRecipients';
import { mailAddressSchema } from '../../../common/wire/mailContent';
import { findMissingSettings, portSchema } from './primitives';

export const mailSettings = {
  SMTP_HOST: z.string().default('0.0.0.0'),
  SMTP_PORT: portSchema.optional(),
  SMTP_TLS_CERT_FILE: z.string().optional(),
  SMTP_TLS_KEY_FILE: z.string().optional(),
  MAIL_HOSTNAME: z
    .string()
    .regex(z.regexes.domain, 'expected a domain name')
    .optional(),
  MAIL_RELAY_URL: z
    .url({ protocol: /^smtps?$/, error: 'expected an smtp(s):// URL' })
    .optional(),
  DKIM_KEY_FILE: z.string().optional(),
  DKIM_SELECTOR: z
    .string()
    .regex(/^[a-z0-9-]+$/i, 'expected a DNS label')
    .default('selvary'),
  POSTMASTER_ADDRESS: mailAddressSchema.optional(),
};

const REQUIRED_SETTINGS_BY_SETTING = {
  SMTP_PORT: ['SMTP_TLS_CERT_FILE', 'SMTP_TLS_KEY_FILE'],
  MAIL_RELAY_URL: ['DKIM_KEY_FILE'],
  POSTMASTER_ADDRESS: ['MAIL_RELAY_URL'],
};

export function findMailProblems(values: Record<string, string>): string[] {
  const problems = findMissingSettings(values, REQUIRED_SETTINGS_BY_SETTING);
  const { POSTMASTER_ADDRESS = '', MAIL_DOMAIN = '' } = values;
  if (isOperatorAddress(POSTMASTER_ADDRESS, MAIL_DOMAIN.toLowerCase())) {
    problems.push('POSTMASTER_ADDRESS: would forward mail to itself');
  }
  return problems;
}

export function isOutgoingMailEnabled(config: {
  MAIL_RELAY_URL?: string;
}): boolean {
  return config.MAIL_RELAY_URL !== undefined;
}
