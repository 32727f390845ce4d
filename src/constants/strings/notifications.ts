import { defineStrings } from './defineStrings';

export const notificationsStrings = defineStrings({ en: {}, fr: {} });
