import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { createClient } from '../../src/app/createClient';
import { createNodeDevice } from './device';
import { executeLine } from './executeLine';

async function runPhone(serverUrl: string): Promise<void> {
  const client = createClient(
    { serverUrl },
    await createNodeDevice(console.error),
  );
  await client.load();
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim()) {
      process.stdout.write(
        `${JSON.stringify(await executeLine(client, line))}\n`,
      );
    }
  }
  await client.close();
}

const { server } = parseArgs({
  options: { server: { type: 'string' } },
}).values;

if (server && URL.canParse(server)) {
  void runPhone(new URL(server).origin);
} else {
  console.error('Usage: npm run -s phone -- --server URL');
  process.exitCode = 2;
}
