import { formatNumber } from '../../../common/dialling';
import type { Contact } from '../../modules/contacts/types';

export function formatContactDetails({ e164, email }: Contact): string {
  return [e164 && formatNumber(e164), email].filter(Boolean).join(' · ');
}
