import { defineStrings } from './defineStrings';

export const recoveryStrings = defineStrings({
  en: { unlock: { usePasscode: 'Use passcode' } },
  fr: { unlock: { usePasscode: 'Utiliser le code' } },
});
