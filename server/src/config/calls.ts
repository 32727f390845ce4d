import { z } from 'zod';
import {
  createListSchema,
  findMissingSettings,
  portSchema,
} from './primitives';

const portRangeSchema = z
  .string()
  .regex(/^\d+\s*-\s*\d+$/, 'expected a range such as 20000-29999')
  .transform(text => text.split('-').map(Number))
  .refine(
    ([first, last]) => first >= 1024 && first < last && last <= 65535,
    'expected an ascending range within 1024-65535',
  )
  .transform(([first, last]) => ({ first, last }));

export const callsSettings = {
  TURN_URLS: createListSchema(
    z.string().regex(/^turns?:\S+$/, 'expected turn: or turns: URLs'),
  ).optional(),
  TURN_SECRET: z.string().optional(),
  SIP_TRUNK_HOST: z.hostname().optional(),
  SIP_TRUNK_PORT: portSchema.optional(),
  SIP_TRUNK_ADDRESSES: createListSchema(
    z.union([z.ipv4(), z.cidrv4()], {
      error: 'expected IPv4 addresses or CIDR ranges',
    }),
  ).default([]),
  SIP_TRANSPORT: z
    .string()
    .toLowerCase()
    .pipe(z.enum(['udp', 'tcp', 'tls']))
    .default('udp'),
  SIP_USERNAME: z.string().optional(),
  SIP_PASSWORD: z.string().optional(),
  SIP_REGISTER: z.stringbool().default(false),
  SIP_PORT: portSchema.optional(),
  SIP_TLS_CA_FILE: z.string().optional(),
  SIP_TLS_CERT_FILE: z.string().optional(),
  SIP_TLS_KEY_FILE: z.string().optional(),
  VOICE_BIND_ADDRESS: z.ipv4().optional(),
  VOICE_PUBLIC_ADDRESS: z.ipv4().optional(),
  RTP_PORT_RANGE: portRangeSchema.default({ first: 20000, last: 29999 }),
  RTPENGINE_HOST: z.hostname().optional(),
  RTPENGINE_PORT: portSchema.default(2223),
};

const REQUIRED_SETTINGS_BY_SETTING = {
  TURN_URLS: ['TURN_SECRET'],
  SIP_TRUNK_HOST: ['SIP_TRUNK_ADDRESSES', 'VOICE_PUBLIC_ADDRESS'],
  SIP_USERNAME: ['SIP_PASSWORD'],
  SIP_PASSWORD: ['SIP_USERNAME'],
  SIP_TLS_CERT_FILE: ['SIP_TLS_KEY_FILE'],
  SIP_TLS_KEY_FILE: ['SIP_TLS_CERT_FILE'],
};

export function findCallsProblems(values: Record<string, string>): string[] {
  const problems = findMissingSettings(values, REQUIRED_SETTINGS_BY_SETTING);
  const shouldRegister = callsSettings.SIP_REGISTER.safeParse(
    values.SIP_REGISTER,
  ).data;
  return shouldRegister && !values.SIP_USERNAME
    ? [...problems, 'SIP_USERNAME: required when SIP_REGISTER is true']
    : problems;
}

export const isOutsideCallingEnabled = (config: {
  SIP_TRUNK_HOST?: string;
}): boolean => Boolean(config.SIP_TRUNK_HOST);

/** Without a relay, each phone would learn the other's IP address. */
export const isAppCallingEnabled = (config: {
  TURN_URLS?: string[];
}): boolean => Boolean(config.TURN_URLS);
