import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { getErrorCode } from '../../../common/errors';
import { createApiAccount } from '../../support/apiAccount';
import { dumpRows } from '../../support/databaseRows';
import { startTestServer } from '../../support/testServer';
import type { TestServer } from '../../support/testServer';
import type { AuthorisationCase, Party } from './types';

const CASES_DIRECTORY = join(__dirname, 'cases');

/** Rows that belong to no account: service bookkeeping, the job queue and unassigned numbers. */
const UNOWNED_ROW =
  /^(request_nonces|rate_limit_windows|jobs|job_heartbeats|_private_\w+): |^numbers: .*"available_at":"/;

const cases: AuthorisationCase[] = readdirSync(CASES_DIRECTORY).flatMap(
  fileName => require(join(CASES_DIRECTORY, fileName)).cases,
);

const getRouteName = ({ endpoint }: AuthorisationCase) =>
  `${endpoint.method} ${endpoint.path}`;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});

afterAll(() => server.close());

async function createParty(): Promise<Party> {
  const account = await createApiAccount(server);
  const personaId = await account.createPersona();
  return {
    ...account,
    accountId: await server.context.authenticator.requireAccountId(
      account.publicKey,
    ),
    personaId,
    number: await account.assignNumber(personaId),
    address: await account.assignAddress(personaId),
  };
}

const listPrivateValues = (party: Party) => [
  party.accountId,
  party.publicKey,
  party.personaId,
  party.number.line.encryptedKeys,
  party.address.line.encryptedKeys,
  ...Object.values(party.registration),
];

test('every route has an authorisation case', () => {
  expect(new Set(cases.map(getRouteName))).toEqual(
    new Set(server.context.http.routeNames),
  );
});

test.each(
  cases.map(routeCase => ({ ...routeCase, route: getRouteName(routeCase) })),
)(
  "$route neither reads nor changes another account's data ($expectedResult)",
  async ({ setUp, attempt, expectedResult, changedTables }) => {
    const { database } = server.context;
    const owner = await createParty();
    await setUp?.({ server, owner });
    const rowsBefore = await dumpRows(database, changedTables);
    const other = await createParty();

    const { result, response } = await attempt({ server, owner, other }).then(
      value => ({ result: 'success', response: JSON.stringify([value]) }),
      error => ({ result: getErrorCode(error), response: error.message }),
    );

    const rowsAfter = new Set(await dumpRows(database));
    expect({
      result,
      leakedValues: listPrivateValues(owner).filter(value =>
        response.includes(value),
      ),
      changedRows: rowsBefore.filter(
        row => !rowsAfter.has(row) && !UNOWNED_ROW.test(row),
      ),
    }).toEqual({ result: expectedResult, leakedValues: [], changedRows: [] });
  },
);
