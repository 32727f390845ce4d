import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '../../../../../common/errors';
import { Notice } from '../../../../components';
import { useRetryMail } from '../../../../modules/mail/hooks';
import type { DeliveryFailure, Mail } from '../../../../modules/mail/types';
import { getErrorMessage } from '../../../../utils';

function describeFailure({ address, code }: DeliveryFailure): string {
  const reason = getErrorMessage(new AppError(code));
  return address ? `${address}: ${reason}` : reason;
}

export function DeliveryFailureNotice({ mail }: { mail: Mail }): ReactElement {
  const { t } = useTranslation('mail');
  const navigation = useNavigation();
  const retryMail = useRetryMail(mail.id);

  function retrySending(): void {
    retryMail.mutate();
    navigation.goBack();
  }

  return (
    <Notice
      tone="danger"
      title={t('summary.failed')}
      message={
        mail.failures.map(describeFailure).join('\n') || t('reader.cancelled')
      }
      action={
        mail.folder === 'sent' && retryMail.isIdle
          ? { label: t('reader.retry'), onPress: retrySending }
          : undefined
      }
    />
  );
}
