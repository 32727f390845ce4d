import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../components';
import { useCopyText } from '../../../hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import {
  ConnectionBanner,
  HubHeader,
  NoAddressState,
} from '../../hub/components';

export function MailboxScreen(): ReactElement {
  const { t } = useTranslation('hub');
  const address = useActivePersona().address?.address;
  const copyText = useCopyText();
  return (
    <Screen
      header={
        <>
          <HubHeader />
          <ConnectionBanner />
        </>
      }
      scroll
    >
      {address ? (
        <EmptyState
          illustration="mail"
          title={t('noMail.title')}
          message={t('noMail.message', { address })}
          action={{
            label: t('noMail.action'),
            onPress: () => copyText(address),
          }}
        />
      ) : (
        <NoAddressState />
      )}
    </Screen>
  );
}
