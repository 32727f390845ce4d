import type { GestureResponderEvent } from 'react-native';
import { createStyles } from '../../../theme';

export interface BubbleProps {
  isOutgoing: boolean;
  onLongPress?(event: GestureResponderEvent): void;
}

export const BUBBLE_WIDTH = 240;

export const useBubbleStyles = createStyles(({ colours, radii }) => {
  const shape = { borderRadius: radii.card, overflow: 'hidden' } as const;
  return {
    outgoing: {
      ...shape,
      alignSelf: 'flex-end',
      borderBottomEndRadius: radii.tail,
      backgroundColor: colours.bubble.sent,
    },
    incoming: {
      ...shape,
      alignSelf: 'flex-start',
      borderBottomStartRadius: radii.tail,
      backgroundColor: colours.bubble.received,
    },
  };
});
