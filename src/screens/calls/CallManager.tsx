import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FullScreenOverlay } from '../../components/overlays/FullScreenOverlay';
import { useLiveCall } from '../../modules/calls/hooks';
import { useCallUiStore } from '../../store/callUi.store';
import { CallScreen } from './CallScreen';

/** Draws the Call screen above everything. It needs no navigator. */
export function CallManager(): ReactElement | null {
  const { t } = useTranslation('calls');
  const call = useLiveCall();
  const minimisedCallId = useCallUiStore(state => state.minimisedCallId);
  const isVisible = call !== null && call.id !== minimisedCallId;

  if (!isVisible) {
    return null;
  }
  const minimiseCall = (): void =>
    useCallUiStore.setState({ minimisedCallId: call.id });
  return (
    <FullScreenOverlay label={t('call')} onRequestClose={minimiseCall}>
      <CallScreen key={call.id} call={call} onMinimise={minimiseCall} />
    </FullScreenOverlay>
  );
}
