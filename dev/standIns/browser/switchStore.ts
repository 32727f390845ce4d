import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';

export interface SwitchDefinition {
  group: 'phone' | 'permissions';
  label: string;
  /** Labels by value. The first value is the default. */
  options: Record<string, string>;
}

const PERMISSION = {
  group: 'permissions',
  options: { granted: 'Allow', undetermined: 'Ask', denied: 'Deny' },
} as const;

/** Each entry becomes a control under every phone and a key of `setSwitches` in tests. */
export const SWITCH_DEFINITIONS = {
  network: {
    group: 'phone',
    label: 'Network',
    options: { online: 'Online', offline: 'Offline' },
  },
  appState: {
    group: 'phone',
    label: 'App',
    options: { foreground: 'Foreground', background: 'Background' },
  },
  biometrics: {
    group: 'phone',
    label: 'Biometrics',
    options: { pass: 'Pass', fail: 'Fail', unavailable: 'None' },
  },
  billing: {
    group: 'phone',
    label: 'Purchases',
    options: { pay: 'Pay', slow: 'Slow', cancel: 'Cancel', refuse: 'Refuse' },
  },
  camera: { ...PERMISSION, label: 'Camera' },
  contacts: { ...PERMISSION, label: 'Contacts' },
  location: { ...PERMISSION, label: 'Location' },
  microphone: { ...PERMISSION, label: 'Microphone' },
  notifications: { ...PERMISSION, label: 'Notifications' },
  photos: { ...PERMISSION, label: 'Photos' },
} as const satisfies Record<string, SwitchDefinition>;

export type SwitchName = keyof typeof SWITCH_DEFINITIONS;

export type Switches = {
  [Name in SwitchName]: keyof (typeof SWITCH_DEFINITIONS)[Name]['options'];
};

export type SwitchStore = StoreApi<Switches>;

function getDefaultSwitches(): Switches {
  return Object.fromEntries(
    Object.entries(SWITCH_DEFINITIONS).map(([name, { options }]) => [
      name,
      Object.keys(options)[0],
    ]),
  ) as Switches;
}

/** The values are kept in localStorage under `storageKey`, so they survive a reload. */
export function createSwitchStore(storageKey: string): SwitchStore {
  return createStore<Switches>()(
    persist(getDefaultSwitches, { name: storageKey }),
  );
}

/** Calls `listener` with the current value, and again after each change. */
export function watchSwitch<Name extends SwitchName>(
  switches: SwitchStore,
  name: Name,
  listener: (value: Switches[Name]) => void,
): void {
  listener(switches.getState()[name]);
  switches.subscribe((current, previous) => {
    if (current[name] !== previous[name]) {
      listener(current[name]);
    }
  });
}
