import { commonStrings } from './common';
import { errorsStrings } from './errors';

/** Each key is an i18next namespace. */
export const STRING_GROUPS = {
  common: commonStrings,
  errors: errorsStrings,
};
