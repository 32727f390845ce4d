import { defineStrings } from './defineStrings';

export const callsStrings = defineStrings({ en: {}, fr: {} });
