import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chips } from '../../../../components';
import { useUnreadMailCounts } from '../../../../modules/mail/hooks';
import type { MailListName } from '../../../../modules/mail/types';
import { useActivePersona } from '../../../../modules/personas/hooks';
import { createStyles } from '../../../../theme';

export type MailboxView = MailListName | 'drafts';

interface FolderChipsProps {
  value: MailboxView;
  draftCount: number;
  onChange(view: MailboxView): void;
}

const VIEWS: MailboxView[] = [
  'inbox',
  'promotions',
  'drafts',
  'sent',
  'trash',
  'blocked',
];

export function FolderChips({
  draftCount,
  ...chipsProps
}: FolderChipsProps): ReactElement {
  const { t } = useTranslation('mail');
  const styles = useStyles();
  const { id } = useActivePersona();
  const counts: Partial<Record<MailboxView, number>> = {
    inbox: useUnreadMailCounts('inbox').data?.[id],
    promotions: useUnreadMailCounts('promotions').data?.[id],
    drafts: draftCount,
  };
  const options = VIEWS.filter(view => view !== 'drafts' || draftCount > 0).map(
    view => ({
      value: view,
      label: [t(`lists.${view}`), counts[view]].filter(Boolean).join(' · '),
    }),
  );
  return (
    <View style={styles.content}>
      <Chips {...chipsProps} label={t('lists.label')} options={options} />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.md },
}));
