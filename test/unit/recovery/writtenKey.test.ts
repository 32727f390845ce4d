import fc from 'fast-check';
import {
  formatRecoveryKey,
  parseRecoveryKey,
} from '../../../src/services/keys/writtenKey';

const ALPHABET = [...'0123456789ABCDEFGHJKMNPQRSTVWXYZ'];
const keys = fc.uint8Array({ minLength: 32, maxLength: 32 });
const indexes = fc.nat(69);

const assertProperty = (...parameters) =>
  fc.assert(fc.property(...parameters), { seed: 7, numRuns: 300 });
const listCharacters = key => [...formatRecoveryKey(key).replaceAll(' ', '')];
const findProblem = characters => parseRecoveryKey(characters.join('')).problem;
const getGroupNumber = index => Math.floor(index / 5) + 1;

test('the written form of a known key never changes', () => {
  expect(
    formatRecoveryKey(Uint8Array.from({ length: 32 }, (_, index) => index)),
  ).toBe(
    '04005 20G3C 0G2GK C1R86 1450N P30DH 1R7HB 048JT 2CA18 A5GQN 30CH0 M6RW2 3MF16 YJ8HC',
  );
});

test('a key is accepted in any case and spacing', () => {
  const decoration = fc.tuple(
    fc.boolean(),
    fc.constantFrom('', ' ', '-', '–', '\r\n', '\t', '\u00a0', '\u2068', '.'),
  );
  assertProperty(
    keys,
    fc.array(decoration, { minLength: 70, maxLength: 70 }),
    (key, decorations) => {
      const text = listCharacters(key)
        .map((character, index) => {
          const [isLowerCase, separator] = decorations[index];
          return (
            separator + (isLowerCase ? character.toLowerCase() : character)
          );
        })
        .join('');
      expect([...parseRecoveryKey(text).key]).toEqual([...key]);
    },
  );
});

test('a key is accepted with the group numbers that the screen shows', () => {
  assertProperty(keys, fc.constantFrom(' ', '. ', ') '), (key, separator) => {
    const text = formatRecoveryKey(key)
      .split(' ')
      .map((group, index) => `${index + 1}${separator}${group}`)
      .join('\n');
    expect([...parseRecoveryKey(text).key]).toEqual([...key]);
  });
});

test('look-alike letters are read as digits', () => {
  assertProperty(keys, fc.constantFrom('I', 'l'), (key, letter) => {
    const text = formatRecoveryKey(key)
      .replaceAll('0', 'o')
      .replaceAll('1', letter);
    expect([...parseRecoveryKey(text).key]).toEqual([...key]);
  });
});

test('one wrong character is reported with its group', () => {
  assertProperty(
    keys,
    indexes,
    fc.constantFrom(...ALPHABET),
    (key, index, character) => {
      const characters = listCharacters(key);
      fc.pre(characters[index] !== character);
      expect(findProblem(characters.with(index, character))).toEqual({
        type: 'group',
        groupNumber: getGroupNumber(index),
      });
    },
  );
});

test('two swapped characters are reported with the group of the first', () => {
  assertProperty(
    keys,
    fc.nat(65),
    fc.integer({ min: 1, max: 4 }),
    (key, index, distance) => {
      const characters = listCharacters(key);
      const [first, second] = [characters[index], characters[index + distance]];
      fc.pre(first !== second);
      expect(
        findProblem(
          characters.with(index, second).with(index + distance, first),
        ),
      ).toEqual({
        type: 'group',
        groupNumber: getGroupNumber(index),
      });
    },
  );
});

test('two swapped groups are reported', () => {
  assertProperty(keys, fc.nat(12), (key, index) => {
    const groups = formatRecoveryKey(key).split(' ');
    expect(
      findProblem(groups.toSpliced(index, 2, groups[index + 1], groups[index])),
    ).toEqual({ type: 'group', groupNumber: index + 1 });
  });
});

test('a character outside the alphabet is named', () => {
  assertProperty(
    keys,
    indexes,
    fc.constantFrom('U', '#', 'É', '🔑'),
    (key, index, character) => {
      expect(findProblem(listCharacters(key).with(index, character))).toEqual({
        type: 'character',
        character,
        groupNumber: getGroupNumber(index),
      });
    },
  );
});

test('a correct prefix is reported only as too short', () => {
  assertProperty(keys, indexes, (key, length) => {
    expect(findProblem(listCharacters(key).slice(0, length))).toEqual({
      type: 'tooShort',
      count: 70 - length,
    });
  });
});

test('a valid group from another key fails the checksum', () => {
  const [groups, otherGroups] = [1, 2].map(byte =>
    formatRecoveryKey(new Uint8Array(32).fill(byte)).split(' '),
  );
  expect(findProblem(groups.with(5, otherGroups[5]))).toEqual({
    type: 'checksum',
  });
});

test('arbitrary text gives a problem and never throws', () => {
  assertProperty(fc.string({ unit: 'binary', maxLength: 100 }), text => {
    expect(parseRecoveryKey(text).problem).toBeDefined();
  });
});
