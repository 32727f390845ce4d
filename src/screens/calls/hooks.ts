import { useMutation } from '@tanstack/react-query';
import { parseIncompletePhoneNumber } from 'libphonenumber-js/max';
import { useTranslation } from 'react-i18next';
import { SECOND_MS } from '../../../common/clock';
import { formatNumber } from '../../../common/dialling';
import { getErrorCode } from '../../../common/errors';
import { useDevice } from '../../hooks';
import {
  isAwaitingAnswer,
  usePlaceCall,
  useTickingTime,
} from '../../modules/calls/hooks';
import type { CallParties, LiveCall } from '../../modules/calls/types';
import { useDisplayNames } from '../../modules/contacts/hooks';
import { useIsUnlocked } from '../../modules/lock/hooks';
import { usePersonas } from '../../modules/personas/hooks';
import type { Persona } from '../../modules/personas/types';
import { navigationRef } from '../../navigation/navigationRef';
import { showErrorToast } from '../../services/toast';
import { useCallUiStore } from '../../store/callUi.store';
import { formatDuration, getErrorMessage } from '../../utils';
import { REMEDY_BY_ERROR_CODE } from './remedies';
import type { RemedyName } from './remedies';

/** Places a call. A refusal shows as a toast, or in `DialManager`'s sheet if it has a remedy. */
export function useDial(): ReturnType<typeof usePlaceCall> {
  return usePlaceCall((error, { input }) => {
    const code = getErrorCode(error);
    if (REMEDY_BY_ERROR_CODE[code]) {
      useCallUiStore.setState({ refusal: { code, input } });
    } else {
      showErrorToast(getErrorMessage(error));
    }
  });
}

export function useApplyRemedy(): (remedy: {
  name: RemedyName;
  input?: string;
}) => void {
  const { permissions, urlOpener } = useDevice();
  return useMutation({
    async mutationFn({
      name,
      input = '',
    }: {
      name: RemedyName;
      input?: string;
    }) {
      if (name === 'topUp') {
        navigationRef.navigate('TopUp');
      } else if (name === 'settings') {
        await permissions.openSettings();
      } else {
        await urlOpener.openUrl(`tel:${parseIncompletePhoneNumber(input)}`);
      }
    },
  }).mutate;
}

/** The call's own persona, whichever one is on screen. Undefined under the app lock. */
export function useCallPersona({
  personaId,
}: CallParties): Persona | undefined {
  const persona = usePersonas().data?.find(({ id }) => id === personaId);
  return useIsUnlocked() ? persona : undefined;
}

export function useRemoteName({ personaId, remoteE164 }: CallParties): string {
  const { t } = useTranslation('calls');
  const getDisplayName = useDisplayNames(personaId);
  const formatRemote = useIsUnlocked() ? getDisplayName : formatNumber;
  return remoteE164 ? formatRemote(remoteE164) : t('withheld');
}

/** The duration of a connected call, and otherwise its state in words. */
export function useStatusText(call: LiveCall): string {
  const { t } = useTranslation(['calls', 'errors']);
  const now = useTickingTime();
  const { phase, failure, endReason, answeredAt } = call;
  if (failure) {
    return t(`errors:${failure}`);
  }
  if (phase === 'ended') {
    const isMissed =
      call.direction === 'in' &&
      (endReason === 'cancelled' || endReason === 'noAnswer');
    return t(isMissed ? 'status.missed' : `endReason.${endReason ?? 'hungUp'}`);
  }
  if (phase !== 'active') {
    return t(`status.${isAwaitingAnswer(call) ? 'incoming' : phase}`);
  }
  return call.isOnHold
    ? t('status.onHold')
    : formatDuration(Math.max(0, now - (answeredAt ?? now)) / SECOND_MS);
}
