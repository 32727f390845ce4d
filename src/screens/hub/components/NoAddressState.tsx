import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import type { PersonaNavigation } from '../../../navigation/types';

export function NoAddressState(): ReactElement {
  const { t } = useTranslation('hub');
  const navigation = useNavigation<PersonaNavigation>();
  return (
    <EmptyState
      illustration="mail"
      title={t('noAddress.title')}
      message={t('noAddress.message')}
      action={{
        label: t('noAddress.action'),
        onPress: () => navigation.navigate('NewAddress'),
      }}
    />
  );
}
