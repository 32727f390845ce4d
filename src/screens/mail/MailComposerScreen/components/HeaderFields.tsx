import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { MAX_MAIL_SUBJECT_LENGTH } from '../../../../../common/wire/mailContent';
import {
  FormField,
  Icon,
  Notice,
  Text,
  Touchable,
} from '../../../../components';
import type { Draft, DraftFields } from '../../../../modules/mail/types';
import { createStyles } from '../../../../theme';
import { RecipientField } from './RecipientField';
import { SenderLine } from './SenderLine';

interface HeaderFieldsProps {
  form: UseFormReturn<DraftFields>;
  draft: Draft;
  /** Empty unless the mail would reveal a changed address. */
  addressWarning: string;
  /** Gives the body the space above the keyboard. */
  isCollapsed: boolean;
  onExpand(): void;
}

export function HeaderFields({
  form,
  draft,
  addressWarning,
  isCollapsed,
  onExpand,
}: HeaderFieldsProps): ReactElement {
  const { t } = useTranslation('mail');
  const styles = useStyles();
  const [showsCc, setShowsCc] = useState(draft.cc !== '');
  if (isCollapsed) {
    return (
      <Touchable
        aria-label={t('composer.showFields')}
        onPress={onExpand}
        style={styles.summary}
      >
        <Text variant="label" numberOfLines={1} style={styles.summaryText}>
          {`${draft.to || t('summary.noRecipient')} · ${draft.subject || t('summary.noSubject')}`}
        </Text>
        <Icon icon={ChevronDown} size={20} tone="muted" />
      </Touchable>
    );
  }
  const addCcButton = (
    <Touchable
      aria-label={t('composer.addCc')}
      onPress={() => setShowsCc(true)}
      style={styles.addCc}
    >
      <Text variant="labelStrong" tone="accent">
        {t('composer.cc')}
      </Text>
    </Touchable>
  );
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.fields}
    >
      <SenderLine draft={draft} />
      {addressWarning ? (
        <Notice tone="warning" message={addressWarning} />
      ) : null}
      {draft.omittedFileNames.length > 0 && (
        <Notice
          tone="warning"
          message={t('composer.omittedFiles', {
            names: draft.omittedFileNames.join(', '),
          })}
        />
      )}
      <RecipientField
        control={form.control}
        name="to"
        trailing={!showsCc && addCcButton}
      />
      {showsCc && <RecipientField control={form.control} name="cc" />}
      <FormField
        control={form.control}
        name="subject"
        hideLabel
        label={t('composer.subject')}
        leading={
          <Text aria-hidden tone="muted">
            {t('composer.subject')}
          </Text>
        }
        maxLength={MAX_MAIL_SUBJECT_LENGTH}
      />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colours, sizes, spacing }) => ({
  scroller: { flexGrow: 0 },
  fields: { gap: spacing.sm, paddingHorizontal: spacing.md },
  addCc: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    marginEnd: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  summary: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    borderBottomWidth: 1,
    borderColor: colours.border.subtle,
  },
  summaryText: { flex: 1 },
}));
