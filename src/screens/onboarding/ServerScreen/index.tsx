import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';
import {
  Button,
  FormField,
  Header,
  Notice,
  Screen,
  Text,
} from '../../../components';
import {
  useChooseServer,
  useIsDefaultServer,
  useServerAddress,
} from '../../../modules/account/hooks';
import type { OnboardingScreenProps } from '../../../navigation/types';
import { getErrorMessage } from '../../../utils';
import { useStyles } from '../../recovery/components/styles';

const formSchema = z.object({ address: z.string().trim().min(1) });

export function ServerScreen({
  navigation,
}: OnboardingScreenProps<'Server'>): ReactElement {
  const { t } = useTranslation('recovery');
  const styles = useStyles();
  const isDefaultServer = useIsDefaultServer();
  const serverAddress = useServerAddress();
  const chooseServer = useChooseServer();
  const {
    control,
    formState: { isValid },
  } = useForm({
    mode: 'onChange',
    defaultValues: { address: isDefaultServer ? '' : serverAddress },
    resolver: zodResolver(formSchema, { error: () => t('server.required') }),
  });
  const address = useWatch({ control, name: 'address' });
  const isRefused =
    chooseServer.isError && (chooseServer.variables ?? address) === address;

  const submitAddress = (newAddress: string | null): void =>
    chooseServer.mutate(newAddress, { onSuccess: () => navigation.goBack() });

  return (
    <Screen
      scroll
      background="surface"
      gutter="form"
      header={
        <Header title={t('server.title')} onBack={() => navigation.goBack()} />
      }
      footer={
        <>
          <Button
            label={t('server.submit')}
            disabled={!isValid}
            loading={chooseServer.isPending}
            onPress={() => submitAddress(address)}
          />
          {!isDefaultServer && (
            <Button
              variant="plain"
              label={t('server.useDefault')}
              disabled={chooseServer.isPending}
              onPress={() => submitAddress(null)}
            />
          )}
        </>
      }
    >
      <View style={styles.sections}>
        <Text tone="muted">{t('server.instructions')}</Text>
        <FormField
          control={control}
          name="address"
          label={t('server.address')}
          placeholder="selvary.example.org"
          error={isRefused ? getErrorMessage(chooseServer.error) : undefined}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => submitAddress(address)}
        />
        <Notice tone="warning" message={t('server.trust')} />
      </View>
    </Screen>
  );
}
