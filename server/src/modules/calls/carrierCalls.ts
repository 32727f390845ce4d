import { randomUUID } from 'node:crypto';
import type { CallEndReason } from '../../../../common/wire/calls';
import type { Database } from '../../services/database';
import type { Lifecycle } from '../../services/lifecycle';
import { parseUserNumber } from '../../services/sip/numbers';
import type { IncomingSipCall } from '../../services/sip/types';
import type { LinesModule } from '../lines';
import { findDestinationLine } from '../texts/numberLines';
import type { OpenCall } from './callOpener';
import type { Trunk } from './trunk';
import type { Voicemail } from './voicemail';

const VOICEMAIL_REASONS: CallEndReason[] = ['noAnswer', 'declined', 'busy'];

interface Dependencies {
  database: Database;
  lifecycle: Lifecycle;
  lines: LinesModule;
  openCall: OpenCall;
  trunk: Trunk;
  voicemail: Voicemail;
}

/** Rings the persona that the carrier is calling, and falls back to voicemail. */
export async function receiveCarrierCall(
  sipCall: IncomingSipCall,
  { database, lifecycle, lines, openCall, trunk, voicemail }: Dependencies,
): Promise<void> {
  if (lifecycle.isDraining()) {
    // 503 asks the carrier to try its next address.
    sipCall.reject(503);
    return;
  }
  const line = await findDestinationLine(database, lines, {
    address: sipCall.to,
    type: 'unknown',
  });
  if (!line) {
    sipCall.reject(404);
    return;
  }
  // Before screening, so that the time to ringback is the same for every caller.
  sipCall.ring();
  const call = await openCall({
    kind: 'inbound',
    callId: randomUUID(),
    caller: { e164: parseUserNumber(sipCall.from ?? '', line.country) },
    callee: line,
    createOutsideLeg: dispatch =>
      trunk.createLeg({
        side: 'caller',
        carrierMedia: sipCall.offeredMedia,
        dispatch,
        connect(localMedia, listener) {
          sipCall.setListener(listener);
          sipCall.answer(localMedia);
          return sipCall;
        },
      }),
    onEnded({ end }, calleeLeg) {
      if (end && VOICEMAIL_REASONS.includes(end.reason)) {
        voicemail.takeMessage(
          { ...sipCall, to: line.e164 },
          calleeLeg,
          end.reason,
        );
      } else {
        sipCall.hangUp();
      }
    },
  });

  const onEnded = (): void => call.dispatch({ type: 'hungUp', side: 'caller' });
  if (sipCall.isEnded()) {
    onEnded();
  } else if (!call.getState().end) {
    sipCall.setListener({ onEnded });
  }
}
