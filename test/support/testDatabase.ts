import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
  resolveDatabaseUrl,
} from '../../dev/database';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database on DATABASE_URL's server, or on localhost. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const name = `selvary_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(resolveDatabaseUrl(), name);
  await createDatabaseIfMissing(url);
  return { url, drop: () => dropDatabase(url) };
}
