import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionTitle, SettingsRow } from '../../components';
import { useLinkedCard } from '../../modules/cards/hooks';
import { useActivePersona } from '../../modules/personas/hooks';
import type { PersonaNavigation } from '../../navigation/types';

export function LinkedCardRow(): ReactElement {
  const { t } = useTranslation('cards');
  const navigation = useNavigation<PersonaNavigation>();
  const card = useLinkedCard(useActivePersona().id).data;
  return (
    <>
      <SectionTitle>{t('section')}</SectionTitle>
      <SettingsRow
        icon={CreditCard}
        label={card?.label ?? t('link')}
        value={card ? t('ending', { last4: card.last4 }) : undefined}
        onPress={() => navigation.navigate('CardLink')}
      />
    </>
  );
}
