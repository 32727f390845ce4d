import { useState } from 'react';
import type { GestureResponderEvent } from 'react-native';

interface AnchoredMenu {
  menuProps: {
    anchor: { x: number; y: number };
    visible: boolean;
    onClose(): void;
  };
  openMenu(event: GestureResponderEvent): void;
}

/** The state of a `ContextMenu` that opens where its button was touched. */
export function useAnchoredMenu(): AnchoredMenu {
  const [anchor, setAnchor] = useState({ x: 0, y: 0 });
  const [visible, setVisible] = useState(false);
  return {
    menuProps: { anchor, visible, onClose: () => setVisible(false) },
    openMenu({ nativeEvent }) {
      setAnchor({ x: nativeEvent.pageX, y: nativeEvent.pageY });
      setVisible(true);
    },
  };
}
