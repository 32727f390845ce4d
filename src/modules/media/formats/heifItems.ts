import {
  assertFormat,
  createRange,
  createUintReader,
  hasFlag,
  readBytes,
  readLatin1,
  readUint,
} from './binary';
import { findPayload, parseBoxes, requirePayload } from './boxes';
import type { Segment } from './types';

const MAX_ITEM_COUNT = 2000;
const MAX_EXTENT_COUNT = 16;
const IDAT_METHOD = 1;

export interface ItemReference {
  type: string;
  fromId: number;
  toIds: number[];
}

export interface PropertyAssociation {
  /** A 1-based index into the `ipco` box. */
  index: number;
  isEssential: boolean;
}

function readList<Entry>(count: number, readEntry: () => Entry): Entry[] {
  assertFormat(count <= MAX_ITEM_COUNT, 'the HEIF file has too many items');
  return Array.from({ length: count }, readEntry);
}

/** Version 0 of most item boxes has 16-bit ids and counts. */
const getIdSize = (payload: Uint8Array): number => (payload[0] === 0 ? 2 : 4);

export function readPrimaryId(meta: Uint8Array): number {
  const pitm = requirePayload(meta, 'pitm');
  return readUint(pitm, 4, getIdSize(pitm));
}

export function readItemTypes(meta: Uint8Array): Map<number, string> {
  const iinf = requirePayload(meta, 'iinf');
  return new Map(
    parseBoxes(iinf.subarray(4 + getIdSize(iinf))).map(({ payload }) => {
      const idSize = payload[0] === 3 ? 4 : 2;
      return [readUint(payload, 4, idSize), readLatin1(payload, 6 + idSize, 4)];
    }),
  );
}

export function readReferences(meta: Uint8Array): ItemReference[] {
  const iref = findPayload(meta, 'iref') ?? new Uint8Array(0);
  const idSize = getIdSize(iref);
  return parseBoxes(iref.subarray(4)).map(({ type, payload }) => {
    const readNext = createUintReader(payload, 0);
    const fromId = readNext(idSize);
    const toIds = readList(readNext(2), () => readNext(idSize));
    return { type, fromId, toIds };
  });
}

export function readAssociations(
  meta: Uint8Array,
): Map<number, PropertyAssociation[]> {
  const ipma = requirePayload(meta, 'iprp', 'ipma');
  const entrySize = hasFlag(readUint(ipma, 1, 3), 1) ? 2 : 1;
  const essentialFlag = 256 ** entrySize / 2;
  const readNext = createUintReader(ipma, 4);
  function readAssociation(): PropertyAssociation {
    const entry = readNext(entrySize);
    return {
      index: entry % essentialFlag,
      isEssential: entry >= essentialFlag,
    };
  }
  return new Map(
    readList(readNext(4), () => [
      readNext(getIdSize(ipma)),
      readList(readNext(1), readAssociation),
    ]),
  );
}

/** Each item's extents, as ranges of the file or as bytes of the `idat` box. */
export function readItemData(
  meta: Uint8Array,
  fileSize: number,
): Map<number, Segment[]> {
  const iloc = requirePayload(meta, 'iloc');
  const idat = findPayload(meta, 'idat') ?? new Uint8Array(0);
  const version = iloc[0];
  const idSize = version < 2 ? 2 : 4;
  const readNext = createUintReader(iloc, 4);
  const splitNibbles = (byte: number): number[] => [
    Math.floor(byte / 16),
    byte % 16,
  ];
  const [offsetSize, lengthSize] = splitNibbles(readNext(1));
  const [baseOffsetSize, indexSize] = splitNibbles(readNext(1));

  return new Map(
    readList(readNext(idSize), () => {
      const id = readNext(idSize);
      const constructionMethod = readNext(version === 0 ? 0 : 2);
      const dataReferenceIndex = readNext(2);
      assertFormat(
        constructionMethod <= IDAT_METHOD && dataReferenceIndex === 0,
        'an item is stored outside the file',
      );
      const baseOffset = readNext(baseOffsetSize);
      const extentCount = readNext(2);
      assertFormat(
        extentCount <= MAX_EXTENT_COUNT,
        'an item has too many extents',
      );
      const extents = readList(extentCount, () => {
        readNext(version === 0 ? 0 : indexSize);
        const offset = baseOffset + readNext(offsetSize);
        const length = readNext(lengthSize);
        return constructionMethod === IDAT_METHOD
          ? readBytes(idat, offset, length)
          : createRange(offset, length, fileSize);
      });
      return [id, extents];
    }),
  );
}
