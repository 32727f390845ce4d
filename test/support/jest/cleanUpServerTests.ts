import { rm } from 'node:fs/promises';
import { dropDatabase } from '../../../dev/database';

export default async function cleanUpServerTests() {
  await dropDatabase(process.env.TEMPLATE_DATABASE_URL);
  await rm(process.env.TEST_RUN_DIRECTORY, { recursive: true });
  delete process.env.TEMPLATE_DATABASE_URL;
  delete process.env.TEST_RUN_DIRECTORY;
}
