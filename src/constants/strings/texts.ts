import { defineStrings } from './defineStrings';

export const textsStrings = defineStrings({ en: {}, fr: {} });
