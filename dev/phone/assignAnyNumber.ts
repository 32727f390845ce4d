import type { Country } from '../../common/dialling';
import { AppError, getErrorCode } from '../../common/errors';
import type { NumbersModule } from '../../src/modules/numbers/types';

/** Does what a user does in the picker: takes the first offer that nobody else just took. */
export async function assignAnyNumber(
  numbers: NumbersModule,
  personaId: string,
  country: Country,
): Promise<void> {
  for (const { e164 } of await numbers.searchNumbers(country, '')) {
    try {
      return await numbers.assignNumber(personaId, e164);
    } catch (error) {
      if (getErrorCode(error) !== 'NUMBER_TAKEN') {
        throw error;
      }
    }
  }
  throw new AppError(
    'NOT_FOUND',
    `no number is available for country ${country}`,
  );
}
