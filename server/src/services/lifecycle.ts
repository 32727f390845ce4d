import type { Logger } from 'pino';

type Hook = () => Promise<void> | void;

export interface Lifecycle {
  /** Hooks run in order of registration, after migrations and before HTTP listens. */
  onStart(hook: Hook): void;
  /** Hooks run in reverse order with the database still open, also after a failed start. */
  onStop(hook: Hook): void;
  start(): Promise<void>;
  /** From then on the process is not ready and takes no new calls. */
  startDraining(): void;
  isDraining(): boolean;
  stop(): Promise<void>;
}

export function createLifecycle(logger: Logger): Lifecycle {
  const startHooks: Hook[] = [];
  const stopHooks: Hook[] = [];
  let isDraining = false;

  return {
    onStart: hook => startHooks.push(hook),
    onStop: hook => stopHooks.unshift(hook),
    async start(): Promise<void> {
      for (const hook of startHooks) {
        await hook();
      }
    },
    startDraining(): void {
      isDraining = true;
    },
    isDraining: () => isDraining,
    async stop(): Promise<void> {
      for (const hook of stopHooks) {
        try {
          await hook();
        } catch (error) {
          logger.error({ err: error }, 'stop hook failed');
        }
      }
    },
  };
}
