import type { PduFields } from 'smpp';
import type { TextOutcome } from '../../../../common/wire/texts';
import { readUserData } from './messages';

export interface Receipt {
  /** Comparable with the id that `submitSegment` returned. */
  carrierId: string;
  outcome: TextOutcome;
}

/** The final states, by `message_state` value and by the first letters of `stat:`. */
const FINAL_STATES: { value: number; name: string; outcome: TextOutcome }[] = [
  { value: 2, name: 'DELIV', outcome: 'delivered' },
  { value: 3, name: 'EXPIR', outcome: 'TEXT_EXPIRED' },
  { value: 4, name: 'DELET', outcome: 'TEXT_REJECTED' },
  { value: 5, name: 'UNDEL', outcome: 'TEXT_UNDELIVERABLE' },
  { value: 5, name: 'FAILE', outcome: 'TEXT_UNDELIVERABLE' },
  { value: 8, name: 'REJEC', outcome: 'TEXT_REJECTED' },
];

/** Carriers change an id's case and padding between the answer and the receipt. */
export const normaliseCarrierId = (id: string): string =>
  id.toLowerCase().replace(/^0+(?=.)/, '');

/** Null unless the receipt names a message and a final state. */
export function parseReceipt(
  fields: PduFields,
  hasDecimalIds: boolean,
): Receipt | null {
  // What follows `text:` quotes the message, which may itself contain `stat:`.
  const [body] = readUserData(fields)
    .toString('latin1')
    .split(/\btext:/i);
  const stateName = /\bstat:(\w{5})/i.exec(body)?.[1].toUpperCase();
  const state = FINAL_STATES.find(({ value, name }) =>
    fields.message_state ? value === fields.message_state : name === stateName,
  );
  const bodyId = /\bid:(\S{1,65})/i.exec(body)?.[1] ?? '';
  const id =
    fields.receipted_message_id ||
    (hasDecimalIds && /^\d+$/.test(bodyId)
      ? BigInt(bodyId).toString(16)
      : bodyId);
  return state && id
    ? { carrierId: normaliseCarrierId(id), outcome: state.outcome }
    : null;
}
