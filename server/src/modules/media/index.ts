import type { ServerContext } from '../../context';
import { EVERY_HOUR } from '../../services/jobs';
import type { PersonasModule } from '../personas';
import { registerGifRoutes } from './gifRoutes';
import { storeUpload } from './storeUpload';
import type { StoredUpload } from './storeUpload';
import { registerUploadRoutes } from './uploadRoutes';

export interface MediaModule {
  /** Encrypts a file from outside and stores it as a finished upload. Call it outside any transaction. */
  storeUpload(personaId: string, plaintext: Uint8Array): Promise<StoredUpload>;
}

interface Dependencies {
  personas: PersonasModule;
}

export function createMediaModule(
  context: ServerContext,
  { personas }: Dependencies,
): MediaModule {
  const { clock, database, jobs } = context;

  async function deleteExpiredUploads(): Promise<void> {
    await database
      .deleteFrom('uploads')
      .where('expiresAt', '<=', new Date(clock.now()))
      .execute();
  }

  registerUploadRoutes(context, personas);
  registerGifRoutes(context);
  jobs.schedule('deleteExpiredUploads', EVERY_HOUR, deleteExpiredUploads);
  return {
    storeUpload: (personaId, plaintext) =>
      storeUpload(context, personaId, plaintext),
  };
}
