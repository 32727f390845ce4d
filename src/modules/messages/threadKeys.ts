/** Encrypted threads are keyed by line id, so that a reissued number inherits nothing. */
export const getPeerThreadKey = (lineId: string): string => `line:${lineId}`;

/** The key of a conversation until the directory says who has the number. */
export const getUnresolvedThreadKey = (e164: string): string =>
  `unresolved:${e164}`;
