import type { MailParty } from '../../modules/mail/types';

export const formatAddresses = (parties: MailParty[]): string =>
  parties.map(party => party.address || party.name).join(', ');
