import { AppError } from '../../../../../common/errors';
import { voicemailEndpoints } from '../../../../../common/wire/calls';
import type { ServerContext } from '../../../context';

export function registerVoicemailRoutes({
  blobs,
  database,
  http,
}: ServerContext): void {
  async function findBlobId(
    accountId: string,
    voicemailId: string,
  ): Promise<string | undefined> {
    const row = await database
      .selectFrom('voicemails')
      .innerJoin('lines', 'lines.id', 'voicemails.lineId')
      .innerJoin('personas', 'personas.id', 'lines.personaId')
      .select('voicemails.blobId')
      .where('voicemails.id', '=', voicemailId)
      .where('personas.accountId', '=', accountId)
      .executeTakeFirst();
    return row?.blobId;
  }

  http.route(voicemailEndpoints.download, async ({ accountId, params }) => {
    const blobId = await findBlobId(accountId, params.voicemailId);
    const sealedAudio = blobId && (await blobs.get(blobId));
    if (!sealedAudio) {
      throw new AppError('NOT_FOUND', 'the account has no such voicemail');
    }
    return sealedAudio;
  });

  http.route(voicemailEndpoints.delete, async ({ accountId, params }) => {
    const blobId = await findBlobId(accountId, params.voicemailId);
    if (blobId) {
      await blobs.delete(blobId);
    }
    return {};
  });
}
