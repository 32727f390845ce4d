import KeyRound from 'lucide-react-native/icons/key-round';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmationSheet, Screen } from '../../../components';
import {
  useEraseLocalData,
  useReloadAccount,
} from '../../../modules/account/hooks';
import type { OnboardingScreenProps } from '../../../navigation/types';
import { showErrorToast } from '../../../services/toast';
import { BlockingMessage } from '../components/BlockingMessage';

export function KeysUnavailableScreen({
  navigation,
}: OnboardingScreenProps<'KeysUnavailable'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);
  const reloadAccount = useReloadAccount();
  const eraseLocalData = useEraseLocalData();

  const retryLoad = (): void =>
    reloadAccount.mutate(undefined, {
      onSuccess: status => {
        if (status === 'keysUnavailable') {
          showErrorToast(t('keys.stillUnavailable'));
        }
      },
    });

  return (
    <Screen
      scroll
      background="surface"
      gutter="form"
      footer={
        <>
          <Button
            label={t('keys.retry')}
            loading={reloadAccount.isPending}
            disabled={eraseLocalData.isPending}
            onPress={retryLoad}
          />
          <Button
            variant="secondary"
            label={t('welcome.restore')}
            disabled={reloadAccount.isPending || eraseLocalData.isPending}
            onPress={() => navigation.navigate('Restore')}
          />
          <Button
            variant="plain"
            label={t('keys.erase')}
            loading={eraseLocalData.isPending}
            disabled={reloadAccount.isPending}
            onPress={() => setIsConfirmingErase(true)}
          />
        </>
      }
    >
      <BlockingMessage
        icon={KeyRound}
        title={t('keys.title')}
        message={t('keys.message')}
      />
      <ConfirmationSheet
        visible={isConfirmingErase}
        icon={Trash}
        title={t('keys.eraseTitle')}
        message={t('keys.eraseMessage')}
        confirmLabel={t('keys.eraseConfirm')}
        destructive
        onConfirm={() => eraseLocalData.mutate()}
        onClose={() => setIsConfirmingErase(false)}
      />
    </Screen>
  );
}
