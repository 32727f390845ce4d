import { AppError, getErrorCode } from '../../common/errors';
import type { ErrorCode } from '../../common/errors';
import type { Client } from '../../src/app/client';
import { COMMANDS } from './commands';

function parseLine(line: string): { do?: unknown } | null {
  try {
    return JSON.parse(line);
  } catch {
    throw new AppError('INVALID_REQUEST', 'line is not JSON');
  }
}

export async function executeLine(
  client: Client,
  line: string,
): Promise<{ ok: unknown } | { error: ErrorCode }> {
  try {
    const input = parseLine(line);
    const command = COMMANDS.get(String(input?.do));
    if (!command) {
      throw new AppError(
        'INVALID_REQUEST',
        `"do" must be one of: ${[...COMMANDS.keys()].join(', ')}`,
      );
    }
    return { ok: (await command(client, input)) ?? null };
  } catch (error) {
    client.device.reportError(
      error instanceof AppError ? error.message : error,
    );
    return { error: getErrorCode(error) };
  }
}
