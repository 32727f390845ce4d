import { randomUUID } from 'node:crypto';
import { sql, type RawBuilder } from 'kysely';
import type { Logger } from 'pino';
import type { z } from 'zod';
import type { Unsubscribe } from '../../../../common/subscription';
import type { Config } from '../../config';
import type { Database } from '../database';
import type { Lifecycle } from '../lifecycle';
import { createFrameDecoder, encodeFrames } from './busFrames';
import { createHooks, type Hooks, type HookSubscriber } from './hooks';
import { createNotificationListener } from './notificationListener';

const BROADCAST_CHANNEL = 'selvary_bus';

export interface BusTopic {
  name: string;
  /** Any JSON value, of any size. */
  payload: z.ZodType;
}

type Payload<Topic extends BusTopic> = z.output<Topic['payload']>;

interface BusMessage {
  topicName: string;
  sourceProcessId: string;
  payload: unknown;
}

interface PublishOptions {
  /** The one recipient. By default every process receives the message, this one included. */
  processId?: string;
  /** Publishes when this transaction commits, and never if it rolls back. */
  transaction?: Database;
}

/** At-most-once messages between server processes. Nothing is written to a table. */
export interface Bus {
  readonly processId: string;
  publish<Topic extends BusTopic>(
    topic: Topic,
    payload: Payload<Topic>,
    options?: PublishOptions,
  ): Promise<void>;
  /** A scalar subquery that publishes when its statement commits, which saves a round trip. */
  buildPublication<Topic extends BusTopic>(
    topic: Topic,
    payload: Payload<Topic>,
    processId?: string,
  ): RawBuilder<unknown>;
  subscribe<Topic extends BusTopic>(
    topic: Topic,
    listener: (payload: Payload<Topic>, sourceProcessId: string) => unknown,
  ): Unsubscribe;
  /** Runs after a gap in which messages were missed: reread the state that they announce. */
  onResynchronise: HookSubscriber<void>;
  isListening(): boolean;
}

interface BusOptions {
  config: Config;
  lifecycle: Lifecycle;
  database: Database;
  logger: Logger;
}

const getChannel = (processId?: string): string =>
  processId ? `${BROADCAST_CHANNEL}_${processId}` : BROADCAST_CHANNEL;

export function createBus(options: BusOptions): Bus {
  const { config, database, lifecycle, logger } = options;
  const ownProcessId = randomUUID();
  const hooksByTopic = new Map<string, Hooks<BusMessage>>();
  const resynchronisationHooks = createHooks<void>(logger);

  const listener = createNotificationListener({
    databaseUrl: config.DATABASE_URL,
    logger,
    channels: [getChannel(), getChannel(ownProcessId)],
    onNotification: createFrameDecoder(value => {
      const message = value as BusMessage;
      hooksByTopic.get(message.topicName)?.run(message);
    }),
    onReconnect: () => resynchronisationHooks.run(),
  });
  lifecycle.onStart(listener.start);
  lifecycle.onStop(listener.close);

  const buildPublication: Bus['buildPublication'] = (
    topic,
    payload,
    processId,
  ) => {
    const frames = encodeFrames({
      topicName: topic.name,
      sourceProcessId: ownProcessId,
      payload,
    } satisfies BusMessage);
    return sql`(
      select count(pg_notify(${getChannel(processId)}, frame))
      from unnest(${frames}::text[]) as frame
    )`;
  };

  return {
    isListening: listener.isListening,
    processId: ownProcessId,
    buildPublication,
    onResynchronise: resynchronisationHooks.subscribe,
    async publish(topic, payload, { processId, transaction } = {}) {
      const publication = buildPublication(topic, payload, processId);
      await sql`select ${publication}`.execute(transaction ?? database);
    },
    subscribe(topic, onMessage) {
      const hooks = hooksByTopic.get(topic.name) ?? createHooks(logger);
      hooksByTopic.set(topic.name, hooks);
      return hooks.subscribe(({ payload, sourceProcessId }) =>
        onMessage(
          topic.payload.parse(payload) as Payload<typeof topic>,
          sourceProcessId,
        ),
      );
    },
  };
}
