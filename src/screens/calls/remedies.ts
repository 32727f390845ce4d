import MicOff from 'lucide-react-native/icons/mic-off';
import Siren from 'lucide-react-native/icons/siren';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ErrorCode } from '../../../common/errors';

export const REMEDIES = {
  dialler: {
    icon: Siren,
    titleKey: 'refusal.emergencyTitle',
    actionKey: 'refusal.openDialler',
  },
  topUp: {
    icon: Wallet,
    titleKey: 'refusal.creditTitle',
    actionKey: 'refusal.topUp',
  },
  settings: {
    icon: MicOff,
    titleKey: 'refusal.microphoneTitle',
    actionKey: 'refusal.openSettings',
  },
} as const;

export type RemedyName = keyof typeof REMEDIES;

export const REMEDY_BY_ERROR_CODE: Partial<Record<ErrorCode, RemedyName>> = {
  EMERGENCY_NUMBER: 'dialler',
  SHORT_CODE: 'dialler',
  NO_CREDIT_FOR_CALL: 'topUp',
  FREE_TRAFFIC_PAUSED: 'topUp',
  MICROPHONE_DENIED: 'settings',
};
