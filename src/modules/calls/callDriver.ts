import { SECOND_MS } from '../../../common/clock';
import { AppError, isRetryableError } from '../../../common/errors';
import type { Unsubscribe } from '../../../common/subscription';
import {
  CALL_PING_INTERVAL_MS,
  callRequests,
  MAX_UNANSWERED_CALL_PINGS,
} from '../../../common/wire/calls';
import type { CallStatus } from '../../../common/wire/calls';
import type { ClientContext } from '../../app/clientContext';
import { requireConnection, requireMicrophone } from './callPlan';
import type { CallPlan } from './callPlan';
import { createNegotiator } from './negotiator';
import type { CallUpdate } from './stateMachine';
import type { CallPhase, LiveCall } from './types';

/** How long a call survives without audio, or without the server. */
const CONNECTION_TIMEOUT_MS = MAX_UNANSWERED_CALL_PINGS * CALL_PING_INTERVAL_MS;
const ICE_RESTART_INTERVAL_MS = 8 * SECOND_MS;

/** Does the network and media work that one call's state asks for. */
export interface CallDriver {
  applyState(call: LiveCall): void;
  receiveStatus(status: CallStatus): void;
  receiveSignal(sequence: number, signal: string): void;
  answerPing(): void;
  /** For a new socket connection. */
  resumeCall(): void;
  sendDigits(digits: string): void;
}

export function createCallDriver(
  context: ClientContext,
  plan: CallPlan,
  dispatch: (update: CallUpdate) => void,
): CallDriver {
  const { device, socket, tasks } = context;
  const { callId } = plan;
  const timers = new Map<'phase' | 'restart' | 'server', Unsubscribe>();
  let phase: CallPhase | null = null;
  let lastSequence = 0;
  let isMediaConnected = false;

  const negotiator = createNegotiator(context, plan, {
    onStatus: receiveStatus,
    onConnectionChange(isConnected) {
      isMediaConnected = isConnected;
      dispatch({ type: 'mediaChanged', isConnected });
    },
  });

  function startTimer(
    name: 'phase' | 'restart' | 'server',
    delayMs: number,
    onTimeout: () => void,
  ): void {
    timers.get(name)?.();
    if (phase !== 'ended') {
      timers.set(
        name,
        tasks.runAfter(delayMs, async () => onTimeout()),
      );
    }
  }

  const expireCall = (): void => dispatch({ type: 'expired' });

  function failCall(error: unknown): void {
    // WebRTC's own errors quote the SDP, so they are not reported.
    const failure =
      error instanceof AppError ? error.code : 'CALL_MEDIA_FAILED';
    dispatch(
      failure === 'CALL_NOT_FOUND'
        ? { type: 'expired' }
        : { type: 'failed', failure },
    );
  }

  /** A step that is repeated after a reconnect, so a retryable error does not end the call. */
  function runResumableStep(step: () => Promise<void>): void {
    tasks.run(() =>
      step().catch((error: unknown) => {
        if (!(error instanceof AppError && isRetryableError(error.code))) {
          failCall(error);
        }
      }),
    );
  }

  function receiveStatus(status: CallStatus): void {
    startTimer('server', CONNECTION_TIMEOUT_MS, expireCall);
    dispatch({ type: 'statusReceived', status });
    // An outside call's media connects while it still rings.
    if (phase === 'connecting' && isMediaConnected) {
      dispatch({ type: 'mediaChanged', isConnected: true });
    }
  }

  async function syncCall(): Promise<void> {
    receiveStatus(
      await socket.request(callRequests.sync, { callId, lastSequence }),
    );
  }

  function restartIce(): void {
    startTimer('restart', ICE_RESTART_INTERVAL_MS, restartIce);
    runResumableStep(negotiator.restartIce);
  }

  async function answerCall(): Promise<void> {
    startTimer('server', CONNECTION_TIMEOUT_MS, expireCall);
    await requireMicrophone(device.permissions);
    await requireConnection(socket);
    await negotiator.start();
  }

  function enterPhase(call: LiveCall): void {
    timers.get('phase')?.();
    timers.get('restart')?.();
    if (call.phase === 'dialling') {
      tasks.run(() => negotiator.start().catch(failCall));
    } else if (call.phase === 'ringing' && plan.remainingRingMs !== undefined) {
      startTimer('phase', plan.remainingRingMs, expireCall);
    } else if (call.phase === 'connecting') {
      startTimer('phase', CONNECTION_TIMEOUT_MS, () =>
        dispatch({ type: 'failed', failure: 'CALL_MEDIA_FAILED' }),
      );
      // The network may have changed while the call rang.
      startTimer('restart', ICE_RESTART_INTERVAL_MS, restartIce);
      if (call.direction === 'in') {
        tasks.run(() => answerCall().catch(failCall));
      }
    } else if (call.phase === 'reconnecting') {
      startTimer('phase', CONNECTION_TIMEOUT_MS, expireCall);
      restartIce();
    } else if (call.phase === 'ended') {
      timers.get('server')?.();
      negotiator.close();
    }
  }

  return {
    applyState(call) {
      negotiator.setMuted(call.isMuted || call.isOnHold);
      if (call.phase !== phase) {
        phase = call.phase;
        enterPhase(call);
      }
    },
    receiveStatus,
    receiveSignal(sequence, signal) {
      if (sequence > lastSequence) {
        lastSequence = sequence;
        runResumableStep(() => negotiator.receiveSignal(signal));
      }
    },
    answerPing: () => runResumableStep(syncCall),
    resumeCall: () =>
      runResumableStep(async () => {
        await syncCall();
        if (phase === 'reconnecting') {
          restartIce();
        }
      }),
    sendDigits(digits) {
      if (plan.parties.type === 'outside' && phase === 'active') {
        runResumableStep(async () =>
          receiveStatus(
            await socket.request(callRequests.sendDigits, { callId, digits }),
          ),
        );
      }
    },
  };
}
