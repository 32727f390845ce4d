import { getErrorCode } from '../../common/errors';
import { i18n } from '../services/i18n';

/** The sentence that users see for `error`. A code from a newer server gets the general one. */
export function getErrorMessage(error: unknown): string {
  return i18n.t([getErrorCode(error), 'INTERNAL_ERROR'], { ns: 'errors' });
}
