import { useNavigation } from '@react-navigation/native';
import Forward from 'lucide-react-native/icons/forward';
import Reply from 'lucide-react-native/icons/reply';
import ReplyAll from 'lucide-react-native/icons/reply-all';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../../../../components';
import type { MailBody } from '../../../../modules/mail/types';
import type { PersonaNavigation } from '../../../../navigation/types';
import { createStyles, useTheme } from '../../../../theme';

interface ReplyBarProps {
  mailId: string;
  body: MailBody;
}

export function ReplyBar({ mailId, body }: ReplyBarProps): ReactElement {
  const { t } = useTranslation('mail');
  const styles = useStyles();
  const { sizes } = useTheme();
  const navigation = useNavigation<PersonaNavigation>();
  const openComposer = (kind: 'reply' | 'replyAll' | 'forward'): void =>
    navigation.navigate('MailComposer', { source: { kind, mailId } });
  return (
    <View style={styles.bar}>
      <Button
        icon={Reply}
        label={t('actions.reply')}
        onPress={() => openComposer('reply')}
        style={styles.reply}
      />
      {body.to.length + body.cc.length > 1 && (
        <IconButton
          round
          size={sizes.control}
          icon={ReplyAll}
          label={t('actions.replyAll')}
          onPress={() => openComposer('replyAll')}
        />
      )}
      <IconButton
        round
        size={sizes.control}
        icon={Forward}
        label={t('actions.forward')}
        onPress={() => openComposer('forward')}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  reply: { flex: 1 },
}));
