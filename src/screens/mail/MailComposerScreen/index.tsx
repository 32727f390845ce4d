import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Screen } from '../../../components';
import { useInitialDraft } from '../../../modules/mail/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import type { PersonaScreenProps } from '../../../navigation/types';
import { ActivePersonaHeader } from '../../hub/components';
import { TextSkeleton } from '../components/TextSkeleton';
import { DraftForm } from './components/DraftForm';

export function MailComposerScreen({
  route,
}: PersonaScreenProps<'MailComposer'>): ReactElement {
  const { t } = useTranslation('mail');
  const { source } = route.params;
  const draftQuery = useInitialDraft(useActivePersona().id, source);
  const title = t(`composer.titles.${source.kind}`);
  if (draftQuery.data) {
    return (
      <DraftForm
        key={draftQuery.data.id}
        title={title}
        initialDraft={draftQuery.data}
      />
    );
  }
  return (
    <Screen background="surface" header={<ActivePersonaHeader title={title} />}>
      {draftQuery.error ? (
        <ErrorState
          error={draftQuery.error}
          onRetry={() => draftQuery.refetch()}
        />
      ) : (
        <TextSkeleton />
      )}
    </Screen>
  );
}
