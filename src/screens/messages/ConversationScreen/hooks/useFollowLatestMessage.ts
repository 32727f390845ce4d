import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import type { RefObject } from 'react';
import type { ScrollViewProps } from 'react-native';
import type { Message } from '../../../../modules/messages/types';
import type { TimelineItem } from '../buildTimeline';

const FOLLOW_DISTANCE = 48;

interface ScrollProps extends Pick<
  ScrollViewProps,
  'onContentSizeChange' | 'onLayout' | 'onScroll'
> {
  ref: RefObject<FlashListRef<TimelineItem> | null>;
}

/**
 * Keeps the list at its end until the user scrolls up; sending resumes it.
 * FlashList's own autoscroll reacts to new data only, not to the keyboard or
 * the composer shrinking the viewport.
 */
export function useFollowLatestMessage(
  latestMessage: Message | undefined,
  isEnabled: boolean,
): ScrollProps {
  const listRef = useRef<FlashListRef<TimelineItem>>(null);
  const isFollowing = useRef(true);
  const previousOffset = useRef(0);
  const sentMessageId = latestMessage?.isOutgoing ? latestMessage.id : null;

  useLayoutEffect(() => {
    if (sentMessageId) {
      isFollowing.current = true;
    }
  }, [sentMessageId]);

  function scrollToEndIfFollowing(): void {
    if (isEnabled && isFollowing.current) {
      listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }
  }

  return {
    ref: listRef,
    onContentSizeChange: scrollToEndIfFollowing,
    onLayout: scrollToEndIfFollowing,
    onScroll({
      nativeEvent: { contentOffset, contentSize, layoutMeasurement },
    }) {
      const distanceToEnd =
        contentSize.height - layoutMeasurement.height - contentOffset.y;
      if (distanceToEnd <= FOLLOW_DISTANCE) {
        isFollowing.current = true;
      } else if (contentOffset.y < previousOffset.current) {
        isFollowing.current = false;
      }
      previousOffset.current = contentOffset.y;
    },
  };
}
