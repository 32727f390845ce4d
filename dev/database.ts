import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://localhost:5432/selvary_dev';

/** DATABASE_URL or the dev default. Fills in the user name, which pg otherwise reads from USER. */
export function resolveDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  url.username ||= process.env.PGUSER || userInfo().username;
  return url.href;
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

const getDatabaseName = (databaseUrl: string): string =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

/** Resolves to the statement's row count. */
async function runMaintenanceStatement(
  databaseUrl: string,
  statement: string,
  values: string[] = [],
): Promise<number | null> {
  const client = new Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    return (await client.query(statement, values)).rowCount;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const rowCount = await runMaintenanceStatement(
    databaseUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (rowCount === 0) {
    await runMaintenanceStatement(
      databaseUrl,
      `create database ${escapeIdentifier(name)}`,
    );
  }
}

export async function copyDatabase(
  sourceUrl: string,
  targetUrl: string,
): Promise<void> {
  const source = escapeIdentifier(getDatabaseName(sourceUrl));
  const target = escapeIdentifier(getDatabaseName(targetUrl));
  await runMaintenanceStatement(
    targetUrl,
    `create database ${target} template ${source}`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceStatement(
    databaseUrl,
    `drop database if exists ${name} with (force)`,
  );
}
