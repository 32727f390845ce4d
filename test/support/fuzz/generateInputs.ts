import fc from 'fast-check';
import { z } from 'zod';

const SEED = 8;
const INVALID_SAMPLE_COUNT = 8;
/** Longer arrays and strings would mostly test the size limit of a request. */
const MAX_GENERATED_LENGTH = 20_000;
const MAX_GENERATED_ITEM_COUNT = 501;

const WRONG_TYPES = [undefined, null, true, 7, 'text', [], {}, [[null]]];
const HOSTILE_NUMBERS = [-1, 0, 0.5, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 1e308];
const HOSTILE_STRINGS = [
  '',
  ' ',
  '\0',
  '\ud800',
  '\r\nBcc: x',
  `'"%_\\{,}`,
  '__proto__',
  '../..',
  '00000000-0000-0000-0000-000000000000',
];

const listAlternatives = schema =>
  schema.anyOf ??
  schema.oneOf ??
  [schema.type].flat().map(type => ({ ...schema, type }));

const listPatterns = schema =>
  (schema.allOf ?? [schema]).flatMap(({ pattern }) =>
    pattern ? new RegExp(pattern, pattern.includes('\\p{') ? 'u' : '') : [],
  );

const listBoundaries = (limit, maxLimit = Infinity) =>
  Math.abs(limit) < maxLimit ? [limit - 1, limit, limit + 1] : [];

let idCount = 0;
const createId = () =>
  `11111111-1111-4111-8111-${String(++idCount).padStart(12, '0')}`;

const samplesByPattern = new Map();

function samplePattern(pattern) {
  if (!samplesByPattern.has(pattern.source)) {
    const samples = fc.sample(fc.stringMatching(pattern), {
      seed: SEED,
      numRuns: 1,
    });
    samplesByPattern.set(pattern.source, samples[0]);
  }
  return samplesByPattern.get(pattern.source);
}

function buildString(schema, knownValue = '') {
  const { minLength = 1, maxLength = Infinity } = schema;
  const patterns = listPatterns(schema);
  const candidates = [
    knownValue,
    'a'.repeat(minLength),
    createId(),
    'landlord@outside.test',
  ];
  return (
    candidates.find(
      text =>
        text.length >= minLength &&
        text.length <= maxLength &&
        patterns.every(pattern => pattern.test(text)),
    ) ?? samplePattern(patterns[0])
  );
}

/** A value that has every optional field. `knownValues` gives strings by field name. */
function buildValidValue(jsonSchema, knownValues, fieldName = '') {
  const [schema] = listAlternatives(jsonSchema);
  if ('const' in schema || schema.enum) {
    return schema.const ?? schema.enum[0];
  }
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {}).map(([name, property]) => [
          name,
          buildValidValue(property, knownValues, name),
        ]),
      );
    case 'array':
      return [buildValidValue(schema.items, knownValues, fieldName)];
    case 'string':
      return buildString(schema, knownValues[fieldName]);
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 0, 0);
    case 'boolean':
      return true;
    default:
      throw new Error(`no value can be built for ${JSON.stringify(schema)}`);
  }
}

function listTypedMutants(schema, value, knownValues) {
  switch (schema.type) {
    case 'object':
      return Object.entries(schema.properties ?? {}).flatMap(
        ([name, property]) =>
          listMutants(property, knownValues, name).map(mutant => ({
            ...buildValidValue(schema, knownValues),
            [name]: mutant,
          })),
      );
    case 'array':
      return [
        2,
        ...listBoundaries(schema.maxItems, MAX_GENERATED_ITEM_COUNT),
      ].map(length => Array(length).fill(value[0]));
    case 'string':
      return [
        ...HOSTILE_STRINGS,
        `${value}\0`,
        `\udfff${value}`,
        value.toUpperCase(),
        ...listBoundaries(schema.maxLength, MAX_GENERATED_LENGTH).flatMap(
          length => ['A'.repeat(length), '€'.repeat(length)],
        ),
      ];
    case 'boolean':
      return [false];
    default:
      return [
        ...HOSTILE_NUMBERS,
        ...listBoundaries(schema.minimum),
        ...listBoundaries(schema.maximum),
      ];
  }
}

/** Values that differ from a valid one at exactly one path. */
function listMutants(jsonSchema, knownValues, fieldName = '') {
  const typedMutants = listAlternatives(jsonSchema)
    .filter(schema => schema.type !== 'null')
    .flatMap(schema => [
      ...listTypedMutants(
        schema,
        buildValidValue(schema, knownValues, fieldName),
        knownValues,
      ),
      ...(schema.items
        ? listMutants(schema.items, knownValues, fieldName).map(item => [item])
        : []),
    ]);
  return [...WRONG_TYPES, ...typedMutants];
}

/** Every mutant that `schema` accepts, since those reach the handler, and a seeded sample of the rest. */
export function generateInputs(schema, knownValues) {
  const jsonSchema = z.toJSONSchema(schema, { io: 'input' });
  const validValue = buildValidValue(jsonSchema, knownValues);
  schema.parse(validValue);
  const accepted = [validValue];
  const refused = [];
  for (const mutant of listMutants(jsonSchema, knownValues)) {
    (schema.safeParse(mutant).success ? accepted : refused).push(mutant);
  }
  return {
    accepted,
    refused: fc.sample(fc.constantFrom(...refused), {
      seed: SEED,
      numRuns: INVALID_SAMPLE_COUNT,
      unbiased: true,
    }),
  };
}
