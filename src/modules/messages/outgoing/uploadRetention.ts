import { ENVELOPE_RETENTION_MS } from '../../../../common/limits';
import type { ClientContext } from '../../../app/clientContext';
import type { Transaction } from '../../../services/database/transaction';
import type { MediaModule } from '../../media/types';
import { listRecipients } from '../repositories/recipients';
import type { Message } from '../types';
import type { ContentKey } from './contentSource';

/** Keeps a sent file on the server for its recipients, and a disappearing one no longer than they need it. */
export interface UploadRetention {
  /** Call it once the message's timer and recipients are fixed. */
  retainUpload(transaction: Transaction, message: Message): Promise<void>;
  /** `peerLineId` has the files of `contentIds`, or can never fetch them. */
  releaseUploads(
    transaction: Transaction,
    sender: Omit<ContentKey, 'contentId'>,
    peerLineId: string,
    contentIds: string[],
  ): Promise<void>;
}

export function createUploadRetention(
  { clock, database, socket }: ClientContext,
  media: MediaModule,
): UploadRetention {
  socket.onConnected(async () => {
    await database
      .deleteFrom('unconfirmedUploads')
      .where('createdAt', '<', clock.now() - ENVELOPE_RETENTION_MS)
      .execute();
  });

  return {
    async retainUpload(transaction, message) {
      const { id: messageId, authorId: lineId, contentId, fileId } = message;
      if (!fileId) {
        return;
      }
      const { uploadId } = await media.shareUpload(transaction, fileId);
      // The file of any other message stays until it expires, because a restore downloads it again.
      if (message.timerMs === null) {
        return;
      }
      for (const peer of await listRecipients(transaction, { messageId })) {
        await transaction
          .replaceInto('unconfirmedUploads')
          .values({
            lineId,
            contentId,
            peerLineId: peer.lineId,
            uploadId,
            createdAt: clock.now(),
          })
          .execute();
      }
    },
    async releaseUploads(
      transaction,
      { personaId, ownLineId: lineId },
      peerLineId,
      contentIds,
    ) {
      const releasedRows = await transaction
        .deleteFrom('unconfirmedUploads')
        .where(builder => builder.and({ lineId, peerLineId }))
        .where('contentId', 'in', contentIds)
        .returning(['contentId', 'uploadId'])
        .execute();
      for (const { contentId, uploadId } of releasedRows) {
        const remainingRow = await transaction
          .selectFrom('unconfirmedUploads')
          .select('peerLineId')
          .where(builder => builder.and({ lineId, contentId }))
          .executeTakeFirst();
        if (!remainingRow) {
          await media.deleteUpload(transaction, { personaId, uploadId });
        }
      }
    },
  };
}
