import { Mutex } from 'async-mutex';
import { MINUTE_MS } from '../../../common/clock';
import type { ClientContext } from '../../app/clientContext';
import { createEmitter } from '../../services/events/createEmitter';
import { requireUnlock } from '../recovery/requireUnlock';
import { lockSetting } from './settings';
import { startStopwatch } from './stopwatch';
import type { Stopwatch } from './stopwatch';
import { LOCK_TOPIC } from './types';
import type { LockModule, LockState } from './types';

/** The least timeout while a system prompt or picker covers the app, which Android reports as the background. */
const SYSTEM_PROMPT_TIMEOUT_MS = MINUTE_MS;

interface BackgroundPeriod {
  stopwatch: Stopwatch;
  isSystemPrompt: boolean;
}

export function createLockModule({
  changes,
  database,
  device,
  tasks,
}: ClientContext): LockModule {
  const { appState, biometrics, monotonicClock, systemPrompts } = device;
  const stateChanges = createEmitter();
  const promptMutex = new Mutex();
  let backgroundPeriod: BackgroundPeriod | null = null;
  // These settings stay if the stored ones can't be read, so that a failure locks.
  let state: LockState = {
    status: 'loading',
    settings: { isEnabled: true, timeoutMinutes: 0 },
    isPromptDue: false,
  };

  function updateState(fields: Partial<LockState>): void {
    state = { ...state, ...fields };
    stateChanges.emit();
  }

  function hasTimedOut({
    stopwatch,
    isSystemPrompt,
  }: BackgroundPeriod): boolean {
    const timeoutMs = Math.max(
      state.settings.timeoutMinutes * MINUTE_MS,
      isSystemPrompt ? SYSTEM_PROMPT_TIMEOUT_MS : 0,
    );
    return stopwatch.getElapsedMs() >= timeoutMs;
  }

  function enterBackground(isSystemPrompt: boolean): void {
    backgroundPeriod = { stopwatch: startStopwatch(device), isSystemPrompt };
    const needsCover = state.status === 'unlocked' && state.settings.isEnabled;
    updateState({
      status: needsCover ? 'covered' : state.status,
      isPromptDue: false,
    });
  }

  function enterForeground(): void {
    const period = backgroundPeriod;
    backgroundPeriod = null;
    if (state.status === 'covered') {
      const isLocked = !period || hasTimedOut(period);
      updateState({
        status: isLocked ? 'locked' : 'unlocked',
        isPromptDue: isLocked,
      });
    } else if (state.status === 'locked') {
      // The return from a cancelled prompt must not open another.
      updateState({ isPromptDue: !period?.isSystemPrompt });
    }
  }

  function setUnlocked(): void {
    updateState({ status: 'unlocked', isPromptDue: false });
    // Android reports the passcode's result before the app is back in the foreground.
    if (!appState.isForeground()) {
      enterBackground(true);
    }
  }

  tasks.run(async () => {
    try {
      updateState({ settings: await lockSetting.read(database) });
    } finally {
      const { isEnabled } = state.settings;
      updateState({
        status: isEnabled ? 'locked' : 'unlocked',
        isPromptDue: isEnabled && appState.isForeground(),
      });
    }
  });
  tasks.onStop(
    appState.onChange(isForeground =>
      isForeground
        ? enterForeground()
        : enterBackground(systemPrompts.isOpen()),
    ),
  );
  tasks.onStop(
    monotonicClock.onSystemClockChange(() => {
      if (state.status !== 'loading' && state.settings.isEnabled) {
        updateState({ status: 'locked' });
      }
    }),
  );

  return {
    getState: () => state,
    onChange: stateChanges.subscribe,
    unlockApp: reason =>
      promptMutex.runExclusive(async () => {
        if (state.status === 'locked') {
          updateState({ isPromptDue: false });
          await systemPrompts.track(requireUnlock(biometrics, reason));
          setUnlocked();
        }
      }),
    updateSettings: (changedSettings, reason) =>
      promptMutex.runExclusive(async () => {
        const settings = { ...state.settings, ...changedSettings };
        const needsAuthentication =
          settings.isEnabled !== state.settings.isEnabled ||
          settings.timeoutMinutes > state.settings.timeoutMinutes;
        if (needsAuthentication) {
          await systemPrompts.track(requireUnlock(biometrics, reason));
        }
        await lockSetting.write(database, settings);
        updateState({ settings });
        if (needsAuthentication) {
          setUnlocked();
        }
        changes.publish(LOCK_TOPIC);
      }),
  };
}
