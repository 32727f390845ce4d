import type { Generated } from 'kysely';

/** The services' tables. Each module adds its own by augmentation in its tables.ts. */
export interface Tables {
  serverKey: { fingerprint: Buffer };
  jobHeartbeats: { workerPoolId: string; expiresAt: Date };
  requestNonces: { nonceHash: Buffer; expiresAt: Date };
  rateLimitWindows: { keyHash: Buffer; usedCount: number; expiresAt: Date };
  blobs: {
    id: string;
    expiresAt: Date | null;
    ownerCount: Generated<number>;
    deleteAfter: Date | null;
  };
}
