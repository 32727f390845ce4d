import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Header, Screen, Text } from '../../../components';
import { useCopyText } from '../../../hooks';
import { KeyField } from './KeyField';
import { KeyGrid } from './KeyGrid';
import { useStyles } from './styles';
import { useKeyForm } from './useKeyForm';

interface KeyExportFlowProps {
  title: string;
  writtenKey: string;
  confirmLabel: string;
  isConfirming: boolean;
  onConfirm(): void;
  /** Shown under the confirmation field. */
  children?: ReactNode;
}

/** Shows a key, then has the user enter their copy of it. */
export function KeyExportFlow({
  title,
  writtenKey,
  confirmLabel,
  isConfirming,
  onConfirm,
  children,
}: KeyExportFlowProps): ReactElement {
  const { t } = useTranslation('recovery');
  const styles = useStyles();
  const navigation = useNavigation();
  const copyText = useCopyText({ isSecret: true });
  const {
    control,
    formState: { isValid },
  } = useKeyForm(writtenKey);
  const [isKeyVisible, setIsKeyVisible] = useState(true);

  return isKeyVisible ? (
    <Screen
      scroll
      background="surface"
      gutter="form"
      header={<Header title={title} onBack={() => navigation.goBack()} />}
      footer={
        <Button
          label={t('copy.saved')}
          onPress={() => setIsKeyVisible(false)}
        />
      }
    >
      <View style={styles.sections}>
        <Text tone="muted">{t('copy.instructions')}</Text>
        <KeyGrid writtenKey={writtenKey} />
        <Button
          variant="secondary"
          icon={Copy}
          label={t('copy.copyKey')}
          onPress={() => copyText(writtenKey)}
        />
      </View>
    </Screen>
  ) : (
    <Screen
      scroll
      background="surface"
      gutter="form"
      header={
        <Header
          title={t('copy.checkTitle')}
          onBack={() => setIsKeyVisible(true)}
        />
      }
      footer={
        <Button
          label={confirmLabel}
          disabled={!isValid}
          loading={isConfirming}
          onPress={onConfirm}
        />
      }
    >
      <View style={styles.sections}>
        <Text tone="muted">{t('copy.checkInstructions')}</Text>
        <KeyField control={control} />
        {children}
      </View>
    </Screen>
  );
}
