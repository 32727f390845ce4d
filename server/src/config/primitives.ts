import { z } from 'zod';

/** 0 asks the operating system for a free port. */
export const portSchema = z.coerce.number().int().min(0).max(65535);

/** A case-insensitive list separated by commas or white space. */
export const createListSchema = <Item>(
  itemSchema: z.ZodType<Item, string>,
): z.ZodType<Item[], string> =>
  z
    .string()
    .toLowerCase()
    .transform(text => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(itemSchema).min(1));

/** Returns one line for each setting that is unset although a set one requires it. */
export const findMissingSettings = (
  values: Record<string, string>,
  requiredNamesBySetting: Record<string, string[]>,
): string[] =>
  Object.entries(requiredNamesBySetting).flatMap(([setting, requiredNames]) =>
    requiredNames
      .filter(name => values[setting] && !values[name])
      .map(name => `${name}: required when ${setting} is set`),
  );
