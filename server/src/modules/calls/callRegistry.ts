import { SECOND_MS } from '../../../../common/clock';
import { callEvents } from '../../../../common/wire/calls';
import {
  isAppCallingEnabled,
  isOutsideCallingEnabled,
} from '../../config/calls';
import type { ServerContext } from '../../context';
import type { LinesModule } from '../lines';
import { buildOrphanStatus } from './callViews';
import { createLiveCall } from './liveCall';
import type { CallPlan, LiveCall, LiveCallDependencies } from './liveCall';

const TICK_INTERVAL_MS = 100;
const MAINTENANCE_INTERVAL_MS = 5 * SECOND_MS;

/** This process's calls. It also ends the calls of processes that died. */
export interface CallRegistry {
  addCall(plan: CallPlan): LiveCall;
  findCall(accountId: string): LiveCall | undefined;
  getCallCount(): number;
}

export function createCallRegistry(
  context: ServerContext,
  dependencies: LiveCallDependencies & { lines: LinesModule },
): CallRegistry {
  const { clock, config, lifecycle, logger, realtime } = context;
  const { finishLeg, legStore, lines } = dependencies;
  const calls = new Set<LiveCall>();
  const callsByAccount = new Map<string, LiveCall>();
  const cleanups = new Set<Promise<unknown>>();
  let timer: NodeJS.Timeout | undefined;
  let maintenance: Promise<void> | undefined;
  let maintainedAt = clock.now();

  function addCall(plan: CallPlan): LiveCall {
    const call = createLiveCall(context, dependencies, plan, cleanup => {
      calls.delete(call);
      plan.legs.forEach(leg => callsByAccount.delete(leg.accountId));
      cleanups.add(cleanup);
      cleanup.finally(() => cleanups.delete(cleanup));
    });
    calls.add(call);
    for (const { accountId } of plan.legs) {
      // An earlier call is still here only if another process finished it as an orphan.
      callsByAccount
        .get(accountId)
        ?.dispatch({ type: 'failed', reason: 'serverFailure' });
      callsByAccount.set(accountId, call);
    }
    return call;
  }

  /** Also ends a call whose lease was lost, or whose persona or number is gone or suspended. */
  async function renewLeases(): Promise<void> {
    const renewedCalls = [...calls];
    const legs = renewedCalls.flatMap(call => call.listLegs());
    const heldIds = new Set(await legStore.renewLegs(legs));
    const liveLines = await lines.listByIds(legs.map(leg => leg.lineId));
    const usableLineIds = new Set(
      liveLines.filter(line => !line.isSuspended).map(line => line.id),
    );
    for (const call of renewedCalls) {
      const stoppedPhone = call.phones.find(
        ({ leg }) => !usableLineIds.has(leg.lineId),
      );
      if (stoppedPhone) {
        call.dispatch({ type: 'hungUp', side: stoppedPhone.side });
      } else if (!call.listLegs().every(leg => heldIds.has(leg.recordId))) {
        call.dispatch({ type: 'failed', reason: 'serverFailure' });
      }
    }
  }

  async function runMaintenance(): Promise<void> {
    if (calls.size > 0) {
      await renewLeases();
    }
    for (const leg of await legStore.listExpiredLegs()) {
      await finishLeg(leg, 'serverFailure');
      await realtime.emitToAccount(
        leg.accountId,
        callEvents.status,
        buildOrphanStatus(leg),
      );
    }
  }

  function runTick(): void {
    calls.forEach(call => call.dispatch({ type: 'tick' }));
    if (!maintenance && clock.now() >= maintainedAt + MAINTENANCE_INTERVAL_MS) {
      maintainedAt = clock.now();
      maintenance = runMaintenance()
        .catch(error => logger.warn({ err: error }, 'call maintenance failed'))
        .finally(() => (maintenance = undefined));
    }
  }

  lifecycle.onStart(() => {
    if (isAppCallingEnabled(config) || isOutsideCallingEnabled(config)) {
      timer = setInterval(runTick, TICK_INTERVAL_MS);
    }
  });
  lifecycle.onStop(async () => {
    clearInterval(timer);
    calls.forEach(call =>
      call.dispatch({ type: 'failed', reason: 'serverFailure' }),
    );
    await Promise.all([maintenance, ...cleanups]);
  });

  return {
    addCall,
    findCall: accountId => callsByAccount.get(accountId),
    getCallCount: () => calls.size,
  };
}
