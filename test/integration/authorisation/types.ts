import type { ErrorCode } from '../../../common/errors';
import type { Endpoint } from '../../../common/wire/endpoint';
import type { NewLine } from '../../../common/wire/lines';
import type { ApiAccount } from '../../support/apiAccount';
import type { TestServer } from '../../support/testServer';

/** An account with one persona that has a number and an address. */
export interface Party extends ApiAccount {
  accountId: string;
  personaId: string;
  number: { e164: string; line: NewLine };
  address: { localPart: string; line: NewLine };
}

/** The test also checks that no existing row changed and that the response holds none of `owner`'s private values. */
export interface AuthorisationCase {
  endpoint: Pick<Endpoint, 'method' | 'path'>;
  /** Gives `owner` the data that the route acts on. */
  setUp?(scenario: { server: TestServer; owner: Party }): Promise<unknown>;
  /** Calls the route as `other`, with `owner`'s ids wherever it takes any. */
  attempt(scenario: {
    server: TestServer;
    owner: Party;
    other: Party;
  }): Promise<unknown>;
  expectedResult: ErrorCode | 'success';
  /** SQL names of tables in which the route changes another account's rows by design. */
  changedTables?: string[];
}
