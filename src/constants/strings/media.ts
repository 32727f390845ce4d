import { defineStrings } from './defineStrings';

export const mediaStrings = defineStrings({ en: {}, fr: {} });
