import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { HOUR_MS } from '../../../../common/clock';
import { AppError } from '../../../../common/errors';
import { callRequests, callStatusSchema } from '../../../../common/wire/calls';
import type { CallStatus } from '../../../../common/wire/calls';
import { emptySchema } from '../../../../common/wire/primitives';
import {
  isAppCallingEnabled,
  isOutsideCallingEnabled,
} from '../../config/calls';
import type { ServerContext } from '../../context';
import type { Connection } from '../../services/realtime/types';
import type { CallRegistry } from './callRegistry';
import { commandSchema, runCommand } from './commands';
import type { Command } from './commands';
import { dialRequestSchema } from './dialler';
import type { DialRequest } from './dialler';
import { buildIceServers } from './iceServers';
import type { LegStore } from './legStore';
import { defineProcedure } from './procedures';

const CALL_LIMIT = { name: 'calls', maxCount: 120, windowMs: HOUR_MS };
const ICE_SERVER_LIMIT = {
  name: 'iceServers',
  maxCount: 600,
  windowMs: HOUR_MS,
};
const COMMAND_NAMES = [
  'answer',
  'end',
  'signal',
  'sync',
  'sendDigits',
] as const;

const PROCEDURES = {
  findCarrier: {
    name: 'calls.findCarrier',
    payload: emptySchema,
    response: z.string(),
  },
  dial: {
    name: 'calls.dial',
    payload: dialRequestSchema,
    response: callStatusSchema,
  },
  command: {
    name: 'calls.command',
    payload: z.object({ accountId: z.string(), command: commandSchema }),
    response: callStatusSchema,
  },
  ring: { name: 'calls.ring', payload: z.string(), response: z.void() },
};

interface Dependencies {
  dial(request: DialRequest): Promise<CallStatus>;
  legStore: LegStore;
  registry: CallRegistry;
}

/** Takes phones' requests on any process to the one that holds the call. */
export function registerSignalling(
  context: ServerContext,
  { dial, legStore, registry }: Dependencies,
): void {
  const { bus, clock, config, lifecycle, rateLimits, realtime } = context;
  const mutexes = new WeakMap<Connection, Mutex>();

  const findCarrierProcess = defineProcedure(
    context,
    PROCEDURES.findCarrier,
    async () => bus.processId,
    () => config.ROLES.includes('carrier') && !lifecycle.isDraining(),
  );
  const dialOnProcess = defineProcedure(context, PROCEDURES.dial, dial);
  const runOnProcess = defineProcedure(
    context,
    PROCEDURES.command,
    ({ accountId, command }) =>
      runCommand(registry.findCall(accountId), accountId, command),
  );
  const ringFromProcess = defineProcedure(
    context,
    PROCEDURES.ring,
    async accountId => registry.findCall(accountId)?.ringCallee(),
  );

  /** Keeps a cancel from overtaking the start of its call. */
  function runInOrder(
    connection: Connection,
    task: () => Promise<CallStatus>,
  ): Promise<CallStatus> {
    const mutex = mutexes.get(connection) ?? new Mutex();
    mutexes.set(connection, mutex);
    return mutex.runExclusive(task);
  }

  const findOwnerProcess = async (
    accountId: string,
  ): Promise<string | undefined> =>
    registry.findCall(accountId)
      ? bus.processId
      : legStore.findProcessId(accountId);

  async function startCall(request: DialRequest): Promise<CallStatus> {
    await rateLimits.consume(CALL_LIMIT, request.accountId);
    const needsCarrier =
      request.to.type === 'outside' && isOutsideCallingEnabled(config);
    const processId = needsCarrier
      ? await findCarrierProcess({}).catch(() => {
          throw new AppError('VOICE_CARRIER_UNAVAILABLE');
        })
      : bus.processId;
    return dialOnProcess(request, processId);
  }

  async function routeCommand(
    accountId: string,
    command: Command,
  ): Promise<CallStatus> {
    const processId = await findOwnerProcess(accountId);
    if (!processId) {
      throw new AppError('CALL_NOT_FOUND');
    }
    return runOnProcess({ accountId, command }, processId);
  }

  realtime.handleRequest(
    callRequests.getIceServers,
    async (_, { accountId }) => {
      await rateLimits.consume(ICE_SERVER_LIMIT, accountId);
      return buildIceServers(config, clock.now());
    },
  );
  realtime.handleRequest(callRequests.start, (payload, connection) =>
    runInOrder(connection, () =>
      startCall({ ...payload, accountId: connection.accountId }),
    ),
  );
  for (const name of COMMAND_NAMES) {
    realtime.handleRequest(callRequests[name], (payload, connection) =>
      runInOrder(connection, () =>
        routeCommand(
          connection.accountId,
          commandSchema.parse({ ...payload, name }),
        ),
      ),
    );
  }
  if (isAppCallingEnabled(config) || isOutsideCallingEnabled(config)) {
    realtime.onConnect(async ({ accountId }) => {
      const processId = await findOwnerProcess(accountId);
      if (processId) {
        await ringFromProcess(accountId, processId);
      }
    });
  }
}
