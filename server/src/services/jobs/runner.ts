import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { run } from 'graphile-worker';
import type { RunnerOptions } from 'graphile-worker';
import { SECOND_MS } from '../../../../common/clock';
import { createWorkerLogger } from '../logger';
import { startHeartbeat } from './heartbeat';
import type { HeartbeatDependencies } from './heartbeat';

const RESTART_DELAY_MS = SECOND_MS;

/**
 * Runs graphile-worker, replacing the runner after a database error, from which
 * it does not always recover. Returns a function that drains and stops it.
 */
export function superviseRunner(
  dependencies: HeartbeatDependencies,
  options: RunnerOptions,
): () => Promise<void> {
  const { logger } = dependencies;
  const shutdown = new AbortController();
  const shutdownRequest = once(shutdown.signal, 'abort');

  async function runUntilStopped(): Promise<void> {
    const events = new EventEmitter();
    const poolCreation = once(events, 'pool:create');
    // After a fatal error, graphile-worker 0.17's shutdown promises may never settle.
    const fatalError = once(events, 'pool:fatalError');
    // A failed claim may have locked a job, and a runner caches a failed task look-up.
    const claimError = once(events, 'worker:getJob:error');
    let isRunning = true;
    events.once('stop', () => {
      isRunning = false;
    });
    const runner = await run({
      ...options,
      events,
      noHandleSignals: true,
      logger: createWorkerLogger(logger),
      // Without batching, a failure to record a result is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    const [{ workerPool }] = await poolCreation;
    const stopHeartbeat = await startHeartbeat(dependencies, workerPool.id);
    try {
      await Promise.race([
        runner.promise,
        shutdownRequest,
        fatalError,
        claimError,
      ]);
      const runnerExit = isRunning ? runner.stop() : runner.promise;
      await Promise.race([runnerExit, fatalError]);
    } finally {
      stopHeartbeat();
    }
  }

  async function runUntilShutdown(): Promise<void> {
    while (!shutdown.signal.aborted) {
      try {
        await runUntilStopped();
      } catch (error) {
        logger.warn({ err: error }, 'job runner failed');
      }
      if (!shutdown.signal.aborted) {
        await sleep(RESTART_DELAY_MS);
      }
    }
  }

  const completion = runUntilShutdown();
  return () => {
    shutdown.abort();
    return completion;
  };
}
