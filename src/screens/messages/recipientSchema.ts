import { z } from 'zod';
import { AppError } from '../../../common/errors';
import { requireRecipientNumber } from '../../../common/recipients';
import type { PersonaNumber } from '../../modules/personas/types';
import { getErrorMessage } from '../../utils';

/** Turns a number as typed into E.164. */
export function createRecipientSchema(
  ownNumber: PersonaNumber | null,
): z.ZodType<string, string> {
  return z.string().transform((input, context) => {
    try {
      if (!ownNumber) {
        throw new AppError('PERSONA_HAS_NO_NUMBER');
      }
      return requireRecipientNumber(input, ownNumber);
    } catch (error) {
      context.addIssue({ code: 'custom', message: getErrorMessage(error) });
      return z.NEVER;
    }
  });
}
