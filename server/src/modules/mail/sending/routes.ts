import { publicLineSchema } from '../../../../../common/wire/lines';
import {
  MAIL_CHUNK_BYTES,
  mailEndpoints,
} from '../../../../../common/wire/mail';
import type { ServerContext } from '../../../context';
import { toBuffer } from '../../../services/crypto';
import { ADDRESS_CHECK_LIMIT } from '../../addresses/service';
import type { LinesModule } from '../../lines';
import type { SendingService } from './service';
import { storeUpload } from './uploads';

/** Fits a sealed summary of the maximum size for every recipient. */
const MAX_SEND_REQUEST_BYTES = 2 ** 20;

export function registerSendingRoutes(
  context: ServerContext,
  sending: SendingService,
  lines: LinesModule,
): void {
  const { http, rateLimits } = context;

  http.route(mailEndpoints.lookUpAddresses, async ({ accountId, body }) => {
    await rateLimits.consume(ADDRESS_CHECK_LIMIT, accountId, {
      count: body.addresses.length,
    });
    return Promise.all(
      body.addresses.map(async address => {
        const line = await lines.findByAddress(address);
        return line && publicLineSchema.parse(line);
      }),
    );
  });

  http.route(
    mailEndpoints.uploadChunk,
    async ({ accountId, params, body }) => {
      const line = await sending.requireSender(accountId, params.lineId);
      await storeUpload(context, line, params, toBuffer(body));
      return {};
    },
    { bodyLimit: MAIL_CHUNK_BYTES },
  );

  http.route(
    mailEndpoints.send,
    async ({ accountId, body }) => {
      await sending.sendMail(accountId, body);
      return {};
    },
    { bodyLimit: MAX_SEND_REQUEST_BYTES },
  );
}
