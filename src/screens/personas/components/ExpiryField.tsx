import moment from 'moment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DateField, SwitchRow } from '../../../components';
import type { IconComponent } from '../../../components';
import { useClient } from '../../../hooks';
import { formatDateTime } from '../../../utils';

interface ExpiryFieldProps {
  subject: 'address' | 'persona';
  icon: IconComponent;
  /** Null for no expiry; otherwise the end of the chosen day, in local time. */
  value: number | null;
  isInPast?: boolean;
  onChange(value: number | null): void;
}

const DEFAULT_LIFETIME_DAYS = { address: 7, persona: 30 };

export function ExpiryField({
  subject,
  icon,
  value,
  isInPast,
  onChange,
}: ExpiryFieldProps): ReactElement {
  const { t } = useTranslation('personas');
  const now = useClient().clock.now();
  const selectDay = (day: moment.MomentInput): void =>
    onChange(moment(day).endOf('day').valueOf());
  return (
    <>
      <SwitchRow
        icon={icon}
        label={t(`expiry.${subject}.toggle`)}
        description={t(`expiry.${subject}.description`)}
        value={value !== null}
        onValueChange={isOn =>
          isOn
            ? selectDay(moment(now).add(DEFAULT_LIFETIME_DAYS[subject], 'days'))
            : onChange(null)
        }
      />
      {value !== null && (
        <DateField
          label={t(`expiry.${subject}.date`)}
          value={new Date(value)}
          minimumDate={moment(now).startOf('day').toDate()}
          onChange={selectDay}
          hint={t(`expiry.${subject}.hint`, { date: formatDateTime(value) })}
          error={isInPast ? t('expiry.inPast') : undefined}
        />
      )}
    </>
  );
}
