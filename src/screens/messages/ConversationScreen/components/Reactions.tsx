import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, Touchable } from '../../../../components';
import type { Reaction } from '../../../../modules/messages/types';
import { showToast } from '../../../../services/toast';
import { createStyles } from '../../../../theme';
import { useFormatContext } from '../../hooks/useFormatContext';

/** A tap says who reacted. */
export function Reactions({
  reactions,
}: {
  reactions: Reaction[];
}): ReactElement | null {
  const { t, getName } = useFormatContext();
  const styles = useStyles();
  if (reactions.length === 0) {
    return null;
  }
  const distinctEmoji = [...new Set(reactions.map(({ emoji }) => emoji))].join(
    ' ',
  );
  const description = reactions
    .map(
      ({ emoji, isOwn, sender }) =>
        `${emoji} ${isOwn ? t('you') : getName(sender)}`,
    )
    .join(', ');
  return (
    <Touchable
      aria-label={description}
      onPress={() => showToast(description)}
      style={styles.target}
    >
      <View style={styles.pill}>
        <Text variant="label">
          {reactions.length > 1
            ? `${distinctEmoji} ${reactions.length}`
            : distinctEmoji}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colours, radii, sizes, spacing }) => ({
  // The negative margins make the pill overlap its bubble, and cancel the target's extra height.
  target: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -17,
    marginBottom: -9,
    marginHorizontal: spacing.xs,
  },
  pill: {
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colours.border.subtle,
    borderRadius: radii.pill,
    backgroundColor: colours.background.surface,
  },
}));
