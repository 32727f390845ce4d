import { z } from 'zod';
import { getErrorMessage } from './getErrorMessage';

/** A form field that is validated by the module's own parser, and shows its error. */
export function createFieldSchema(
  parse: (input: string) => unknown,
): z.ZodString {
  return z.string().superRefine((input, context) => {
    try {
      parse(input);
    } catch (error) {
      context.addIssue({ code: 'custom', message: getErrorMessage(error) });
    }
  });
}
