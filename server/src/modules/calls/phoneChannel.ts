import type { z } from 'zod';
import { AppError } from '../../../../common/errors';
import { callEvents } from '../../../../common/wire/calls';
import type { SocketEvent } from '../../../../common/wire/socket';
import type { ServerContext } from '../../context';
import type { CallLeg } from './types';

const MAX_UNCONFIRMED_SIGNALS = 32;

/** Events to one phone on a call. Signals are kept until the phone confirms them. */
export interface PhoneChannel {
  emit<Event extends SocketEvent>(
    event: Event,
    payload: z.output<Event['payload']>,
  ): void;
  /** Throws RATE_LIMITED past MAX_UNCONFIRMED_SIGNALS. */
  sendSignal(signal: string): void;
  resendSignals(lastSequence: number): void;
}

export function createPhoneChannel(
  { logger, realtime }: ServerContext,
  { accountId, callId }: CallLeg,
): PhoneChannel {
  let unconfirmed: z.output<typeof callEvents.signal.payload>[] = [];
  let sequence = 0;

  const emit: PhoneChannel['emit'] = (event, payload) => {
    realtime
      .emitToAccount(accountId, event, payload)
      .catch(error => logger.warn({ err: error }, 'call event was not sent'));
  };

  return {
    emit,
    sendSignal(signal) {
      if (unconfirmed.length >= MAX_UNCONFIRMED_SIGNALS) {
        throw new AppError('RATE_LIMITED', 'too many signals are unconfirmed');
      }
      sequence += 1;
      const payload = { callId, sequence, signal };
      unconfirmed.push(payload);
      emit(callEvents.signal, payload);
    },
    resendSignals(lastSequence) {
      unconfirmed = unconfirmed.filter(
        payload => payload.sequence > lastSequence,
      );
      unconfirmed.forEach(payload => emit(callEvents.signal, payload));
    },
  };
}
