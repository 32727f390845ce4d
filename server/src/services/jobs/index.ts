import { parseCronItems } from 'graphile-worker';
import type { TaskList } from 'graphile-worker';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { z } from 'zod';
import type { Config } from '../../config';
import type { Role } from '../../config/core';
import type { Database } from '../database';
import { superviseRunner } from './runner';

export const EVERY_MINUTE = '* * * * *';
export const EVERY_HOUR = '0 * * * *';

/** Attempt n is retried after e^min(n, 10) seconds, so 14 attempts span more than a day. */
const DEFAULT_MAX_ATTEMPTS = 14;

export interface TaskDefinition<Payload> {
  name: string;
  /** Payloads are stored as plain JSON, so they hold ids only. */
  payload: z.ZodType<Payload>;
  maxAttempts?: number;
  /** The process role that runs the task; `jobs` by default. */
  role?: Role;
  /** Runs at least once. Throwing schedules a retry. */
  run(payload: Payload, attempt: { isLastAttempt: boolean }): Promise<unknown>;
}

export interface EnqueueOptions {
  /** The job then exists only if this transaction commits. */
  transaction?: Database;
  delayMs?: number;
  /** Replaces a waiting job with the same key. */
  jobKey?: string;
}

export interface Task<Payload> {
  enqueue(payload: Payload, options?: EnqueueOptions): Promise<void>;
}

export interface Jobs {
  defineTask<Payload>(definition: TaskDefinition<Payload>): Task<Payload>;
  /** Runs on one process at each match of `cronPattern`. `handler` reads the injected clock to find due work. */
  schedule(
    name: string,
    cronPattern: string,
    handler: () => Promise<unknown>,
  ): void;
  /** Runs a scheduled task in this process and waits for it. */
  runNow(name: string): Promise<void>;
  start(): void;
  stop(): Promise<void>;
}

interface Dependencies {
  config: Config;
  logger: Logger;
  database: Database;
  pool: Pool;
}

interface Schedule {
  cronPattern: string;
  handler: () => Promise<unknown>;
}

export function createJobs(dependencies: Dependencies): Jobs {
  const { config, logger, database, pool } = dependencies;
  const taskList: TaskList = {};
  const schedules = new Map<string, Schedule>();
  let stopRunner: (() => Promise<void>) | undefined;

  function defineTask<Payload>(
    definition: TaskDefinition<Payload>,
  ): Task<Payload> {
    const { name, maxAttempts = DEFAULT_MAX_ATTEMPTS } = definition;
    if (config.ROLES.includes(definition.role ?? 'jobs')) {
      taskList[name] = async (payload, { job }): Promise<void> => {
        try {
          await definition.run(definition.payload.parse(payload), {
            isLastAttempt: job.attempts >= job.max_attempts,
          });
        } catch (error) {
          logger.warn({ err: error, task: name }, 'job failed');
          // The queue stores the thrown message, and the original may hold personal data.
          throw new Error(`task ${name} failed`);
        }
      };
    }
    return {
      async enqueue(
        payload: Payload,
        options: EnqueueOptions = {},
      ): Promise<void> {
        await sql`select graphile_worker.add_job(
          ${name},
          ${JSON.stringify(payload)}::json,
          run_at => now() + ${options.delayMs ?? 0} * interval '1 millisecond',
          max_attempts => ${maxAttempts},
          job_key => ${options.jobKey ?? null}
        )`.execute(options.transaction ?? database);
      },
    };
  }

  function schedule(
    name: string,
    cronPattern: string,
    handler: Schedule['handler'],
  ): void {
    schedules.set(name, { cronPattern, handler });
    defineTask({ name, payload: z.unknown(), run: () => handler() });
  }

  async function runNow(name: string): Promise<void> {
    const scheduled = schedules.get(name);
    if (!scheduled) {
      throw new Error(`no scheduled task is named ${name}`);
    }
    await scheduled.handler();
  }

  function start(): void {
    if (Object.keys(taskList).length === 0) {
      return;
    }
    const cronItems = [...schedules]
      .filter(([name]) => name in taskList)
      .map(([name, { cronPattern }]) => ({
        task: name,
        match: cronPattern,
        options: { jobKey: name },
      }));
    stopRunner = superviseRunner(dependencies, {
      pgPool: pool,
      taskList,
      parsedCronItems: parseCronItems(cronItems),
      concurrency: Math.floor(config.DATABASE_POOL_SIZE / 2),
    });
  }

  async function stop(): Promise<void> {
    await stopRunner?.();
  }

  return { defineTask, schedule, runNow, start, stop };
}
