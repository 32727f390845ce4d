import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  Header,
  Screen,
  SettingsRow,
  Text,
} from '../../../components';
import {
  useAccountStatus,
  useServerAddress,
} from '../../../modules/account/hooks';
import { useRestoreAccount } from '../../../modules/recovery/hooks';
import { DiscardConfirmation } from '../../../navigation/DiscardConfirmation';
import type { OnboardingScreenProps } from '../../../navigation/types';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { getErrorMessage } from '../../../utils';
import { KeyField } from '../../recovery/components/KeyField';
import { RestoredItems } from '../../recovery/components/RestoredItems';
import { useStyles } from '../../recovery/components/styles';
import { useKeyForm } from '../../recovery/components/useKeyForm';

export function RestoreScreen({
  navigation,
}: OnboardingScreenProps<'Restore'>): ReactElement {
  const { t } = useTranslation('recovery');
  const styles = useStyles();
  const serverAddress = useServerAddress();
  const hasStoredData = useAccountStatus() === 'keysUnavailable';
  const restore = useRestoreAccount();
  const {
    control,
    formState: { isValid },
  } = useKeyForm();
  const writtenKey = useWatch({ control, name: 'writtenKey' });
  const discardGuard = useDiscardGuard(writtenKey !== '');
  const isRefused = restore.isError && restore.variables === writtenKey;

  function openServerScreen(): void {
    restore.reset();
    navigation.navigate('Server');
  }

  return (
    <Screen
      scroll
      gutter="list"
      header={
        <Header title={t('restore.title')} onBack={() => navigation.goBack()} />
      }
      footer={
        <Button
          label={t('restore.submit')}
          disabled={!isValid}
          loading={restore.isPending}
          onPress={() => restore.mutate(writtenKey)}
        />
      }
    >
      <View style={styles.sections}>
        <Text tone="muted">
          {t(
            hasStoredData
              ? 'restore.overwriteInstructions'
              : 'restore.instructions',
          )}
        </Text>
        <KeyField
          control={control}
          error={isRefused ? getErrorMessage(restore.error) : undefined}
        />
        <SettingsRow
          icon={Server}
          label={t('server.title')}
          value={serverAddress}
          onPress={openServerScreen}
        />
        <Card style={styles.card}>
          <RestoredItems />
        </Card>
      </View>
      <DiscardConfirmation guard={discardGuard} />
    </Screen>
  );
}
