import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppError } from '../../../../../common/errors';
import { Notice } from '../../../../components';
import { useRetryMail } from '../../../../modules/mail/hooks';
import type { DeliveryFailure, Mail } from '../../../../modules/mail/types';
import type { PersonaNavigation } from '../../../../navigation/types';
import { getErrorMessage } from '../../../../utils';

function describeFailure({ address, code }: DeliveryFailure): string {
  const reason = getErrorMessage(new AppError(code));
  return address ? `${address}: ${reason}` : reason;
}

export function DeliveryFailureNotice({ mail }: { mail: Mail }): ReactElement {
  const { t } = useTranslation('mail');
  const navigation = useNavigation<PersonaNavigation>();
  const retryMail = useRetryMail(mail.id);

  function retrySending(): void {
    retryMail.mutate();
    navigation.goBack();
  }

  function editCopy(): void {
    navigation.navigate('MailComposer', {
      source: { kind: 'copy', mailId: mail.id },
    });
  }

  // A retry would go to the same misspelt address.
  const needsEditing =
    mail.failures.length > 0 &&
    mail.failures.every(({ code }) => code === 'MAIL_ADDRESS_UNKNOWN');
  const action = needsEditing
    ? { label: t('actions.copy'), onPress: editCopy }
    : { label: t('reader.retry'), onPress: retrySending };

  return (
    <Notice
      tone="danger"
      title={t('summary.failed')}
      message={
        mail.failures.map(describeFailure).join('\n') || t('reader.cancelled')
      }
      action={mail.folder === 'sent' && retryMail.isIdle ? action : undefined}
    />
  );
}
