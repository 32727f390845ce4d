import type { TFunction } from 'i18next';
import type { NumberOffer } from '../../modules/numbers/types';

const CAPABILITIES = ['voice', 'sms', 'mms'] as const;

export function formatCapabilities(
  { capabilities }: NumberOffer,
  t: TFunction<'personas'>,
): string {
  return CAPABILITIES.filter(name => capabilities[name])
    .map(name => t(`number.capabilities.${name}`))
    .join(' · ');
}
