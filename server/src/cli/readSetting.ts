import type { z } from 'zod';

/** Reads one environment variable, so that a command needs only the settings that it uses. */
export function readSetting<Value>(
  name: string,
  schema: z.ZodType<Value>,
): Value {
  const text = process.env[name]?.trim() || undefined;
  const result = schema.safeParse(text);
  if (!result.success) {
    throw new Error(
      `${name}: ${text ? result.error.issues[0]?.message : 'required'}`,
    );
  }
  return result.data;
}
