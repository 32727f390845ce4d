import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable } from '../../../../components';
import { REACTION_EMOJI } from '../../../../modules/messages/types';
import { createStyles } from '../../../../theme';

interface ReactionPickerProps {
  value: string | undefined;
  /** Choosing `value` again gives null. */
  onChange(emoji: string | null): void;
}

export function ReactionPicker({
  value,
  onChange,
}: ReactionPickerProps): ReactElement {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('menu.reactions')} style={styles.row}>
      {REACTION_EMOJI.map(emoji => (
        <Touchable
          key={emoji}
          role="radio"
          aria-checked={emoji === value}
          onPress={() => onChange(emoji === value ? null : emoji)}
          style={[styles.choice, emoji === value && styles.selected]}
        >
          <Text variant="heading3" allowFontScaling={false}>
            {emoji}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colours, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colours.border.subtle,
  },
  choice: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colours.accent.tint },
}));
