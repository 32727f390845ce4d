import type { Client } from '../../src/app/client';
import type { BrowserDevice } from '../standIns/browser/createBrowserDevice';

/** A running phone page, as the stage, tests and benchmarks see it. */
export interface StagePhone {
  name: string;
  client: Client;
  device: BrowserDevice;
  /** Replaces the phone's account with one that has a history. */
  loadDemoAccount(): Promise<void>;
  /** Erases the phone and reloads it as a fresh install. */
  reset(): Promise<void>;
}

export interface PhoneProps {
  phone: StagePhone;
}

/** Dispatched on the parent window once a phone page has started. */
export const PHONE_READY_EVENT = 'selvary:phone-ready';

declare global {
  interface Window {
    selvary?: StagePhone;
  }
  interface WindowEventMap {
    [PHONE_READY_EVENT]: CustomEvent<StagePhone>;
  }
}
