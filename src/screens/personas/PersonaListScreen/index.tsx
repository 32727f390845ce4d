import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_PERSONAS } from '../../../../common/limits';
import {
  Button,
  EmptyState,
  Header,
  QueryBoundary,
  Screen,
  Text,
} from '../../../components';
import { useUnseenCallCounts } from '../../../modules/calls/hooks';
import { useUnreadMailCounts } from '../../../modules/mail/hooks';
import { useUnreadMessageCounts } from '../../../modules/messages/hooks';
import { usePersonas } from '../../../modules/personas/hooks';
import type { HomeTabScreenProps } from '../../../navigation/types';
import { AccentProvider } from '../../../theme';
import { ConnectionBanner } from '../../hub/components';
import { KeyReplacementOffer } from '../../recovery/KeyReplacementOffer';
import { RecoveryReminder } from '../../recovery/RecoveryReminder';
import { PersonaCard } from './components/PersonaCard';
import { useStyles } from './styles';

export function PersonaListScreen({
  navigation,
}: HomeTabScreenProps<'Personas'>): ReactElement {
  const { t } = useTranslation('personas');
  const styles = useStyles();
  const personas = usePersonas();
  const unreadQueries = [
    useUnreadMessageCounts(),
    useUnseenCallCounts(),
    useUnreadMailCounts(),
  ];
  const countUnread = (personaId: string): number =>
    unreadQueries.reduce(
      (total, { data }) => total + (data?.[personaId] ?? 0),
      0,
    );
  const personaCount = personas.data?.length ?? 0;
  const isAtLimit = personaCount >= MAX_PERSONAS;
  const openForm = (): void => navigation.navigate('CreatePersona');

  return (
    <Screen
      scroll
      gutter="list"
      header={
        <>
          <Header
            title={t('list.title')}
            subtitle={
              personas.data &&
              t('list.count', { used: personaCount, max: MAX_PERSONAS })
            }
          />
          <ConnectionBanner />
        </>
      }
      footer={
        personaCount > 0 && (
          <>
            {isAtLimit && (
              <Text variant="label" tone="muted" align="center">
                {t('list.limitReached', { max: MAX_PERSONAS })}
              </Text>
            )}
            <Button
              icon={Plus}
              label={t('list.add')}
              disabled={isAtLimit}
              onPress={openForm}
            />
          </>
        )
      }
    >
      <QueryBoundary query={personas}>
        {data =>
          data.length === 0 ? (
            <EmptyState
              illustration="personas"
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
              action={{ label: t('list.createFirst'), onPress: openForm }}
            />
          ) : (
            <View style={styles.cards}>
              <RecoveryReminder />
              {data.map(persona => (
                <AccentProvider key={persona.id} colour={persona.colour}>
                  <PersonaCard
                    persona={persona}
                    unreadCount={countUnread(persona.id)}
                    onPress={() =>
                      navigation.navigate('Persona', {
                        personaId: persona.id,
                        screen: 'Hub',
                      })
                    }
                  />
                </AccentProvider>
              ))}
            </View>
          )
        }
      </QueryBoundary>
      <KeyReplacementOffer />
    </Screen>
  );
}
