import { useEffect, useEffectEvent, useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../../common/dialling';
import {
  Avatar,
  BottomSheet,
  ListCard,
  Text,
  useDeferredAction,
} from '../../../components';
import { useDevice } from '../../../hooks';
import { useFindRedialOptions } from '../../../modules/calls/hooks';
import { usePersonas } from '../../../modules/personas/hooks';
import { useDial } from '../hooks';

/** Handles a tap in the system's Recents. It never assumes the persona that is on screen. */
export function RedialChooser(): ReactElement {
  const { t } = useTranslation(['calls', 'errors']);
  const { systemCalls } = useDevice();
  const personas = usePersonas().data;
  const dial = useDial();
  const options = useFindRedialOptions();
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = (): void => setIsVisible(false);
  const { closeWithAction, runPendingAction } = useDeferredAction(closeSheet);

  const handleRedial = useEffectEvent((input: string) =>
    options.mutate(input, {
      onSuccess: ({ personaIds: [personaId], isCertain }) =>
        isCertain ? dial.mutate({ personaId, input }) : setIsVisible(true),
    }),
  );
  useEffect(
    () => systemCalls.onRedial(number => handleRedial(number)),
    [systemCalls],
  );

  const input = options.variables ?? '';
  return (
    <BottomSheet
      title={t('redial.title', { number: formatNumber(input) })}
      visible={isVisible}
      onClose={closeSheet}
      onClosed={runPendingAction}
    >
      {personas?.map(
        ({ id, name, colour, number }) =>
          number && (
            <ListCard
              key={id}
              title={name}
              meta={formatNumber(number.e164)}
              subtitle={
                options.data?.personaIds.includes(id)
                  ? t('redial.hasCalled')
                  : undefined
              }
              leading={<Avatar name={name} colour={colour} />}
              onPress={() =>
                closeWithAction(() => dial.mutate({ personaId: id, input }))
              }
            />
          ),
      )}
      {personas?.every(({ number }) => !number) && (
        <Text tone="muted">{t('errors:PERSONA_HAS_NO_NUMBER')}</Text>
      )}
    </BottomSheet>
  );
}
