import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useLiveCall } from '../../modules/calls/hooks';
import { useCallUiStore } from '../../store/callUi.store';
import { CallScreen } from './CallScreen';

/** Draws the Call screen above everything. It needs no navigator. */
export function CallManager(): ReactElement | null {
  const call = useLiveCall();
  const minimisedCallId = useCallUiStore(state => state.minimisedCallId);
  const isVisible = call !== null && call.id !== minimisedCallId;

  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
    }
  }, [isVisible]);

  if (!isVisible) {
    return null;
  }
  const minimiseCall = (): void =>
    useCallUiStore.setState({ minimisedCallId: call.id });
  const screen = (
    <CallScreen key={call.id} call={call} onMinimise={minimiseCall} />
  );
  // iOS cannot present a modal while a sheet is open.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{screen}</FullWindowOverlay>
  ) : (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={minimiseCall}
    >
      {screen}
    </Modal>
  );
}
