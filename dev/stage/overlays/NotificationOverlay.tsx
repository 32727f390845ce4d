import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import type { PhoneProps } from '../types';
import './NotificationOverlay.css';

/** In the foreground the tray is collapsed, so that it covers none of the app's controls. */
export function NotificationOverlay({
  phone,
}: PhoneProps): ReactElement | null {
  const { notifier, switches } = phone.device;
  const notifications = useStore(notifier.tray, tray => tray.notifications);
  const isBackground = useStore(
    switches,
    ({ appState }) => appState === 'background',
  );
  if (notifications.length === 0) {
    return null;
  }
  return (
    <details className="notification-tray" open={isBackground}>
      <summary>Notifications ({notifications.length})</summary>
      {notifications.map(notification => (
        <button
          key={notification.id}
          onClick={() => {
            switches.setState({ appState: 'foreground' });
            notifier.pressNotification(notification);
          }}
        >
          <strong>{notification.title}</strong> {notification.body}
        </button>
      ))}
    </details>
  );
}
