export interface ProcessedEnvelopesTable {
  lineId: string;
  /** Empty for items that the server sealed. */
  senderLineId: string;
  id: string;
  acceptedAt: number;
}

declare module '../database/tables' {
  interface Tables {
    processedEnvelopes: ProcessedEnvelopesTable;
  }
}
