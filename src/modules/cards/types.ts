/** The change feed topic for linked cards. */
export const CARDS_TOPIC = 'cards';

export interface CardDetails {
  label: string;
  last4: string;
  /** The card processor's id for the card. */
  tokenRef: string;
}

export interface LinkedCard extends CardDetails {
  id: string;
  personaId: string;
}

/** A persona has at most one card. */
export interface CardsModule {
  findCard(personaId: string): Promise<LinkedCard | null>;
  /** Links a card, or edits the linked one. Rejects with a CARD_ error code. */
  saveCard(personaId: string, input: CardDetails): Promise<void>;
  unlinkCard(personaId: string): Promise<void>;
}
