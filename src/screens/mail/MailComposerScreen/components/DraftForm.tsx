import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { draftFieldsSchema } from '../../../../../common/mailRecipients';
import { ConfirmationSheet, IconButton, Screen } from '../../../../components';
import { useDeleteDraft, useSendDraft } from '../../../../modules/mail/hooks';
import type { Draft, DraftFields } from '../../../../modules/mail/types';
import { useActivePersona } from '../../../../modules/personas/hooks';
import { showToast } from '../../../../services/toast';
import { ActivePersonaHeader } from '../../../hub/components';
import { AttachmentPreviews, AttachmentSheet } from '../../../media';
import { useDraftAutosave } from '../hooks/useDraftAutosave';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { HeaderFields } from './HeaderFields';
import { RichTextEditor } from './RichTextEditor';

interface DraftFormProps {
  title: string;
  initialDraft: Draft;
}

export function DraftForm({
  title,
  initialDraft,
}: DraftFormProps): ReactElement {
  const { t } = useTranslation('mail');
  const navigation = useNavigation();
  const address = useActivePersona().address?.address;
  const { to, cc, subject, html, originalAddress } = initialDraft;
  const form = useForm<DraftFields>({
    resolver: zodResolver(draftFieldsSchema),
    mode: 'onTouched',
    defaultValues: { to, cc, subject, html },
  });
  const [files, setFiles] = useState(initialDraft.files);
  const [sheet, setSheet] = useState<
    'attach' | 'discard' | 'newAddress' | null
  >(null);
  const [isEditorFocused, setIsEditorFocused] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const draft = { ...initialDraft, ...form.watch(), files };
  const { pauseAutosave, resumeAutosave } = useDraftAutosave(draft);
  const sendDraft = useSendDraft();
  const deleteDraft = useDeleteDraft();
  const addressWarning =
    address && originalAddress && address !== originalAddress
      ? t('composer.addressChangedMessage', {
          address,
          formerAddress: originalAddress,
        })
      : '';
  const closeSheet = (): void => setSheet(null);

  function sendMail(): void {
    pauseAutosave();
    sendDraft.mutate(draft, {
      onError: resumeAutosave,
      onSuccess() {
        showToast(t('toasts.queued'));
        navigation.goBack();
      },
    });
  }

  function discardDraft(): void {
    pauseAutosave();
    deleteDraft.mutate(draft.id, {
      onError: resumeAutosave,
      onSuccess: () => navigation.goBack(),
    });
  }

  const submitForm = form.handleSubmit(
    () => (addressWarning ? setSheet('newAddress') : sendMail()),
    () => setIsEditorFocused(false),
  );
  const actions = (
    <>
      <IconButton
        icon={Trash}
        label={t('composer.discard')}
        onPress={() => setSheet('discard')}
      />
      <IconButton
        icon={SendHorizontal}
        variant="accent"
        label={t('composer.send')}
        disabled={
          !address ||
          !(draft.to + draft.cc).trim() ||
          sendDraft.isPending ||
          sendDraft.isSuccess
        }
        onPress={() => submitForm()}
      />
    </>
  );

  return (
    <Screen
      background="surface"
      header={<ActivePersonaHeader title={title} actions={actions} />}
    >
      <HeaderFields
        form={form}
        draft={draft}
        addressWarning={addressWarning}
        isCollapsed={isEditorFocused && isKeyboardVisible}
        onExpand={() => setIsEditorFocused(false)}
      />
      <RichTextEditor
        html={draft.html}
        onChange={value => form.setValue('html', value)}
        onFocusChange={setIsEditorFocused}
        onAttach={() => setSheet('attach')}
      >
        <AttachmentPreviews
          files={files}
          onRemove={removed =>
            setFiles(files.filter(file => file.id !== removed.id))
          }
        />
        <AttachmentSheet
          allowsDocuments
          visible={sheet === 'attach'}
          personaId={draft.personaId}
          onFiles={added => setFiles(current => [...current, ...added])}
          onClose={closeSheet}
        />
      </RichTextEditor>
      <ConfirmationSheet
        destructive
        visible={sheet === 'discard'}
        icon={Trash}
        title={t('composer.discardTitle')}
        message={t('composer.discardMessage')}
        confirmLabel={t('composer.discardConfirm')}
        onConfirm={discardDraft}
        onClose={closeSheet}
      />
      <ConfirmationSheet
        visible={sheet === 'newAddress'}
        icon={TriangleAlert}
        title={t('composer.addressChangedTitle')}
        message={addressWarning}
        confirmLabel={t('composer.sendAnyway')}
        onConfirm={sendMail}
        onClose={closeSheet}
      />
    </Screen>
  );
}
