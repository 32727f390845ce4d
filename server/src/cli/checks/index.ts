import type { Config } from '../../config';
import { probeSipTrunk } from './sipTrunk';
import { probeMailCertificate, probeMailRelay } from './mail';
import { probeBlobStore, probeDatabase } from './storage';
import { probeMm4, probeSmpp } from './texts';
import { probeTurn } from './turn';

export interface Check {
  name: string;
  /** Without it, the feature is off and is not probed. */
  requiredSetting?: keyof Config;
  /** Resolves to what succeeded. Sends no text, mail or call. */
  probe(config: Config): Promise<string>;
}

export const CHECKS: Check[] = [
  { name: 'Database', probe: probeDatabase },
  { name: 'Blob store', probe: probeBlobStore },
  {
    name: 'Mail TLS',
    requiredSetting: 'SMTP_PORT',
    probe: probeMailCertificate,
  },
  {
    name: 'Mail relay',
    requiredSetting: 'MAIL_RELAY_URL',
    probe: probeMailRelay,
  },
  { name: 'SMPP', requiredSetting: 'SMPP_URL', probe: probeSmpp },
  { name: 'MM4', requiredSetting: 'MM4_URL', probe: probeMm4 },
  {
    name: 'SIP trunk',
    requiredSetting: 'SIP_TRUNK_HOST',
    probe: probeSipTrunk,
  },
  { name: 'TURN', requiredSetting: 'TURN_URLS', probe: probeTurn },
];
