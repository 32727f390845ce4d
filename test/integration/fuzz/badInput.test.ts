import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { inspect } from 'node:util';
import { z } from 'zod';
import { getErrorCode } from '../../../common/errors';
import {
  mailAttachmentSchema,
  mailBodySchema,
  mailSummarySchema,
} from '../../../common/wire/mailContent';
import { authenticateRequest } from '../../../common/wire/socket';
import { LOCAL_STORE } from '../../../dev/standIns/localBilling';
import { createApiAccount, sendRequest } from '../../support/apiAccount';
import { generateInputs } from '../../support/fuzz/generateInputs';
import { createApiMailbox } from '../../support/mail/apiMailbox';
import {
  connectSocket,
  createSocketAccount,
  openSocket,
} from '../../support/socketAccount';
import { startTestBackend } from '../../support/testBackend';

const WIRE_DIRECTORY = join(__dirname, '../../../common/wire');
const ROUTES_WITHOUT_INPUT = ['GET /health', 'GET /openapi.json', 'GET /ready'];
/** A mutated path segment can also match no route. */
const REFUSAL_CODES = ['INVALID_REQUEST', 'PAYLOAD_TOO_LARGE', 'NOT_FOUND'];
const MALFORMED_JSON = [
  '',
  '{',
  '\xff',
  '['.repeat(30_000) + ']'.repeat(30_000),
];
const BINARY_BODIES = [1, 0, 17, 70_000].map(length => new Uint8Array(length));

const routes = readdirSync(WIRE_DIRECTORY)
  .flatMap(name => Object.entries(require(join(WIRE_DIRECTORY, name))))
  .filter(([exportName]) => exportName.endsWith('Endpoints'))
  .flatMap(([, endpoints]) => Object.values(endpoints))
  .map(endpoint => ({ name: `${endpoint.method} ${endpoint.path}`, endpoint }));

let backend, apiServer, other;

beforeAll(async () => {
  backend = await startTestBackend({ settings: { ROLES: 'api,carrier' } });
  backend.outside.texts.sms.setOnline(false);
  apiServer = { url: backend.serverUrl, clock: backend.clock };
  other = await createSocketAccount(apiServer);
});
afterAll(() => backend.close());

/** The account's own ids let an input get past the ownership checks. */
async function createCaller(lineKind = 'number') {
  const account = await createApiAccount(apiServer);
  const personaId = await account.createPersona();
  const number = await account.assignNumber(personaId);
  const address = await account.assignAddress(personaId);
  const knownValues = {
    personaId,
    lineId: { number, address }[lineKind].line.id,
    senderLineId: number.line.id,
    recipientLineId: other.lineId,
    address: `${address.localPart}@${backend.mailDomain}`,
    localPart: `${address.localPart}.new`,
    e164: await account.findAvailableNumber(),
    number: '+13035550142',
    to: '+13035550142',
    store: LOCAL_STORE,
  };
  return { account, knownValues };
}

/** Describes each input that got INTERNAL_ERROR, and each refused one that got no refusal. */
async function findMishandledInputs({ accepted, refused }, sendInput) {
  const descriptions = [];
  for (const [index, input] of [...refused, ...accepted].entries()) {
    const result = await sendInput(input).then(() => 'success', getErrorCode);
    if (
      result === 'INTERNAL_ERROR' ||
      (index < refused.length && !REFUSAL_CODES.includes(result))
    ) {
      const limits = { depth: 6, maxArrayLength: 2, maxStringLength: 40 };
      descriptions.push(`${result}: ${inspect(input, limits)}`);
    }
  }
  return descriptions;
}

const encodeParams = params =>
  Object.fromEntries(
    Object.entries(params ?? {}).map(([name, value]) => [
      name,
      encodeURIComponent(String(value).toWellFormed()),
    ]),
  );

test('every route has a schema to generate input from', () => {
  expect(
    new Set([...routes.map(route => route.name), ...ROUTES_WITHOUT_INPUT]),
  ).toEqual(new Set(backend.server.context.http.routeNames));
});

test.each(routes.filter(({ endpoint }) => endpoint.params || endpoint.body))(
  '$name handles generated input',
  async ({ endpoint }) => {
    const { account, knownValues } = await createCaller(
      endpoint.path.includes('/mail') ? 'address' : 'number',
    );
    const generatePart = schema =>
      typeof schema === 'object'
        ? generateInputs(schema, knownValues)
        : { accepted: schema ? BINARY_BODIES : [], refused: [] };
    const params = generatePart(endpoint.params);
    const bodies = generatePart(endpoint.body);
    const sendInput = (values, body) =>
      account.request(endpoint, { params: encodeParams(values), body });

    expect([
      ...(await findMishandledInputs(bodies, body =>
        sendInput(params.accepted[0], body ?? null),
      )),
      ...(await findMishandledInputs(params, values =>
        sendInput(values, bodies.accepted[0]),
      )),
    ]).toEqual([]);
  },
);

test('a body that is not JSON, or is deeply nested, is refused', async () => {
  const sendInput = text =>
    sendRequest(
      backend.serverUrl,
      other.signRequest({
        method: 'POST',
        path: '/v1/personas',
        body: Buffer.from(text, 'latin1'),
      }),
    );

  expect(
    await findMishandledInputs(
      { accepted: [], refused: MALFORMED_JSON },
      sendInput,
    ),
  ).toEqual([]);
});

test('the encrypted content of outgoing mail handles generated input', async () => {
  const mailbox = await createApiMailbox(apiServer);
  const schema = z.object({
    subject: mailSummarySchema.shape.subject,
    body: mailBodySchema.pick({
      cc: true,
      inReplyTo: true,
    }),
    file: mailAttachmentSchema.pick({
      filename: true,
      contentType: true,
      contentId: true,
    }),
  });
  const inputs = generateInputs(schema, {
    address: 'landlord@outside.test',
    contentType: 'text/plain',
  });
  const sendInput = ({ file, ...fields }) =>
    mailbox.sendMail({
      ...fields,
      to: ['landlord@outside.test'],
      files: [{ ...file, content: 'Hello' }],
    });
  await sendInput(inputs.accepted[0]);

  expect(
    await findMishandledInputs({ ...inputs, refused: [] }, sendInput),
  ).toEqual([]);
});

test('every socket request handles generated input', async () => {
  const requests = backend.server.context.realtime.listRequests();
  const descriptions = [];
  for (const request of requests) {
    const { account, knownValues } = await createCaller();
    const socket = await connectSocket(backend.serverUrl, account);
    const mishandled = await findMishandledInputs(
      generateInputs(request.payload, knownValues),
      payload => socket.request(request, payload),
    );
    descriptions.push(...mishandled.map(text => `${request.name} ${text}`));
    socket.close();
  }

  expect(requests).not.toEqual([]);
  expect(descriptions).toEqual([]);
});

test('socket authentication handles generated input', async () => {
  async function sendInput(payload) {
    const socket = await openSocket(backend.serverUrl);
    return socket.request(authenticateRequest, payload).finally(socket.close);
  }

  expect(
    await findMishandledInputs(
      generateInputs(authenticateRequest.payload, {}),
      sendInput,
    ),
  ).toEqual([]);
});
