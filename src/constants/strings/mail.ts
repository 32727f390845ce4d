import { defineStrings } from './defineStrings';

export const mailStrings = defineStrings({ en: {}, fr: {} });
