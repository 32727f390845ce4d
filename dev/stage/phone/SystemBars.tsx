import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PhoneProps } from '../types';

/** A status bar and a home indicator. Their safe-area insets are set in phone.css. */
export function SystemBars({ phone }: PhoneProps): ReactElement {
  const network = useStore(phone.device.switches, state => state.network);
  return (
    <div aria-hidden className="system-bars">
      <svg fill="currentColor" height="13" viewBox="0 0 56 13" width="56">
        <g opacity={network === 'online' ? 1 : 0.25}>
          <rect height="5" rx="1" width="3.5" x="0" y="8" />
          <rect height="7" rx="1" width="3.5" x="5" y="6" />
          <rect height="10" rx="1" width="3.5" x="10" y="3" />
          <rect height="12" rx="1" width="3.5" x="15" y="1" />
        </g>
        <rect height="13" opacity="0.3" rx="4" width="25" x="28" />
        <rect height="9" rx="2.5" width="17" x="30" y="2" />
        <rect height="4" opacity="0.4" rx="1" width="2" x="54" y="4.5" />
      </svg>
    </div>
  );
}
