import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PhoneProps } from '../types';
import './SystemCallOverlay.css';

/** The system's call screen. It shows while the app is in the background. */
export function SystemCallOverlay({ phone }: PhoneProps): ReactElement | null {
  const { switches, systemCalls } = phone.device;
  const call = useStore(systemCalls.store, state => state.call);
  const appState = useStore(switches, state => state.appState);
  if (!call || appState === 'foreground') {
    return null;
  }
  const { id: callId, isMuted } = call;
  const isRinging = call.direction === 'in' && !call.isAnswered;
  return (
    <section aria-label="System call screen" className="system-call">
      <p>Selvary Audio</p>
      <h2>{call.displayName ?? 'Selvary call'}</h2>
      <div>
        <button
          className="system-call-end"
          onClick={() => systemCalls.performAction({ type: 'end', callId })}
        >
          {isRinging ? 'Reject' : 'End'}
        </button>
        {isRinging ? (
          <button
            className="system-call-accept"
            onClick={() =>
              systemCalls.performAction({ type: 'answer', callId })
            }
          >
            Accept
          </button>
        ) : (
          <>
            <button
              aria-pressed={isMuted}
              onClick={() =>
                systemCalls.performAction({
                  type: 'mute',
                  callId,
                  isMuted: !isMuted,
                })
              }
            >
              Mute
            </button>
            <button
              onClick={() => switches.setState({ appState: 'foreground' })}
            >
              Selvary
            </button>
          </>
        )}
      </div>
    </section>
  );
}
