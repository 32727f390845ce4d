import { SECOND_MS } from '../../../../common/clock';
import type { Unsubscribe } from '../../../../common/subscription';
import type { NetworkMonitor } from '../../../../src/services/device/system';
import { createEmitter } from '../../../../src/services/events/createEmitter';
import { watchSwitch } from '../switchStore';
import type { SwitchStore } from '../switchStore';

const SUSPENSION_DELAY_MS = 2 * SECOND_MS;
const WAKE_DURATION_MS = 20 * SECOND_MS;

/** A phone suspends a background app, which loses its connections. */
export interface Suspension {
  /** Follows the Network switch, and is also offline while the app is suspended. */
  network: NetworkMonitor;
  /** Announces no network change, so the app reconnects only if it handles the wake-up. */
  resumeForWakeUp(): void;
  /** Keeps the app running, as a call does. */
  acquireWakeLock(): Unsubscribe;
}

export function createSuspension(switches: SwitchStore): Suspension {
  const changes = createEmitter<boolean>();
  const wakeLocks = new Set<symbol>();
  let isSuspended = false;
  let timer: number | undefined;

  const isOnline = (): boolean =>
    !isSuspended && switches.getState().network === 'online';

  function resumeFor(durationMs: number): void {
    isSuspended = false;
    window.clearTimeout(timer);
    if (switches.getState().appState === 'background' && wakeLocks.size === 0) {
      timer = window.setTimeout(() => {
        isSuspended = true;
        changes.emit(false);
      }, durationMs);
    }
  }

  function restartSuspensionDelay(): void {
    const wasSuspended = isSuspended;
    resumeFor(SUSPENSION_DELAY_MS);
    if (wasSuspended) {
      changes.emit(isOnline());
    }
  }

  watchSwitch(switches, 'network', () => changes.emit(isOnline()));
  watchSwitch(switches, 'appState', restartSuspensionDelay);

  return {
    network: { isOnline, onChange: changes.subscribe },
    resumeForWakeUp: () => resumeFor(WAKE_DURATION_MS),
    acquireWakeLock() {
      const wakeLock = Symbol('wakeLock');
      wakeLocks.add(wakeLock);
      restartSuspensionDelay();
      return () => {
        wakeLocks.delete(wakeLock);
        restartSuspensionDelay();
      };
    },
  };
}
