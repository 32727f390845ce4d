import { randomBytes } from 'node:crypto';
import {
  copyDatabase,
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
  resolveDatabaseUrl,
} from '../../dev/database';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** An empty database, or a copy of `templateUrl`, on DATABASE_URL's server or on localhost. */
export async function createTestDatabase(
  templateUrl?: string,
): Promise<TestDatabase> {
  const name = `selvary_test_${randomBytes(8).toString('hex')}`;
  const url = replaceDatabaseName(resolveDatabaseUrl(), name);
  await (templateUrl
    ? copyDatabase(templateUrl, url)
    : createDatabaseIfMissing(url));
  return { url, drop: () => dropDatabase(url) };
}

/** Copies the database that Jest's global set-up migrated. Outside Jest, the result is empty. */
export const copyTemplateDatabase = (): Promise<TestDatabase> =>
  createTestDatabase(process.env.TEMPLATE_DATABASE_URL);
