import { io } from 'socket.io-client';
import type { z } from 'zod';
import { encodeBase64 } from '../../../common/encoding';
import { AppError, getErrorCode, parseErrorBody } from '../../../common/errors';
import { buildChallengeSigningInput } from '../../../common/requestSigning';
import type { Unsubscribe } from '../../../common/subscription';
import {
  authenticateRequest,
  challengeEvent,
} from '../../../common/wire/socket';
import type {
  SocketAcknowledgement,
  SocketRequest,
} from '../../../common/wire/socket';
import { getBackoffDelayMs } from '../clock/backoff';
import type { ServerClock } from '../clock/serverClock';
import type { Device } from '../device';
import type { KeyPair } from '../device/sodium';
import type { BackgroundTasks } from '../events/backgroundTasks';
import { createEmitter } from '../events/createEmitter';
import { createRetryingTask } from '../events/retryingTask';
import type { ConnectionStatus, SocketClient } from './types';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 15_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface SocketClientOptions {
  serverUrl: string;
  clock: ServerClock;
  device: Pick<Device, 'appState' | 'network' | 'sodium'>;
  signingKeyPair: KeyPair;
  tasks: BackgroundTasks;
}

export function createSocketClient({
  serverUrl,
  clock,
  device,
  signingKeyPair,
  tasks,
}: SocketClientOptions): SocketClient {
  // socket.io does not reconnect after the server closes a connection, so all reconnection is done here.
  const socket = io(serverUrl, {
    transports: ['websocket'],
    autoConnect: false,
    reconnection: false,
    forceNew: true,
  });
  const statusChanges = createEmitter<ConnectionStatus>();
  let status: ConnectionStatus = 'offline';
  let failureCount = 0;
  let cancelReconnect: Unsubscribe | undefined;
  let authentication = Promise.resolve();
  let isClosed = false;

  function setStatus(newStatus: ConnectionStatus): void {
    if (status !== newStatus) {
      status = newStatus;
      statusChanges.emit(status);
    }
  }

  function connect(): void {
    cancelReconnect?.();
    if (isClosed || socket.connected || !device.network.isOnline()) {
      return;
    }
    if (status !== 'rejected') {
      setStatus('connecting');
    }
    socket.connect();
  }

  function disconnect(): void {
    cancelReconnect?.();
    setStatus('offline');
    socket.disconnect();
  }

  function scheduleReconnect(): void {
    if (status === 'offline') {
      return;
    }
    if (status === 'connected') {
      setStatus('connecting');
    }
    cancelReconnect?.();
    cancelReconnect = tasks.runAfter(
      getBackoffDelayMs(failureCount++, MAX_RECONNECT_DELAY_MS),
      async () => connect(),
    );
  }

  async function emitRequest<R extends SocketRequest>(
    request: R,
    payload: z.output<R['payload']>,
  ): Promise<z.output<R['response']>> {
    const acknowledgement: SocketAcknowledgement<unknown> = await socket
      .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck(request.name as string, payload)
      .catch(() => {
        throw new AppError(
          'NO_CONNECTION',
          `${request.name} was not acknowledged`,
        );
      });
    if ('error' in acknowledgement) {
      throw parseErrorBody(acknowledgement);
    }
    return request.response.parse(acknowledgement.ok) as z.output<
      R['response']
    >;
  }

  async function answerChallenge(payload: unknown): Promise<void> {
    const connectionId = socket.id;
    const { challenge, serverTime } = challengeEvent.payload.parse(payload);
    clock.synchronise(serverTime);
    const signature = device.sodium.crypto_sign_detached(
      buildChallengeSigningInput(challenge),
      signingKeyPair.privateKey,
    );
    try {
      await emitRequest(authenticateRequest, {
        publicKey: encodeBase64(signingKeyPair.publicKey),
        signature: encodeBase64(signature),
      });
    } catch (error) {
      if (getErrorCode(error) === 'UNKNOWN_DEVICE') {
        setStatus('rejected');
      }
      if (socket.id === connectionId) {
        socket.disconnect();
      }
      return;
    }
    if (socket.id === connectionId) {
      failureCount = 0;
      setStatus('connected');
    }
  }

  socket.on(challengeEvent.name, (payload: unknown) => {
    authentication = answerChallenge(payload);
    tasks.run(() => authentication);
  });
  socket.on('disconnect', scheduleReconnect);
  socket.on('connect_error', scheduleReconnect);
  tasks.onStop(
    device.network.onChange(isOnline => (isOnline ? connect() : disconnect())),
  );
  tasks.onStop(
    device.appState.onChange(isForeground => isForeground && connect()),
  );

  return {
    getStatus: () => status,
    onStatusChange: statusChanges.subscribe,
    onConnected(task) {
      const startTask = createRetryingTask({ device, tasks }, async () => {
        // Otherwise the next connection starts it.
        if (status === 'connected') {
          await task();
        }
      });
      statusChanges.subscribe(startTask);
    },
    async request(request, payload) {
      if (status !== 'connected') {
        throw new AppError('NO_CONNECTION');
      }
      return emitRequest(request, payload);
    },
    notify(request, payload) {
      if (status === 'connected') {
        socket.emit(request.name as string, payload);
      }
    },
    subscribe(event, listener) {
      const name: string = event.name;
      const handlePayload = (payload: unknown): void =>
        tasks.run(async () => {
          // The first events can arrive in the same tick as the authentication's acknowledgement.
          await authentication;
          listener(
            event.payload.parse(payload) as Parameters<typeof listener>[0],
          );
        });
      socket.on(name, handlePayload);
      return () => {
        socket.off(name, handlePayload);
      };
    },
    connect,
    close() {
      isClosed = true;
      disconnect();
    },
  };
}
