import { defineStrings } from './defineStrings';

export const recoveryStrings = defineStrings({ en: {}, fr: {} });
