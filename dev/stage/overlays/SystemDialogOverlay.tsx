import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PhoneProps } from '../types';
import './SystemDialogOverlay.css';

export function SystemDialogOverlay({
  phone,
}: PhoneProps): ReactElement | null {
  const dialog = useStore(phone.device.dialogs.queue, queue => queue.at(0));
  if (!dialog) {
    return null;
  }
  return (
    <div className="system-overlay">
      <div
        aria-label={dialog.title}
        className="system-dialog"
        role="alertdialog"
      >
        <h2>{dialog.title}</h2>
        {dialog.message && <p>{dialog.message}</p>}
        <footer>
          {dialog.buttons.map(button => (
            <button key={button} onClick={() => dialog.pressButton(button)}>
              {button}
            </button>
          ))}
        </footer>
      </div>
    </div>
  );
}
