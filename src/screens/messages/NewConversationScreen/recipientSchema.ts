import { z } from 'zod';
import { AppError } from '../../../../common/errors';
import { requireRecipientNumber } from '../../../../common/recipients';
import type { PersonaNumber } from '../../../modules/personas/types';
import { getErrorMessage } from '../../../utils';

export interface RecipientForm {
  number: string;
}

/** Turns `number` as typed into E.164. */
export function createRecipientSchema(
  ownNumber: PersonaNumber | null,
): z.ZodType<RecipientForm, RecipientForm> {
  return z.object({
    number: z.string().transform((input, context) => {
      try {
        if (!ownNumber) {
          throw new AppError('PERSONA_HAS_NO_NUMBER');
        }
        return requireRecipientNumber(input, ownNumber);
      } catch (error) {
        context.addIssue({ code: 'custom', message: getErrorMessage(error) });
        return z.NEVER;
      }
    }),
  });
}
