import { z } from 'zod';
import { requireDialledNumber } from '../../../../common/dialling';
import { AppError } from '../../../../common/errors';
import { callRequests } from '../../../../common/wire/calls';
import type { CallEndReason, CallStatus } from '../../../../common/wire/calls';
import { isAppCallingEnabled } from '../../config/calls';
import type { ServerContext } from '../../context';
import { validatePhoneOffer } from '../../services/media/phoneSdp';
import { getHomeCountry } from '../../services/sip/numbers';
import type { CreditModule } from '../credit';
import type { LinesModule, LiveLine } from '../lines';
import type { OpenCall } from './callOpener';
import { relaySignal } from './commands';
import type { LiveCall } from './liveCall';
import type { Trunk } from './trunk';

export const dialRequestSchema = callRequests.start.payload.extend({
  accountId: z.string(),
});

export type DialRequest = z.infer<typeof dialRequestSchema>;

type NumberLine = LiveLine & { e164: string };

const END_REASONS_BY_SIP_STATUS: Record<number, CallEndReason> = {
  403: 'carrierRefused',
  404: 'numberNotInService',
  410: 'numberNotInService',
  480: 'noAnswer',
  484: 'numberNotInService',
  486: 'busy',
  487: 'noAnswer',
  600: 'busy',
  603: 'declined',
  604: 'numberNotInService',
  607: 'declined',
  608: 'carrierRefused',
};

interface Dependencies {
  credit: CreditModule;
  lines: LinesModule;
  openCall: OpenCall;
  trunk: Trunk;
}

/** Starts a phone's call on this process. */
export function createDialler(
  { config, database, lifecycle }: ServerContext,
  { credit, lines, openCall, trunk }: Dependencies,
): (request: DialRequest) => Promise<CallStatus> {
  async function dialLine(
    { callId, signal }: DialRequest,
    caller: NumberLine,
    lineId: string,
  ): Promise<LiveCall> {
    if (!isAppCallingEnabled(config)) {
      throw new AppError('CALLING_NOT_CONFIGURED', 'TURN_URLS is not set');
    }
    const callee = await lines.findById(lineId);
    if (!callee?.e164) {
      throw new AppError('RECIPIENT_UNAVAILABLE');
    }
    if (callee.id === caller.id) {
      throw new AppError('OWN_NUMBER');
    }
    return openCall({ kind: 'app', callId, caller, callee, offer: signal });
  }

  async function requireVoiceNumber(e164: string): Promise<void> {
    const { hasVoice } = await database
      .selectFrom('numbers')
      .select('hasVoice')
      .where('e164', '=', e164)
      .executeTakeFirstOrThrow();
    if (!hasVoice) {
      throw new AppError('NUMBER_CANNOT_CALL');
    }
  }

  async function dialNumber(
    { accountId, callId, signal }: DialRequest,
    caller: NumberLine,
    number: string,
  ): Promise<LiveCall> {
    const e164 = requireDialledNumber(number, getHomeCountry(caller.e164));
    const userAgent = trunk.requireUserAgent();
    if (await lines.findByNumber(e164)) {
      throw new AppError(
        e164 === caller.e164 ? 'OWN_NUMBER' : 'CALLEE_IS_APP_USER',
      );
    }
    await requireVoiceNumber(caller.e164);
    const { minuteCents } = await credit.authoriseCall({ accountId, e164 });
    validatePhoneOffer(signal);
    const call = await openCall({
      kind: 'outbound',
      callId,
      caller,
      callee: { e164 },
      minuteCents,
      createOutsideLeg: dispatch =>
        trunk.createLeg({
          side: 'callee',
          carrierMedia: null,
          dispatch,
          connect: (localMedia, listener) =>
            userAgent.placeCall({
              ...listener,
              from: caller.e164,
              to: e164,
              localMedia,
              onAnswered: () => dispatch({ type: 'answered' }),
              onRejected: status =>
                dispatch({
                  type: 'failed',
                  reason:
                    END_REASONS_BY_SIP_STATUS[status] ?? 'carrierUnavailable',
                }),
            }),
        }),
    });
    relaySignal(call, call.phones[0], signal);
    return call;
  }

  return async request => {
    const { accountId, lineId, to } = request;
    const line = await lines.requireOwned(accountId, lineId);
    if (!line.e164) {
      throw new AppError('PERSONA_HAS_NO_NUMBER');
    }
    if (line.isSuspended) {
      throw new AppError('NUMBER_SUSPENDED');
    }
    if (lifecycle.isDraining()) {
      throw new AppError('SERVER_RESTARTING');
    }
    const caller = { ...line, e164: line.e164 };
    const call =
      to.type === 'app'
        ? await dialLine(request, caller, to.lineId)
        : await dialNumber(request, caller, to.number);
    const [phone] = call.phones;
    await phone.release;
    return phone.getStatus();
  };
}
