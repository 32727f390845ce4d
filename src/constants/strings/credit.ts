import { defineStrings } from './defineStrings';

export const creditStrings = defineStrings({ en: {}, fr: {} });
