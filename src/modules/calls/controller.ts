import { Mutex } from 'async-mutex';
import { AppError, getErrorCode } from '../../../common/errors';
import { callEvents, callRequests } from '../../../common/wire/calls';
import type { CallStatus, IncomingCall } from '../../../common/wire/calls';
import type { ClientContext } from '../../app/clientContext';
import type { SystemCallAction } from '../../services/device/calls';
import { PERSONAS_TOPIC } from '../personas/types';
import { createCallPlanner } from './callPlan';
import type { CallPlan } from './callPlan';
import { createCallStore } from './callStore';
import type { Dependencies } from './dependencies';
import { createSystemPresenter } from './systemPresenter';
import type { CallController } from './types';

function ignoreEndedCall(error: unknown): null {
  if (getErrorCode(error) !== 'CALL_NOT_FOUND') {
    throw error;
  }
  return null;
}

/** Returns a function that runs `task` for a call now, and at each connection until it succeeds. */
function createPendingCallTask(
  { socket, tasks }: ClientContext,
  task: (callId: string) => Promise<unknown>,
): (callId: string) => void {
  const pendingCallIds = new Set<string>();
  function runTask(callId: string): void {
    pendingCallIds.add(callId);
    tasks.run(async () => {
      await task(callId);
      pendingCallIds.delete(callId);
    });
  }
  socket.onConnected(async () => pendingCallIds.forEach(runTask));
  return runTask;
}

/** Routes the server's, the system's and the user's events to the current call. */
export function createCallController(
  context: ClientContext,
  dependencies: Dependencies,
): CallController {
  const { changes, database, device, socket, tasks } = context;
  const planner = createCallPlanner(context, dependencies);
  const endOnServer = createPendingCallTask(context, callId =>
    socket.request(callRequests.end, { callId }).catch(ignoreEndedCall),
  );
  const store = createCallStore(context, endOnServer);
  // A status must not overtake the `call.incoming` that is still being checked.
  const eventMutex = new Mutex();
  let lastRungRecordId: string | null = null;

  const beginCall = async (plan: CallPlan): Promise<boolean> =>
    store.beginCall(
      plan,
      await createSystemPresenter(context, dependencies, plan),
    );

  async function receiveIncomingCall(incoming: IncomingCall): Promise<void> {
    if (incoming.recordId === lastRungRecordId) {
      return;
    }
    const plan = await planner.planIncomingCall(incoming);
    if (plan && (await beginCall(plan))) {
      lastRungRecordId = incoming.recordId;
    } else if (!plan) {
      stopNativeRing(incoming.callId);
    }
  }

  function receiveStatus(status: CallStatus): void {
    const driver = store.findDriver(status.callId);
    if (driver) {
      driver.receiveStatus(status);
    } else if (store.getCall()?.id === status.callId) {
      store.updateCall({ type: 'statusReceived', status });
    }
  }

  /** A PushKit gateway has to ring before JavaScript has checked the call. */
  function stopNativeRing(callId: string): void {
    if (!store.findDriver(callId)) {
      device.systemCalls.reportEnded(callId, 'missed');
    }
  }

  const checkWakeUp = createPendingCallTask(context, async callId => {
    const status = await socket
      .request(callRequests.sync, { callId, lastSequence: 0 })
      .catch(ignoreEndedCall);
    if (status?.state !== 'ringing') {
      stopNativeRing(callId);
    }
  });

  const controller: CallController = {
    getCall: store.getCall,
    onCallChange: store.subscribe,
    async placeCall(personaId, input) {
      const plan = await planner.planOutgoingCall(personaId, input);
      if (!(await beginCall(plan))) {
        throw new AppError('CALL_IN_PROGRESS');
      }
    },
    answerCall: () => store.updateCall({ type: 'answered' }),
    endCall: () => store.updateCall({ type: 'hungUp' }),
    dismissCall: () => store.updateCall({ type: 'dismissed' }),
    setControls: controls =>
      store.updateCall({ type: 'controlsChanged', controls }),
    sendDigits: digits => store.findDriver()?.sendDigits(digits),
  };

  async function endCallOfDeletedLine(): Promise<void> {
    const call = store.getCall();
    if (call && !(await dependencies.lines.findLine(database, call.lineId))) {
      controller.endCall();
    }
  }

  function applySystemAction(action: SystemCallAction): void {
    switch (action.type) {
      case 'answer':
        return controller.answerCall();
      case 'end':
        return controller.endCall();
      case 'mute':
        return controller.setControls({ isMuted: action.isMuted });
      case 'hold':
        return controller.setControls({ isOnHold: action.isOnHold });
      case 'digits':
        return controller.sendDigits(action.digits);
    }
  }

  socket.subscribe(callEvents.incoming, incoming =>
    tasks.run(() =>
      eventMutex.runExclusive(() => receiveIncomingCall(incoming)),
    ),
  );
  socket.subscribe(callEvents.status, status =>
    tasks.run(() => eventMutex.runExclusive(() => receiveStatus(status))),
  );
  socket.subscribe(callEvents.signal, ({ callId, sequence, signal }) =>
    store.findDriver(callId)?.receiveSignal(sequence, signal),
  );
  socket.subscribe(callEvents.ping, ({ callId }) => {
    const driver = store.findDriver(callId);
    // With no driver, the app was restarted during the call.
    return driver ? driver.answerPing() : endOnServer(callId);
  });
  socket.onConnected(async () => store.findDriver()?.resumeCall());

  tasks.onStop(
    device.network.onChange(
      isOnline =>
        !isOnline &&
        store.updateCall({ type: 'mediaChanged', isConnected: false }),
    ),
  );
  tasks.onStop(
    device.systemCalls.onAction(
      action => store.findDriver(action.callId) && applySystemAction(action),
    ),
  );
  tasks.onStop(
    dependencies.notifications.onWake(
      wakeUp => wakeUp.kind === 'call' && checkWakeUp(wakeUp.callId),
    ),
  );
  tasks.onStop(
    changes.subscribe(
      topic => topic === PERSONAS_TOPIC && tasks.run(endCallOfDeletedLine),
    ),
  );
  tasks.onStop(controller.endCall);

  return controller;
}
