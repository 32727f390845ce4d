const joinParties = (parties: string[]): string =>
  JSON.stringify([...parties].sort());

/** Encrypted threads are keyed by line id, so that a reissued number inherits nothing. */
export const getPeerThreadKey = (lineId: string): string => `line:${lineId}`;

export const getGroupThreadKey = (groupId: string): string =>
  `group:${groupId}`;

/** Carriers have no group ids, so a plain thread is its set of parties. Sender names ignore case. */
export const getPlainThreadKey = (parties: string[]): string =>
  `plain:${joinParties(parties).toLowerCase()}`;

/** The key of a one-to-one conversation until the directory says who has the number. */
export const getUnresolvedThreadKey = (e164: string): string =>
  `unresolved:${e164}`;
