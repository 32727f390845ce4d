import type { ServerContext } from '../../context';
import type { CreditModule } from '../credit';
import type { LinesModule } from '../lines';
import type { PushModule } from '../push';
import type { RelayModule } from '../relay';
import type { ScreeningModule } from '../screening';
import { createCallOpener } from './callOpener';
import { createCallRegistry } from './callRegistry';
import { receiveCarrierCall } from './carrierCalls';
import { createDialler } from './dialler';
import { createLegFinisher } from './finishLeg';
import { createLegStore } from './legStore';
import { registerSignalling } from './signalling';
import { createTrunk } from './trunk';
import type { Trunk } from './trunk';
import { createVoicemail } from './voicemail';

export interface CallsModule {
  /** The calls that belong to this process. */
  getCallCount(): number;
}

interface Dependencies {
  credit: CreditModule;
  lines: LinesModule;
  push: PushModule;
  relay: RelayModule;
  screening: ScreeningModule;
}

export function createCallsModule(
  context: ServerContext,
  { credit, lines, push, relay, screening }: Dependencies,
): CallsModule {
  const legStore = createLegStore(context);
  const finishLeg = createLegFinisher(context, { credit, legStore, relay });
  // These three stop in reverse order, so calls and recordings end while the trunk is up.
  const trunk: Trunk = createTrunk(context, sipCall =>
    receiveCarrierCall(sipCall, {
      database: context.database,
      lifecycle: context.lifecycle,
      lines,
      openCall,
      trunk,
      voicemail,
    }),
  );
  const voicemail = createVoicemail(context, { lines, relay });
  const registry = createCallRegistry(context, {
    credit,
    finishLeg,
    legStore,
    lines,
  });
  const openCall = createCallOpener(context, {
    legStore,
    push,
    registry,
    screening,
  });
  const dial = createDialler(context, { credit, lines, openCall, trunk });
  registerSignalling(context, { dial, legStore, registry });
  return { getCallCount: registry.getCallCount };
}
