import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryBoundary, Screen } from '../../../components';
import { useMail } from '../../../modules/mail/hooks';
import type { PersonaScreenProps } from '../../../navigation/types';
import { ActivePersonaHeader } from '../../hub/components';
import { TextSkeleton } from '../components/TextSkeleton';
import { MailView } from './components/MailView';
import { ReaderActions } from './components/ReaderActions';

export function MailReaderScreen({
  navigation,
  route,
}: PersonaScreenProps<'MailReader'>): ReactElement {
  const { t } = useTranslation(['mail', 'common']);
  const mailQuery = useMail(route.params.mailId);
  return (
    <Screen
      background="surface"
      header={
        <ActivePersonaHeader
          title={t('reader.title')}
          actions={mailQuery.data && <ReaderActions mail={mailQuery.data} />}
        />
      }
    >
      <QueryBoundary query={mailQuery} skeleton={<TextSkeleton />}>
        {mail =>
          mail ? (
            <MailView key={mail.id} mail={mail} />
          ) : (
            <EmptyState
              illustration="mail"
              title={t('reader.goneTitle')}
              action={{ label: t('common:close'), onPress: navigation.goBack }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
