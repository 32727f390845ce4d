import { z } from 'zod';
import { AppError } from '../../common/errors';
import type { Client } from '../../src/app/client';

export type Command = (client: Client, input: unknown) => Promise<unknown>;

/** `shape` describes the fields that come with the command's `do`. */
export function defineCommand<Shape extends z.ZodRawShape>(
  shape: Shape,
  execute: (
    client: Client,
    input: z.output<z.ZodObject<Shape>>,
  ) => Promise<unknown>,
): Command {
  const schema = z.object(shape);
  return async (client, input) => {
    const result = schema.safeParse(input);
    if (!result.success) {
      throw new AppError('INVALID_REQUEST', z.prettifyError(result.error));
    }
    return execute(client, result.data);
  };
}
