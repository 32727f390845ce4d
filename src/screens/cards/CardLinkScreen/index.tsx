import { zodResolver } from '@hookform/resolvers/zod';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Button,
  FormField,
  Notice,
  QueryBoundary,
  Screen,
} from '../../../components';
import {
  cardSchema,
  useLinkedCard,
  useSaveCard,
  useUnlinkCard,
} from '../../../modules/cards/hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import { DiscardConfirmation } from '../../../navigation/DiscardConfirmation';
import type { PersonaScreenProps } from '../../../navigation/types';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { showToast } from '../../../services/toast';
import { ActivePersonaHeader } from '../../hub/components';
import { FieldGroup } from '../../personas/components/FieldGroup';
import { CardPreview } from './CardPreview';
import { UnlinkButton } from './UnlinkButton';

/** The last 4 digits are invalid until all are typed. */
const ERROR_DELAY_MS = 800;

export function CardLinkScreen({
  navigation,
}: PersonaScreenProps<'CardLink'>): ReactElement {
  const { t } = useTranslation(['cards', 'common']);
  const personaId = useActivePersona().id;
  const cardQuery = useLinkedCard(personaId);
  const card = cardQuery.data;
  const saveCard = useSaveCard(personaId);
  const unlinkCard = useUnlinkCard(personaId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(cardSchema),
    mode: 'onChange',
    delayError: ERROR_DELAY_MS,
    values: {
      label: card?.label ?? '',
      last4: card?.last4 ?? '',
      tokenRef: card?.tokenRef ?? '',
    },
  });
  const guard = useDiscardGuard(formState.isDirty);

  function closeForm(toastText: string): void {
    showToast(toastText);
    guard.allowRemoval();
    navigation.goBack();
  }

  const submitForm = handleSubmit(input =>
    saveCard.mutate(input, { onSuccess: () => closeForm(t('saved')) }),
  );
  const submitUnlink = (): void =>
    unlinkCard.mutate(undefined, {
      onSuccess: () => closeForm(t('unlink.done')),
    });

  return (
    <Screen
      scroll
      background="surface"
      gutter="form"
      header={<ActivePersonaHeader title={t(card ? 'linked' : 'link')} />}
      footer={
        <Button
          label={t(card ? 'common:save' : 'submit')}
          disabled={!formState.isValid}
          loading={saveCard.isPending}
          onPress={submitForm}
        />
      }
    >
      <QueryBoundary query={cardQuery}>
        {() => (
          <FieldGroup>
            <CardPreview control={control} />
            <FormField
              control={control}
              name="label"
              label={t('label')}
              autoComplete="off"
            />
            {/* No maxLength: it would cut a pasted card number to its first 4 digits. */}
            <FormField
              control={control}
              name="last4"
              label={t('last4')}
              keyboardType="number-pad"
              autoComplete="off"
            />
            <FormField
              control={control}
              name="tokenRef"
              label={t('tokenRef')}
              hint={t('tokenHint')}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              onSubmitEditing={submitForm}
            />
            {card ? (
              <UnlinkButton onUnlink={submitUnlink} />
            ) : (
              <Notice icon={ShieldCheck} message={t('notice')} />
            )}
          </FieldGroup>
        )}
      </QueryBoundary>
      <DiscardConfirmation guard={guard} />
    </Screen>
  );
}
