import type { Device } from '../services/device';
import { useClient } from './useClient';

export function useDevice(): Device {
  return useClient().device;
}
