import type { Logger } from 'pino';
import type { Unsubscribe } from '../../../../common/subscription';

type Hook<Argument> = (argument: Argument) => unknown;

export type HookSubscriber<Argument> = (hook: Hook<Argument>) => Unsubscribe;

export interface Hooks<Argument> {
  subscribe: HookSubscriber<Argument>;
  run(argument: Argument): void;
}

/** Unlike with an EventEmitter, a hook that throws or rejects is logged and the others still run. */
export function createHooks<Argument>(logger: Logger): Hooks<Argument> {
  const hooks = new Set<Hook<Argument>>();
  return {
    subscribe(hook) {
      hooks.add(hook);
      return () => hooks.delete(hook);
    },
    run(argument) {
      hooks.forEach(async hook => {
        try {
          await hook(argument);
        } catch (error) {
          logger.error({ err: error }, 'realtime hook failed');
        }
      });
    },
  };
}
