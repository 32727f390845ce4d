import { defineStrings } from './defineStrings';

export const cardsStrings = defineStrings({ en: {}, fr: {} });
