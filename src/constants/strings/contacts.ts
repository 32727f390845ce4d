import { defineStrings } from './defineStrings';

export const contactsStrings = defineStrings({ en: {}, fr: {} });
