import type { Internet } from '../../../server/src/services/internet';
import { NEWSLETTER_DOMAIN } from './types';

/** Only has to pass the public-address check. It is never dialled: see `startWebsite`. */
export const WEBSITE_ADDRESS = '203.0.114.1';

const LOOPBACK_SPF = 'v=spf1 ip4:127.0.0.1 -all';

export interface StandInDns {
  /** Keyed by type and name, such as `TXT outside.test`. An error is thrown to the asker. */
  records: Map<string, string | Error>;
  resolveDns: Internet['resolveDns'];
}

/** Any name that is not listed does not exist. */
export function createStandInDns(
  mailDomain: string,
  dkimRecord: string,
): StandInDns {
  const records: StandInDns['records'] = new Map([
    [`TXT selvary._domainkey.${mailDomain}`, dkimRecord],
    [`TXT _dmarc.${mailDomain}`, 'v=DMARC1; p=reject'],
    ['TXT outside.test', LOOPBACK_SPF],
    [`TXT ${NEWSLETTER_DOMAIN}`, LOOPBACK_SPF],
    [`A ${NEWSLETTER_DOMAIN}`, WEBSITE_ADDRESS],
    ['TXT _dmarc.forged.test', 'v=DMARC1; p=quarantine'],
    ['TXT _dmarc.rejected.test', 'v=DMARC1; p=reject'],
  ]);

  const resolveDns: Internet['resolveDns'] = async (name, type) => {
    const record =
      records.get(`${type} ${name.toLowerCase()}`) ??
      Object.assign(new Error('no such name'), { code: 'ENOTFOUND' });
    if (typeof record !== 'string') {
      throw record;
    }
    return type === 'TXT' ? [[record]] : [record];
  };

  return { records, resolveDns };
}
