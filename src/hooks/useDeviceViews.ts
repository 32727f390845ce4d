import { useContext } from 'react';
import { DeviceViewsContext } from '../app/ClientProvider';
import type { DeviceViews } from '../services/device/views';

export function useDeviceViews(): DeviceViews {
  const views = useContext(DeviceViewsContext);
  if (!views) {
    throw new Error('useDeviceViews requires a ClientProvider ancestor');
  }
  return views;
}
