import { randomUUID } from 'node:crypto';
import { textEndpoints } from '../../common/wire/texts';
import { createApiAccount } from './apiAccount';

/** An account with one number that texts through the HTTP API, without a phone. */
export async function createTextSender(server, country = 'US') {
  const { authenticator, clock, database } = server.context;
  const account = await createApiAccount({ url: server.url, clock });
  const accountId = await authenticator.requireAccountId(account.publicKey);
  const personaId = await account.createPersona();
  const { e164, line } = await account.assignNumber(personaId, {
    e164: await account.findAvailableNumber(country),
  });
  const params = { lineId: line.id };

  return {
    accountId,
    e164,
    sendText: (to, text, overrides = {}) =>
      account.request(textEndpoints.send, {
        params,
        body: {
          id: randomUUID(),
          to: [to].flat(),
          text,
          file: null,
          ...overrides,
        },
      }),
    uploadFile: async (body, mimeType) => ({
      ...(await account.request(textEndpoints.uploadFile, { params, body })),
      mimeType,
      sizeBytes: body.length,
    }),
    changeNumber: async () =>
      account.assignNumber(personaId, {
        e164: await account.findAvailableNumber(country),
      }),
    getUsage: () => server.modules.credit.getUsage(accountId),
    async listStates() {
      const rows = await database
        .selectFrom('outgoingTexts')
        .select('state')
        .where('lineId', '=', line.id)
        .orderBy('sequence')
        .execute();
      return rows.map(row => row.state);
    },
  };
}

/** What `recipient` got, in order, without the repeat that follows a lost submit answer. */
export const listDistinctTexts = (messages, recipient) =>
  messages
    .filter(message => message.to === recipient)
    .map(message => message.text)
    .filter((text, index, texts) => text !== texts[index - 1]);
