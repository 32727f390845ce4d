import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PhoneProps } from '../types';

const DIRECTION_LABELS = { in: 'Incoming', out: 'Outgoing' };

/** The Recents list of the system's Phone app. */
export function RecentCalls({ phone }: PhoneProps): ReactElement {
  const { switches, systemCalls } = phone.device;
  const recents = useStore(systemCalls.store, state => state.recents);

  function redialNumber(number: string): void {
    switches.setState({ appState: 'foreground' });
    systemCalls.redialNumber(number);
  }

  return (
    <details>
      <summary>Recents ({recents.length})</summary>
      <div className="stack">
        {recents.map(({ id, e164, displayName, direction, outcome }) => (
          <button
            key={id}
            className="button"
            disabled={!e164}
            onClick={() => e164 && redialNumber(e164)}
          >
            {displayName ?? 'Selvary call'} ·{' '}
            {outcome === 'missed' ? 'Missed' : DIRECTION_LABELS[direction]}
          </button>
        ))}
      </div>
    </details>
  );
}
