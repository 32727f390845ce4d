import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../../../common/clock';
import { BottomSheet, Chips, SettingsRow, Text } from '../../../../components';
import { useSetTimer } from '../../../../modules/messages/hooks';
import type { Conversation } from '../../../../modules/messages/types';
import { formatTimer } from '../../formatting';

const TIMER_CHOICES_MS = [
  null,
  30 * SECOND_MS,
  5 * MINUTE_MS,
  HOUR_MS,
  8 * HOUR_MS,
  DAY_MS,
  7 * DAY_MS,
  28 * DAY_MS,
];

export function TimerRow({
  conversation: { id, timerMs },
}: {
  conversation: Conversation;
}): ReactElement {
  const { t } = useTranslation('messages');
  const setTimer = useSetTimer(id);
  const [isOpen, setIsOpen] = useState(false);

  function chooseTimer(value: string): void {
    setIsOpen(false);
    if (value !== String(timerMs)) {
      setTimer.mutate(
        TIMER_CHOICES_MS.find(choice => String(choice) === value) ?? null,
      );
    }
  }

  return (
    <>
      <SettingsRow
        icon={Timer}
        label={t('timer.title')}
        value={formatTimer(timerMs, t)}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        visible={isOpen}
        title={t('timer.title')}
        onClose={() => setIsOpen(false)}
      >
        <Text variant="body" tone="muted">
          {t('timer.explanation')}
        </Text>
        <Chips
          label={t('timer.title')}
          options={TIMER_CHOICES_MS.map(choice => ({
            value: String(choice),
            label: formatTimer(choice, t),
          }))}
          value={String(timerMs)}
          onChange={chooseTimer}
        />
      </BottomSheet>
    </>
  );
}
