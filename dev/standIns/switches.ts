import type {
  AppStateMonitor,
  NetworkMonitor,
} from '../../src/services/device/system';
import { createEmitter } from '../../src/services/events/createEmitter';

export interface SwitchableNetwork extends NetworkMonitor {
  setOnline(isOnline: boolean): void;
}

export interface SwitchableAppState extends AppStateMonitor {
  setForeground(isForeground: boolean): void;
}

interface BooleanSwitch extends Pick<NetworkMonitor, 'onChange'> {
  getValue(): boolean;
  setValue(value: boolean): void;
}

function createSwitch(): BooleanSwitch {
  const changes = createEmitter<boolean>();
  let value = true;
  return {
    getValue: () => value,
    setValue(newValue) {
      value = newValue;
      changes.emit(value);
    },
    onChange: changes.subscribe,
  };
}

export function createSwitchableNetwork(): SwitchableNetwork {
  const { getValue, setValue, onChange } = createSwitch();
  return { isOnline: getValue, setOnline: setValue, onChange };
}

export function createSwitchableAppState(): SwitchableAppState {
  const { getValue, setValue, onChange } = createSwitch();
  return { isForeground: getValue, setForeground: setValue, onChange };
}
