import { randomBytes } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import smpp from 'smpp';
import type { Pdu, PduFields, Session } from 'smpp';
import { joinSms } from '../../../common/smsEncoding';
import type { SmsSegment } from '../../../common/smsEncoding';
import { createRequestSender } from '../../../server/src/services/smpp/connection';
import type { SendRequest } from '../../../server/src/services/smpp/connection';
import {
  buildAddressFields,
  buildSegmentFields,
  parseIncomingSms,
} from '../../../server/src/services/smpp/messages';
import type { IncomingSms } from '../../../server/src/services/smpp/messages';
import { LOOPBACK_HOST } from '../../rig/ports';
import { UNREACHABLE_NUMBER } from './types';
import type { SubmittedText } from './types';

const SYSTEM_ID = 'selvary';

export interface SmsCentre {
  settings: Record<string, string>;
  /** Resolves to the server's `command_status`. Waits for a bind, and repeats after a lost answer. */
  deliverPdu(
    fields: PduFields,
    command?: 'deliver_sm' | 'data_sm',
  ): Promise<number>;
  /** Rejects if the server refuses a segment. */
  deliverText(message: {
    from: string;
    to: string;
    text: string;
  }): Promise<void>;
  /** While offline, every session is cut and no bind is accepted. */
  setOnline(isOnline: boolean): void;
  /** Answers the next submits with these `command_status` values. */
  refuseSubmits(statuses: number[]): void;
  /** Cuts every session as the nth next submit arrives, which is accepted but never answered. */
  cutLinkAtSubmits(offsets: number[]): void;
  /** Cuts every session in place of reading the server's next answer to a delivery, and then resolves. */
  loseNextAnswer(): Promise<void>;
  close(): Promise<void>;
}

export async function startSmsCentre(
  port: number,
  onText: (text: SubmittedText) => void,
): Promise<SmsCentre> {
  const password = randomBytes(4).toString('hex');
  const events = new EventEmitter().setMaxListeners(0);
  const boundSessions = new Set<SendRequest>();
  const segmentsByText = new Map<string, (SmsSegment | null)[]>();
  const refusalStatuses: number[] = [];
  const cutSubmitCounts = new Set<number>();
  let submitCount = 0;
  let deliveryCount = 0;
  let nextReference = 0;
  let isOnline = true;
  let isNextAnswerLost = false;

  async function deliverPdu(
    fields: PduFields,
    command = 'deliver_sm',
  ): Promise<number> {
    for (;;) {
      const sendRequest = [...boundSessions][
        deliveryCount++ % boundSessions.size
      ];
      if (!sendRequest) {
        await once(events, 'bound');
        continue;
      }
      const answer = await sendRequest(command, fields).catch(() => null);
      if (isNextAnswerLost) {
        isNextAnswerLost = false;
        destroySessions();
        events.emit('answerLost');
      } else if (answer) {
        return answer.command_status;
      }
      boundSessions.delete(sendRequest);
    }
  }

  function collectSegment(
    from: string,
    to: string,
    { segment, concatenation }: IncomingSms,
  ): void {
    const { reference = 0, count = 1, position = 1 } = concatenation ?? {};
    const key = [from, to, reference, count].join();
    const segments = segmentsByText.get(key) ?? Array(count).fill(null);
    segments[position - 1] = segment;
    segmentsByText.set(key, segments);
    if (!segments.includes(null)) {
      segmentsByText.delete(key);
      onText({
        from,
        to,
        text: joinSms(segments),
        encoding: segment.encoding,
        segments: count,
      });
    }
  }

  async function answerSubmit(session: Session, pdu: Pdu): Promise<void> {
    const sms = parseIncomingSms(pdu);
    const status = refusalStatuses.shift();
    if (status || !sms) {
      session.send(
        pdu.response({
          command_status: status ?? smpp.errors.ESME_RSUBMITFAIL,
        }),
      );
      return;
    }
    const from = `+${sms.source.address}`;
    const to = `+${sms.destination.address}`;
    const id = randomBytes(8).toString('hex');
    if (cutSubmitCounts.has(++submitCount)) {
      destroySessions();
    }
    session.send(pdu.response({ message_id: id }));
    collectSegment(from, to, sms);
    const state = to === UNREACHABLE_NUMBER ? 'UNDELIV' : 'DELIVRD';
    await deliverPdu({
      ...buildAddressFields(to, from),
      esm_class: 0x04,
      short_message: Buffer.from(
        `id:${id} sub:001 stat:${state} err:000 text:`,
      ),
    });
  }

  const server = smpp.createServer(session => {
    const sendRequest = createRequestSender(session);
    session.on('error', () => session.destroy());
    session.on('close', () => boundSessions.delete(sendRequest));
    // Waits, so that a lost answer in the same TCP segment cuts the session first.
    session.on('enquire_link', (pdu: Pdu) =>
      setImmediate(() => session.send(pdu.response())),
    );
    session.on('unbind', (pdu: Pdu) => {
      boundSessions.delete(sendRequest);
      session.send(pdu.response());
    });
    session.once('bind_transceiver', (pdu: Pdu) => {
      if (
        !isOnline ||
        pdu.system_id !== SYSTEM_ID ||
        pdu.password !== password
      ) {
        session.send(
          pdu.response({ command_status: smpp.errors.ESME_RBINDFAIL }),
        );
        return;
      }
      session.on('submit_sm', (submit: Pdu) => answerSubmit(session, submit));
      session.send(pdu.response());
      boundSessions.add(sendRequest);
      events.emit('bound');
    });
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');

  function destroySessions(): void {
    server.sessions.forEach(session => session.destroy());
  }

  function setOnline(value: boolean): void {
    isOnline = value;
    if (!isOnline) {
      destroySessions();
    }
  }

  return {
    settings: {
      SMPP_URL: `smpp://${LOOPBACK_HOST}:${port}`,
      SMPP_SYSTEM_ID: SYSTEM_ID,
      SMPP_PASSWORD: password,
      SMPP_SUBMITS_PER_SECOND: '5000',
    },
    deliverPdu,
    setOnline,
    refuseSubmits: statuses => refusalStatuses.push(...statuses),
    cutLinkAtSubmits: offsets =>
      offsets.forEach(offset => cutSubmitCounts.add(submitCount + offset)),
    async loseNextAnswer() {
      isNextAnswerLost = true;
      await once(events, 'answerLost');
    },
    async deliverText({ from, to, text }) {
      for (const segment of buildSegmentFields(text, nextReference++)) {
        const status = await deliverPdu({
          ...segment,
          source_addr: from,
          destination_addr: to,
        });
        if (status !== smpp.errors.ESME_ROK) {
          throw new Error(
            `deliver_sm was refused with command_status ${status}`,
          );
        }
      }
    },
    async close() {
      setOnline(false);
      await once(server.close(), 'close');
    },
  };
}
