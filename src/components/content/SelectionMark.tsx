import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import type { ReactElement } from 'react';
import { Avatar } from './Avatar';
import { IconTile } from './IconTile';

/** Replaces a row's avatar during a selection. */
export function SelectionMark({
  isSelected,
}: {
  isSelected: boolean;
}): ReactElement {
  return isSelected ? (
    <Avatar icon={Check} />
  ) : (
    <IconTile round icon={Circle} size={44} />
  );
}
