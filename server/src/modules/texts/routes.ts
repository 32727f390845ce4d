import { AppError } from '../../../../common/errors';
import { MAX_ATTACHMENT_BYTES } from '../../../../common/limits';
import { textEndpoints } from '../../../../common/wire/texts';
import { isTextingEnabled } from '../../config/texts';
import type { ServerContext } from '../../context';
import type { LinesModule } from '../lines';
import { FILE_PAGE, FILE_PAGE_HEADERS } from './files/page';
import type { TextFiles } from './files/store';
import type { SubmitText } from './outgoing/submission';

interface Dependencies {
  files: TextFiles;
  lines: LinesModule;
  submitText: SubmitText;
}

export function registerTextsRoutes(
  { config, http }: ServerContext,
  { files, lines, submitText }: Dependencies,
): void {
  http.route(textEndpoints.send, async ({ accountId, params, body }) => {
    await submitText(accountId, params.lineId, body);
    return {};
  });

  http.route(
    textEndpoints.uploadFile,
    async ({ accountId, params, body }) => {
      const line = await lines.requireOwned(accountId, params.lineId);
      if (!isTextingEnabled(config)) {
        throw new AppError('TEXTING_UNAVAILABLE', 'SMPP_URL is not set');
      }
      return files.storeFile(line, body);
    },
    { bodyLimit: MAX_ATTACHMENT_BYTES },
  );

  http.unsignedRoute(textEndpoints.getFilePage, ({ reply }) => {
    for (const [name, value] of Object.entries(FILE_PAGE_HEADERS)) {
      reply.header(name, value);
    }
    return FILE_PAGE;
  });

  http.unsignedRoute(
    textEndpoints.getEncryptedFile,
    async ({ params, reply }) => {
      const encrypted = await files.getEncryptedFile(params.fileId);
      if (!encrypted) {
        throw new AppError('NOT_FOUND', 'fileId is unknown or has expired');
      }
      reply.header('cache-control', 'no-store');
      return encrypted;
    },
  );
}
