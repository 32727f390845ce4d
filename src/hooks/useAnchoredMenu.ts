import { useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

export interface AnchoredMenuProps {
  anchor: { x: number; y: number };
  visible: boolean;
  onClose(): void;
}

interface AnchoredMenu<Item> {
  menuProps: AnchoredMenuProps;
  /** The list item that the menu was last opened for. It outlasts the menu, for its confirmations. */
  selectedItem: Item | undefined;
  openMenu(event: GestureResponderEvent, item?: Item): void;
}

/** The state of a `ContextMenu` that opens at the touch. */
export function useAnchoredMenu<Item>(): AnchoredMenu<Item> {
  const [anchor, setAnchor] = useState({ x: 0, y: 0 });
  const [visible, setVisible] = useState(false);
  const [selectedItem, setSelectedItem] = useState<Item>();
  return {
    menuProps: { anchor, visible, onClose: () => setVisible(false) },
    selectedItem,
    openMenu({ nativeEvent }, item) {
      setAnchor({ x: nativeEvent.pageX, y: nativeEvent.pageY });
      setSelectedItem(item);
      setVisible(true);
    },
  };
}
