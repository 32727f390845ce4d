import { z } from 'zod';
import { AppError } from '../../../../common/errors';
import { callRequests } from '../../../../common/wire/calls';
import type { CallStatus } from '../../../../common/wire/calls';
import { validatePhoneOffer } from '../../services/media/phoneSdp';
import type { CallPhone, LiveCall } from './liveCall';

/** A phone's request about its current call. */
export const commandSchema = z.discriminatedUnion('name', [
  callRequests.answer.payload.extend({ name: z.literal('answer') }),
  callRequests.end.payload.extend({ name: z.literal('end') }),
  callRequests.signal.payload.extend({ name: z.literal('signal') }),
  callRequests.sync.payload.extend({ name: z.literal('sync') }),
  callRequests.sendDigits.payload.extend({ name: z.literal('sendDigits') }),
]);

export type Command = z.infer<typeof commandSchema>;

/** Passes `signal` to the other phone, or has the media bridge answer it. */
export function relaySignal(
  call: LiveCall,
  sender: CallPhone,
  signal: string,
): void {
  call.phones.find(phone => phone !== sender)?.sendSignal(signal);
  call.outsideLeg
    ?.answerOffer(signal)
    .then(answer => answer && sender.sendSignal(answer))
    .catch(() => call.dispatch({ type: 'failed', reason: 'serverFailure' }));
}

async function applyCommand(
  call: LiveCall,
  phone: CallPhone,
  command: Command,
): Promise<void> {
  const isRinging = call.getState().answeredAt === null;
  if ('signal' in command && call.outsideLeg) {
    validatePhoneOffer(command.signal);
  }
  switch (command.name) {
    case 'answer':
      if (phone.side === 'caller') {
        throw new AppError('INVALID_REQUEST', 'only the callee can answer');
      }
      if (isRinging) {
        relaySignal(call, phone, command.signal);
        call.dispatch({ type: 'answered' });
      }
      return;
    case 'end':
      call.dispatch({ type: 'hungUp', side: phone.side });
      return phone.release;
    case 'signal':
      // A caller who could fill the callee's signal queue would learn that it is being rung.
      if (isRinging && call.getState().kind !== 'outbound') {
        throw new AppError('INVALID_REQUEST', 'the call is not answered');
      }
      return relaySignal(call, phone, command.signal);
    case 'sync':
      return phone.resendSignals(command.lastSequence);
    case 'sendDigits':
      return call.outsideLeg?.sendDigits(command.digits);
  }
}

export async function runCommand(
  call: LiveCall | undefined,
  accountId: string,
  command: Command,
): Promise<CallStatus> {
  const phone = call?.phones.find(({ leg }) => leg.accountId === accountId);
  if (!call || phone?.leg.callId !== command.callId) {
    throw new AppError('CALL_NOT_FOUND');
  }
  call.dispatch({ type: 'seen', side: phone.side });
  await applyCommand(call, phone, command);
  return phone.getStatus();
}
