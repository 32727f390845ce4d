import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Phone from 'lucide-react-native/icons/phone';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatNumber } from '../../../../common/dialling';
import {
  Avatar,
  Icon,
  ListCard,
  Notice,
  Screen,
  SectionTitle,
  SettingsRow,
} from '../../../components';
import { useActivePersona } from '../../../modules/personas/hooks';
import type { HubTabScreenProps } from '../../../navigation/types';
import { formatDateTime } from '../../../utils';
import { LinkedCardRow } from '../../cards/LinkedCardRow';
import { ScreeningRows } from '../../contacts/components/ScreeningRows';
import { ConnectionBanner, HubHeader } from '../../hub/components';
import { LineCard } from '../components/LineCard';
import { formatCapabilities } from '../formatCapabilities';
import { AddressRows } from './components/AddressRows';
import { DeletePersonaRow } from './components/DeletePersonaRow';
import { useStyles } from './styles';

export function PersonaSettingsScreen({
  navigation,
}: HubTabScreenProps<'PersonaSettings'>): ReactElement {
  const { t } = useTranslation('personas');
  const styles = useStyles();
  const { name, colour, note, number, expiresAt, status } = useActivePersona();
  return (
    <Screen
      scroll
      gutter="list"
      header={
        <>
          <HubHeader />
          <ConnectionBanner />
        </>
      }
    >
      <View style={styles.rows}>
        <ListCard
          title={t('form.editTitle')}
          subtitle={note || t('settings.editHint')}
          leading={<Avatar name={name} colour={colour} size={44} />}
          trailing={<Icon icon={Pencil} size={20} tone="muted" />}
          onPress={() => navigation.navigate('EditPersona')}
        />
        {expiresAt !== null && (
          <Notice
            tone={status === 'expiring' ? 'warning' : 'accent'}
            icon={CalendarX}
            message={t('expiry.persona.hint', {
              date: formatDateTime(expiresAt),
            })}
          />
        )}

        <SectionTitle>{t('number.title')}</SectionTitle>
        {number && (
          <LineCard
            title={formatNumber(number.e164)}
            caption={formatCapabilities(number, t)}
            copyLabel={t('number.copy')}
            clipboardText={number.e164}
          />
        )}
        <SettingsRow
          icon={number ? RefreshCw : Phone}
          label={t(number ? 'number.change' : 'form.getNumber')}
          onPress={() => navigation.navigate('NumberPicker')}
        />

        <AddressRows />
        <LinkedCardRow />
        <ScreeningRows />
      </View>
      <DeletePersonaRow />
    </Screen>
  );
}
