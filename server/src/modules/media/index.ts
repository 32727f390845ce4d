import type { ServerContext } from '../../context';
import { EVERY_HOUR } from '../../services/jobs';
import type { PersonasModule } from '../personas';
import { registerGifRoutes } from './gifRoutes';
import { registerUploadRoutes } from './uploadRoutes';

export interface MediaModule {
  deleteExpiredUploads(): Promise<void>;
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
  return { deleteExpiredUploads };
}
