import { useEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface FullScreenOverlayProps {
  /** Names the overlay for screen readers. */
  label: string;
  /** Called for Android's back button. */
  onRequestClose(): void;
  children: ReactNode;
}

/** Draws `children` above every screen and open sheet, and closes the keyboard. */
export function FullScreenOverlay({
  label,
  onRequestClose,
  children,
}: FullScreenOverlayProps): ReactElement {
  useEffect(() => Keyboard.dismiss(), []);
  // iOS cannot present a modal while a sheet is open.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
