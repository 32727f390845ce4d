import { useState } from 'react';
import { AppError } from '../../../../common/errors';
import { MAX_GROUP_MEMBERS } from '../../../../common/limits';
import { useDebouncedValue } from '../../../hooks';
import { useActivePersona } from '../../../modules/personas/hooks';
import { getErrorMessage } from '../../../utils';
import { createRecipientSchema } from '../recipientSchema';

/** Every number starts out as a short code, so errors wait for a pause in typing. */
const ERROR_DELAY_MS = 1200;
const SEPARATOR = /[,;\n]/;

export interface Recipients {
  input: string;
  /** The E.164 form of `input`, if it is a number that can be added. */
  typedNumber: string | null;
  chosenNumbers: string[];
  /** The chosen numbers and the typed one. */
  numbers: string[];
  error?: string;
  isValid: boolean;
  /** A separator completes the number before it, so a pasted list is added at once. */
  changeInput(input: string): void;
  addNumber(e164: string): void;
  removeNumber(e164: string): void;
}

/** The state of a `RecipientsField`. `members` are already in the conversation. */
export function useRecipients(members: string[] = []): Recipients {
  const schema = createRecipientSchema(useActivePersona().number);
  const [input, setInput] = useState('');
  const [chosenNumbers, setChosenNumbers] = useState<string[]>([]);
  const isTyping = useDebouncedValue(input, ERROR_DELAY_MS) !== input;
  const result = input.trim() ? schema.safeParse(input) : null;
  const typedNumber = result?.data ?? null;
  const numbers = [...new Set(chosenNumbers.concat(typedNumber ?? []))];
  const isOverLimit =
    new Set([...members, ...numbers]).size >= MAX_GROUP_MEMBERS;
  const inputError = isTyping ? undefined : result?.error?.issues[0].message;

  function addNumbers(added: string[], remainingInput: string): void {
    setChosenNumbers(chosen => [...new Set([...chosen, ...added])]);
    setInput(remainingInput);
  }

  return {
    input,
    typedNumber,
    chosenNumbers,
    numbers,
    error: isOverLimit
      ? getErrorMessage(new AppError('GROUP_FULL'))
      : inputError,
    isValid: numbers.length > 0 && !isOverLimit && !result?.error,
    changeInput(text) {
      const parts = text.split(SEPARATOR);
      const completed = parts
        .slice(0, -1)
        .filter(part => part.trim())
        .map(part => ({ part, e164: schema.safeParse(part).data }));
      const invalidParts = completed
        .filter(({ e164 }) => !e164)
        .map(({ part }) => part);
      addNumbers(
        completed.flatMap(({ e164 }) => e164 ?? []),
        [...invalidParts, ...parts.slice(-1)].join(',').trimStart(),
      );
    },
    addNumber: e164 => addNumbers([e164], ''),
    removeNumber: e164 =>
      setChosenNumbers(chosen => chosen.filter(number => number !== e164)),
  };
}
