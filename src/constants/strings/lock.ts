import { defineStrings } from './defineStrings';

export const lockStrings = defineStrings({ en: {}, fr: {} });
