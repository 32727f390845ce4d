import { z } from 'zod';
import { coreSettings } from './core';
import { portSchema } from './primitives';

export const textsSettings = {
  SMPP_URL: z
    .url({
      protocol: /^s?smpp$/,
      error: 'expected smpp://host:port, or ssmpp:// for TLS',
    })
    .optional(),
  SMPP_SYSTEM_ID: z.string().default(''),
  SMPP_PASSWORD: z.string().default(''),
  SMPP_SYSTEM_TYPE: z.string().default(''),
  SMPP_WINDOW_SIZE: z.coerce.number().int().min(1).max(500).default(10),
  SMPP_SUBMITS_PER_SECOND: z.coerce.number().positive().default(50),
  SMPP_DECIMAL_RECEIPT_IDS: z.stringbool().default(false),
  MM4_URL: z
    .url({ protocol: /^smtps?$/, error: 'expected an smtp(s):// URL' })
    .optional(),
  MM4_CARRIER_DOMAIN: coreSettings.MAIL_DOMAIN.default(''),
  MM4_DOMAIN: coreSettings.MAIL_DOMAIN.default(''),
  MM4_CARRIER_NETWORKS: coreSettings.TRUST_PROXY,
  MM4_HOST: z.string().optional(),
  MM4_PORT: portSchema.default(2526),
  MM4_REQUIRE_TLS: z.stringbool().optional(),
  MM4_TLS_CERT_FILE: z.string().optional(),
  MM4_TLS_KEY_FILE: z.string().optional(),
};

const REQUIRED_COMPANIONS = {
  SMPP_URL: ['SMPP_SYSTEM_ID', 'SMPP_PASSWORD'],
  MM4_URL: [
    'SMPP_URL',
    'MM4_CARRIER_DOMAIN',
    'MM4_DOMAIN',
    'MM4_CARRIER_NETWORKS',
  ],
  MM4_TLS_CERT_FILE: ['MM4_TLS_KEY_FILE'],
  MM4_TLS_KEY_FILE: ['MM4_TLS_CERT_FILE'],
};

export function findTextsProblems(values: Record<string, string>): string[] {
  return Object.entries(REQUIRED_COMPANIONS).flatMap(([name, companions]) =>
    companions
      .filter(companion => name in values && !(companion in values))
      .map(companion => `${companion}: required with ${name}`),
  );
}

export const isTextingEnabled = (config: { SMPP_URL?: string }): boolean =>
  config.SMPP_URL !== undefined;

export const isMmsEnabled = (config: { MM4_URL?: string }): boolean =>
  config.MM4_URL !== undefined;
