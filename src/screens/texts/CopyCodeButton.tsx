import Copy from 'lucide-react-native/icons/copy';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Text, Touchable } from '../../components';
import { useCopyText } from '../../hooks';
import { createStyles } from '../../theme';
import { findVerificationCode } from './findVerificationCode';

/** Renders nothing unless `text` holds a verification code. */
export function CopyCodeButton({
  text,
}: {
  text: string;
}): ReactElement | null {
  const { t } = useTranslation('texts');
  const styles = useStyles();
  const copyText = useCopyText();
  const code = useMemo(() => findVerificationCode(text), [text]);
  if (!code) {
    return null;
  }
  return (
    <Touchable onPress={() => copyText(code)} style={styles.button}>
      <Icon icon={Copy} size={18} tone="accent" />
      <Text variant="labelStrong" tone="accent">
        {t('copyCode')}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colours, sizes, spacing }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.sm,
    minHeight: sizes.target,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: sizes.target / 2,
    borderWidth: 1,
    borderColor: colours.border.subtle,
  },
}));
