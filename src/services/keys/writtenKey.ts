import {
  fromBase32crockford,
  toBase32crockford,
} from '@exodus/bytes/base32.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { AppError } from '../../../common/errors';
import { addVersion, KEY_BYTES } from '../crypto/bytes';

const FORMAT_VERSION = 1;
const CHECKSUM_BYTES = 2;
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** x^5 + x^2 + 1, which is primitive over GF(2). */
const FIELD_POLYNOMIAL = 0b100101;
const GROUP_DATA_LENGTH = 4;
const GROUP_LENGTH = GROUP_DATA_LENGTH + 1;
const GROUP_COUNT = 14;
const WRITTEN_LENGTH = GROUP_COUNT * GROUP_LENGTH;
/** White space, punctuation, dashes, and the invisible marks that pasting adds. */
const SEPARATOR_PATTERN = /[\s.,:;/_()"'\u00ad\u200b-\u206f\u2212-]/g;

/** `groupNumber` counts from 1. */
export type KeyProblem =
  | { type: 'character'; groupNumber: number; character: string }
  | { type: 'group'; groupNumber: number }
  | { type: 'tooShort' | 'tooLong'; count: number }
  | { type: 'checksum' };

export type ParsedKey =
  | { key: Uint8Array; problem?: undefined }
  | { key?: undefined; problem: KeyProblem };

/** Drops an incomplete last group. */
const splitGroups = (text: string, length: number): string[] =>
  Array.from({ length: Math.floor(text.length / length) }, (_, index) =>
    text.slice(index * length, (index + 1) * length),
  );

/**
 * Evaluates the group as a polynomial over GF(32). Each position has its own
 * weight, so any one wrong character, two swapped ones, or a moved group is detected.
 */
function appendCheckCharacter(data: string, groupIndex: number): string {
  const values = [
    groupIndex,
    ...[...data].map(character => ALPHABET.indexOf(character)),
  ];
  const check = values.reduce((sum, value) => {
    const product = (sum ^ value) << 1;
    return product < ALPHABET.length ? product : product ^ FIELD_POLYNOMIAL;
  }, 0);

  return data + ALPHABET[check];
}

function encodeGroups(key: Uint8Array): string[] {
  const payload = addVersion(FORMAT_VERSION, key);
  const data = toBase32crockford(
    concatBytes(payload, sha256(payload).subarray(0, CHECKSUM_BYTES)),
  );
  return splitGroups(data, GROUP_DATA_LENGTH).map(appendCheckCharacter);
}

export const formatRecoveryKey = (key: Uint8Array): string =>
  encodeGroups(key).join(' ');

const getGroupData = (group: string): string =>
  group.slice(0, GROUP_DATA_LENGTH);

function findTypo(characters: string): KeyProblem | null {
  const invalidIndex = [...characters].findIndex(
    character => !ALPHABET.includes(character),
  );
  if (invalidIndex >= 0 && invalidIndex < WRITTEN_LENGTH) {
    return {
      type: 'character',
      groupNumber: Math.floor(invalidIndex / GROUP_LENGTH) + 1,
      character: [...characters][invalidIndex],
    };
  }
  const groupIndex = splitGroups(
    characters.slice(0, WRITTEN_LENGTH),
    GROUP_LENGTH,
  ).findIndex(
    (group, index) =>
      appendCheckCharacter(getGroupData(group), index) !== group,
  );
  if (groupIndex >= 0) {
    return { type: 'group', groupNumber: groupIndex + 1 };
  }
  const excessCount = characters.length - WRITTEN_LENGTH;
  return excessCount === 0
    ? null
    : {
        type: excessCount > 0 ? 'tooLong' : 'tooShort',
        count: Math.abs(excessCount),
      };
}

/** The screen numbers the groups. A key starts with 0, so a leading 1 can only be such a number. */
function removeGroupNumbers(words: string[]): string[] {
  const isGroupNumber = (word: string, index: number): boolean =>
    word === String(index / 2 + 1);
  return isGroupNumber(words[0], 0)
    ? words.filter((word, index) => !isGroupNumber(word, index))
    : words;
}

/** Accepts any case and spacing, and reads O as 0, and I and L as 1. */
export function parseRecoveryKey(text: string): ParsedKey {
  const words = text.split(SEPARATOR_PATTERN).filter(Boolean);
  const characters = removeGroupNumbers(words)
    .join('')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
  const problem = findTypo(characters);
  if (problem) {
    return { problem };
  }
  const data = splitGroups(characters, GROUP_LENGTH).map(getGroupData).join('');
  const key = fromBase32crockford(data).slice(1, 1 + KEY_BYTES);
  return encodeGroups(key).join('') === characters
    ? { key }
    : { problem: { type: 'checksum' } };
}

export function requireRecoveryKey(text: string): Uint8Array {
  const { key, problem } = parseRecoveryKey(text);
  if (problem) {
    throw new AppError(
      'INVALID_RECOVERY_KEY',
      `recovery key failed the "${problem.type}" check`,
    );
  }
  return key;
}
