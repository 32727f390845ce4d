import { Mutex } from 'async-mutex';
import { AppError, isRetryableError } from '../../../../common/errors';
import { callEvents, RING_TIMEOUT_MS } from '../../../../common/wire/calls';
import type { CallEndReason, CallStatus } from '../../../../common/wire/calls';
import type { ServerContext } from '../../context';
import type { CreditModule } from '../credit';
import { createCallState, getDurationMs, reduceCall } from './callMachine';
import { buildCallStatus } from './callViews';
import type { FinishLeg } from './finishLeg';
import type { LegStore } from './legStore';
import { createPhoneChannel } from './phoneChannel';
import type { PhoneChannel } from './phoneChannel';
import type {
  CallEffect,
  CallEvent,
  CallKind,
  CallLeg,
  CallState,
  OutsideLeg,
  Side,
} from './types';

export type Dispatch = (event: CallEvent) => void;

export interface CallPlan {
  kind: CallKind;
  startedAt: number;
  /** The phones that take part. */
  legs: CallLeg[];
  /** A callee that is not rung, and only gets the record. */
  silentLeg?: CallLeg;
  /** The caller's offer on an app call. */
  offer?: string;
  createOutsideLeg?(dispatch: Dispatch): OutsideLeg;
  /** Runs as the call ends, before the outside leg closes. */
  onEnded?(state: CallState): void;
}

export interface CallPhone extends PhoneChannel {
  side: Side;
  leg: CallLeg;
  getStatus(): CallStatus;
  /** Set when the call ends. Resolves once the account is free for another call. */
  release?: Promise<void>;
}

/** A call that belongs to this process. It carries out the state machine's effects. */
export interface LiveCall {
  phones: CallPhone[];
  outsideLeg?: OutsideLeg;
  dispatch: Dispatch;
  getState(): CallState;
  /** Every stored leg, with the time used so far. */
  listLegs(): CallLeg[];
  ringCallee(): void;
}

export interface LiveCallDependencies {
  credit: CreditModule;
  finishLeg: FinishLeg;
  legStore: LegStore;
}

export function createLiveCall(
  context: ServerContext,
  { credit, finishLeg, legStore }: LiveCallDependencies,
  plan: CallPlan,
  onEnded: (cleanup: Promise<unknown>) => void,
): LiveCall {
  const { clock, logger } = context;
  const writeMutex = new Mutex();
  let state = createCallState(plan.kind, plan.startedAt);

  const logError = (error: unknown): void =>
    logger.warn({ err: error }, 'call effect failed');
  const addDuration = (leg: CallLeg): CallLeg => ({
    ...leg,
    durationMs: getDurationMs(state),
  });
  const listLegs = (): CallLeg[] =>
    plan.legs.concat(plan.silentLeg ?? []).map(addDuration);
  const phones = plan.legs.map((leg): CallPhone => ({
    ...createPhoneChannel(context, leg),
    side: leg.direction === 'out' ? 'caller' : 'callee',
    leg,
    getStatus: () => buildCallStatus(addDuration(leg), state),
  }));
  const findPhone = (side: Side): CallPhone | undefined =>
    phones.find(phone => phone.side === side);
  const notifyPhone = (phone: CallPhone): void =>
    phone.emit(callEvents.status, phone.getStatus());
  const outsideLeg = plan.createOutsideLeg?.(dispatch);

  function ringCallee(): void {
    const callee = findPhone('callee');
    if (!callee || state.end || state.answeredAt !== null) {
      return;
    }
    const { callId, recordId, callType, lineId, remote, startedAt } =
      callee.leg;
    callee.emit(callEvents.incoming, {
      callId,
      recordId,
      callType,
      lineId,
      remote,
      startedAt,
      remainingRingMs: startedAt + RING_TIMEOUT_MS - clock.now(),
      signal: plan.offer ?? null,
    });
  }

  /** Any failure but a refusal is left for the state machine to retry. */
  async function chargeMinutes(minuteCount: number): Promise<void> {
    const [{ accountId, recordId, minuteCents }] = plan.legs;
    try {
      const charge = await credit.extendCall({
        accountId,
        // Charges are idempotent by id, so it must not be one that the phone chose.
        callId: recordId,
        minuteCents: Number(minuteCents),
        minuteCount,
      });
      dispatch({ type: 'charged', ...charge });
    } catch (error) {
      if (!(error instanceof AppError) || isRetryableError(error.code)) {
        throw error;
      }
      dispatch({ type: 'chargeRefused' });
    }
  }

  function finishCall(reason: CallEndReason): void {
    const pendingWrites = writeMutex.waitForUnlock();
    // After a failure the lease expires, and the leg is finished as an orphan.
    const releaseLeg = (leg: CallLeg): Promise<void> =>
      pendingWrites
        .then(() => finishLeg(addDuration(leg), reason))
        .catch(logError);
    for (const phone of phones) {
      phone.release = releaseLeg(phone.leg).then(() => notifyPhone(phone));
    }
    plan.onEnded?.(state);
    onEnded(
      Promise.all([
        ...phones.map(phone => phone.release),
        plan.silentLeg && releaseLeg(plan.silentLeg),
        outsideLeg?.close().catch(logError),
      ]),
    );
  }

  function runEffect(effect: CallEffect): unknown {
    switch (effect.type) {
      case 'ring':
        return ringCallee();
      case 'notify':
        return phones.forEach(notifyPhone);
      case 'ping': {
        const phone = findPhone(effect.side);
        return phone?.emit(callEvents.ping, { callId: phone.leg.callId });
      }
      case 'saveAnswer':
        return writeMutex
          .runExclusive(() => legStore.renewLegs(listLegs()))
          .catch(logError);
      case 'charge':
        return writeMutex
          .runExclusive(() => chargeMinutes(effect.minuteCount))
          .catch(logError);
      case 'finish':
        return finishCall(effect.reason);
    }
  }

  function dispatch(event: CallEvent): void {
    const transition = reduceCall(state, event, clock.now());
    state = transition.state;
    transition.effects.forEach(runEffect);
  }

  return {
    phones,
    outsideLeg,
    dispatch,
    getState: () => state,
    listLegs,
    ringCallee,
  };
}
