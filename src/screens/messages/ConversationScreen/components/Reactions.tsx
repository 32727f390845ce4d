import type { ReactElement } from 'react';
import { Text, Touchable } from '../../../../components';
import type { Reaction } from '../../../../modules/messages/types';
import { showToast } from '../../../../services/toast';
import { createStyles } from '../../../../theme';
import { useFormatContext } from '../../hooks/useFormatContext';

const HIT_SLOP = 10;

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
      hitSlop={HIT_SLOP}
      onPress={() => showToast(description)}
      style={styles.pill}
    >
      <Text variant="label">
        {reactions.length > 1
          ? `${distinctEmoji} ${reactions.length}`
          : distinctEmoji}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colours, radii, spacing }) => ({
  pill: {
    marginTop: -10,
    marginHorizontal: spacing.sm,
    paddingVertical: 2,
    paddingHorizontal: spacing.sm,
    borderWidth: 1,
    borderColor: colours.border.subtle,
    borderRadius: radii.pill,
    backgroundColor: colours.background.surface,
  },
}));
