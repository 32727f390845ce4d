import { AppError } from '../../../common/errors';
import type { Unsubscribe } from '../../../common/subscription';
import { createEmitter } from '../../services/events/createEmitter';

export interface TransferControl {
  signal: AbortSignal;
  setProgress(fraction: number): void;
}

/** The running uploads and downloads, at most one a file. */
export interface TransferRegistry {
  /** Joins the file's running transfer if it has one. */
  run(
    fileId: string,
    transfer: (control: TransferControl) => Promise<void>,
  ): Promise<void>;
  /** Resolves once the transfer has ended. */
  cancel(fileId: string): Promise<void>;
  getProgress(fileId: string): number | null;
  onChange(listener: () => void): Unsubscribe;
}

export function createTransferRegistry(): TransferRegistry {
  const changes = createEmitter();
  const progressByFileId = new Map<string, number>();
  const transfers = new Map<
    string,
    { controller: AbortController; result: Promise<void> }
  >();

  return {
    run(fileId, transfer) {
      const running = transfers.get(fileId);
      if (running) {
        return running.result;
      }
      const controller = new AbortController();
      const { signal } = controller;
      function setProgress(fraction: number): void {
        progressByFileId.set(fileId, fraction);
        changes.emit();
      }
      const result = transfer({ signal, setProgress })
        .catch((error: unknown) => {
          throw signal.aborted ? new AppError('TRANSFER_CANCELLED') : error;
        })
        .finally(() => {
          transfers.delete(fileId);
          progressByFileId.delete(fileId);
          changes.emit();
        });
      transfers.set(fileId, { controller, result });
      return result;
    },
    async cancel(fileId) {
      const running = transfers.get(fileId);
      running?.controller.abort();
      await Promise.allSettled([running?.result]);
    },
    getProgress: fileId => progressByFileId.get(fileId) ?? null,
    onChange: changes.subscribe,
  };
}
