import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PhoneProps } from '../../types';
import './SystemBars.css';

/** A status bar and a home indicator, with their safe-area insets. */
export function SystemBars({ phone }: PhoneProps): ReactElement {
  const network = useStore(phone.device.switches, state => state.network);
  return (
    <div aria-hidden className="system-bars">
      <div className="clock" />
      <div className={`signal ${network}`} />
      <div className="battery" />
      <div className="home-indicator" />
    </div>
  );
}
