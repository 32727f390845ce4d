import { randomUUID } from 'node:crypto';
import { listCallerParties } from '../../../../common/screening';
import type { ServerContext } from '../../context';
import type { LiveLine } from '../lines';
import type { PushModule } from '../push';
import type { ScreeningModule } from '../screening';
import type { CallRegistry } from './callRegistry';
import type { LegStore } from './legStore';
import type { CallPlan, LiveCall } from './liveCall';
import type { CallLeg, CallState } from './types';

/** A persona's line, or an outside number, which is null when withheld. */
type Party = LiveLine | { id?: undefined; e164: string | null };

interface CallOrder extends Pick<
  CallPlan,
  'kind' | 'offer' | 'createOutsideLeg'
> {
  callId: string;
  caller: Party;
  callee: Party;
  minuteCents?: number;
  /** `calleeLeg` is undefined when the caller is blocked. */
  onEnded?(state: CallState, calleeLeg: CallLeg | undefined): void;
}

/** Screens the caller, claims the accounts and starts ringing. */
export type OpenCall = (order: CallOrder) => Promise<LiveCall>;

interface Dependencies {
  legStore: LegStore;
  push: PushModule;
  registry: CallRegistry;
  screening: ScreeningModule;
}

function buildLeg(
  order: CallOrder,
  line: LiveLine,
  fields: Pick<CallLeg, 'direction' | 'startedAt' | 'verdict'>,
): CallLeg {
  const remote = fields.direction === 'out' ? order.callee : order.caller;
  return {
    ...fields,
    accountId: line.accountId,
    lineId: line.id,
    callId: order.callId,
    recordId: randomUUID(),
    callType: order.kind === 'app' ? 'app' : 'outside',
    remote: { e164: remote.e164, lineId: remote.id ?? null },
    minuteCents: order.minuteCents ?? null,
    durationMs: null,
  };
}

export function createCallOpener(
  { clock }: ServerContext,
  { legStore, push, registry, screening }: Dependencies,
): OpenCall {
  async function buildCalleeLeg(
    order: CallOrder,
    startedAt: number,
  ): Promise<CallLeg | undefined> {
    if (order.callee.id === undefined) {
      return undefined;
    }
    const screenedVerdict = await screening.screenParty({
      personaId: order.callee.personaId,
      parties: listCallerParties({
        e164: order.caller.e164,
        lineId: order.caller.id,
      }),
    });
    // A suspended number cannot answer, but keeps its missed calls and voicemail.
    const verdict =
      order.callee.isSuspended && screenedVerdict === 'allow'
        ? 'silent'
        : screenedVerdict;
    return verdict === 'blocked'
      ? undefined
      : buildLeg(order, order.callee, { direction: 'in', startedAt, verdict });
  }

  return async order => {
    const startedAt = clock.now();
    const caller =
      order.caller.id === undefined
        ? undefined
        : buildLeg(order, order.caller, {
            direction: 'out',
            startedAt,
            verdict: 'allow',
          });
    const callee = await buildCalleeLeg(order, startedAt);
    const availability = await legStore.claimLegs({ caller, callee });
    const rungLeg = availability === 'ringing' ? callee : undefined;
    const call = registry.addCall({
      ...order,
      startedAt,
      legs: [caller, rungLeg].filter(leg => leg !== undefined),
      silentLeg: rungLeg ? undefined : callee,
      onEnded: state => order.onEnded?.(state, callee),
    });
    if (rungLeg) {
      // Deferred, so that the caller's acknowledgement takes no longer than a screened call's.
      setImmediate(() => {
        call.ringCallee();
        push.wakeAccount(rungLeg.accountId, {
          kind: 'call',
          callId: order.callId,
        });
      });
    } else if (availability === 'busy') {
      call.dispatch({ type: 'failed', reason: 'busy' });
    }
    return call;
  };
}
