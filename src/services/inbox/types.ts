import type { z } from 'zod';
import type {
  IncomingEventName,
  IncomingEnvelope,
} from '../../../common/wire/envelopes';
import type { LineKeys } from '../crypto/lineKeys';
import type { Database, Transaction } from '../database/transaction';

/** One of this account's own lines. */
export interface OwnLine {
  id: string;
  personaId: string;
  keys: LineKeys;
}

export interface Delivery {
  /** Commits before the envelope is acknowledged. */
  transaction: Transaction;
  envelope: IncomingEnvelope;
  eventName: IncomingEventName;
  line: OwnLine;
}

/** Applies each incoming envelope exactly once, in the server's order. */
export interface Inbox {
  start(lineSource: LineSource): void;
  /** Handles every envelope from another user's line. */
  setPeerHandler(
    handler: (
      delivery: Delivery,
      sender: NonNullable<IncomingEnvelope['sender']>,
    ) => Promise<void>,
  ): void;
  /** Handles items that the server sealed, whose JSON has this `type`. Users cannot send these. */
  onSealedItem<Item>(
    type: string,
    schema: z.ZodType<Item>,
    handler: (delivery: Delivery, item: Item) => Promise<void>,
  ): void;
}

/** How the inbox finds the line that an envelope is for. */
export interface LineSource {
  findLine(database: Database, lineId: string): Promise<OwnLine | null>;
  /** Fetches lines that went live on the server before this phone stored them. */
  refreshLines(): Promise<void>;
}
