import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import type { PersonaNavigation } from '../../../navigation/types';

interface NoNumberStateProps {
  purpose: 'calls' | 'messages';
}

export function NoNumberState({ purpose }: NoNumberStateProps): ReactElement {
  const { t } = useTranslation('hub');
  const navigation = useNavigation<PersonaNavigation>();
  return (
    <EmptyState
      illustration="numbers"
      title={t('noNumber.title')}
      message={t(`noNumber.${purpose}`)}
      action={{
        label: t('noNumber.action'),
        onPress: () => navigation.navigate('NumberPicker'),
      }}
    />
  );
}
