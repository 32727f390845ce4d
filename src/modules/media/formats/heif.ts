import { concatBytes } from '@noble/hashes/utils.js';
import {
  assertFormat,
  encodeLatin1,
  encodeUint,
  orientDimensions,
  readLatin1,
  readUint,
  startsWith,
} from './binary';
import {
  BOX_HEADER_BYTES,
  buildBox,
  buildBoxHeader,
  listTopLevelBoxes,
  parseBoxes,
  requirePayload,
} from './boxes';
import type { Box } from './boxes';
import {
  readAssociations,
  readItemData,
  readItemTypes,
  readPrimaryId,
  readReferences,
} from './heifItems';
import type { ItemReference, PropertyAssociation } from './heifItems';
import { stripIccProfile } from './icc';
import { getTotalLength } from './segments';
import type { ByteSource, Dimensions, Segment, StrippedMedia } from './types';

interface Item {
  id: number;
  type: string;
  extents: Segment[];
  associations: PropertyAssociation[];
}

/** The primary item comes first. */
interface HeifImage {
  items: Item[];
  references: ItemReference[];
  properties: Box[];
}

const IMAGE_ITEM_TYPE = /hvc1|av01|grid|iden|iovl/;
const IMAGE_PROPERTY_TYPE =
  /hvcC|av1C|ispe|irot|imir|clap|pixi|pasp|colr|auxC|clli|mdcv|a1op|a1lx|lsel/;
const ALPHA_URN = /auxid:1\0|auxiliary:alpha/;
const ESSENTIAL_FLAG = 0x8000;

const buildFullBox = (
  type: string,
  { version = 0, flags = 0 }: { version?: number; flags?: number },
  ...fields: Uint8Array[]
): Uint8Array =>
  buildBox(type, encodeUint(version, 1), encodeUint(flags, 3), ...fields);

const encodeUint16s = (...values: number[]): Uint8Array =>
  concatBytes(...values.map(value => encodeUint(value, 2)));

/** A removed property becomes a `free` box, so that the others keep their indexes. */
function stripProperty({ type, bytes, payload }: Box): Uint8Array {
  if (type === 'colr' && !startsWith(payload, 'nclx')) {
    const profile = stripIccProfile(payload.subarray(4));
    return profile
      ? buildBox(type, payload.subarray(0, 4), profile)
      : buildBox('free');
  }
  return IMAGE_PROPERTY_TYPE.test(type) ? bytes : buildBox('free');
}

/** Selects the primary image, its alpha plane and their tiles. */
function selectImage(meta: Uint8Array, fileSize: number): HeifImage {
  const properties = parseBoxes(requirePayload(meta, 'iprp', 'ipco')).flatMap(
    property => parseBoxes(stripProperty(property)),
  );
  const allAssociations = readAssociations(meta);
  const getAssociations = (id: number): PropertyAssociation[] =>
    (allAssociations.get(id) ?? []).filter(({ index }) =>
      IMAGE_PROPERTY_TYPE.test(properties[index - 1]?.type ?? ''),
    );
  const isAlphaPlane = (id: number): boolean =>
    getAssociations(id).some(({ index }) =>
      ALPHA_URN.test(readLatin1(properties[index - 1].payload, 4, 64)),
    );

  const primaryId = readPrimaryId(meta);
  const references = readReferences(meta);
  const ids = new Set([primaryId]);
  references
    .filter(({ type, toIds }) => type === 'auxl' && toIds.includes(primaryId))
    .filter(({ fromId }) => isAlphaPlane(fromId))
    .forEach(({ fromId }) => ids.add(fromId));
  const inputIds = new Map(
    references
      .filter(({ type }) => type === 'dimg')
      .map(({ fromId, toIds }) => [fromId, toIds]),
  );
  // A Set's iteration includes the ids that are added during it.
  ids.forEach(id => inputIds.get(id)?.forEach(inputId => ids.add(inputId)));

  const types = readItemTypes(meta);
  const data = readItemData(meta, fileSize);
  const items = [...ids].map(id => {
    const type = types.get(id) ?? '';
    assertFormat(
      IMAGE_ITEM_TYPE.test(type) && id < 2 ** 16,
      `item ${id} is not a supported image`,
    );
    const extents = data.get(id) ?? [];
    return { id, type, extents, associations: getAssociations(id) };
  });
  return {
    items,
    properties,
    references: references.filter(({ fromId, toIds }) =>
      [fromId, ...toIds].every(id => ids.has(id)),
    ),
  };
}

function buildIloc(items: Item[], dataOffset: number): Uint8Array {
  let offset = dataOffset;
  const entries = items.map(({ id, extents }) => {
    const length = getTotalLength(extents);
    offset += length;
    // Data reference 0 is this file, and the item has one extent.
    return concatBytes(
      encodeUint16s(id, 0, 1),
      encodeUint(offset - length, 4),
      encodeUint(length, 4),
    );
  });
  // 4-byte offsets and lengths, and no base offset.
  const fieldSizes = Uint8Array.of(0x44, 0);
  const itemCount = encodeUint(items.length, 2);
  return buildFullBox('iloc', {}, fieldSizes, itemCount, ...entries);
}

function buildIprp({ items, properties }: HeifImage): Uint8Array {
  const entries = items.map(({ id, associations }) =>
    concatBytes(
      encodeUint(id, 2),
      encodeUint(associations.length, 1),
      ...associations.map(({ index, isEssential }) =>
        encodeUint(index + (isEssential ? ESSENTIAL_FLAG : 0), 2),
      ),
    ),
  );
  return buildBox(
    'iprp',
    buildBox('ipco', ...properties.map(property => property.bytes)),
    buildFullBox('ipma', { flags: 1 }, encodeUint(items.length, 4), ...entries),
  );
}

function buildMeta(image: HeifImage, dataOffset: number): Uint8Array {
  const { items, references } = image;
  const itemInfos = items.map(({ id, type }, index) =>
    buildFullBox(
      'infe',
      // Flag 1 hides the items that only make up the primary image.
      { version: 2, flags: index === 0 ? 0 : 1 },
      encodeUint16s(id, 0),
      encodeLatin1(`${type}\0`),
    ),
  );
  const referenceBoxes = references.map(({ type, fromId, toIds }) =>
    buildBox(type, encodeUint16s(fromId, toIds.length, ...toIds)),
  );
  return buildFullBox(
    'meta',
    {},
    buildFullBox('hdlr', {}, encodeLatin1('\0\0\0\0pict'), new Uint8Array(13)),
    buildFullBox('pitm', {}, encodeUint(items[0].id, 2)),
    buildFullBox('iinf', {}, encodeUint(items.length, 2), ...itemInfos),
    buildFullBox('iref', {}, ...referenceBoxes),
    buildIprp(image),
    buildIloc(items, dataOffset),
  );
}

function readDimensions({ items, properties }: HeifImage): Dimensions {
  const findProperty = (type: string): Uint8Array | undefined =>
    items[0].associations
      .map(({ index }) => properties[index - 1])
      .find(property => property.type === type)?.payload;
  const ispe = findProperty('ispe');
  assertFormat(ispe, 'the primary item has no ispe property');
  return orientDimensions(
    { width: readUint(ispe, 4, 4), height: readUint(ispe, 8, 4) },
    (findProperty('irot')?.[0] ?? 0) % 2 === 1,
  );
}

async function readTopLevelPayload(
  source: ByteSource,
  type: string,
): Promise<Uint8Array> {
  const box = (await listTopLevelBoxes(source)).find(
    candidate => candidate.type === type,
  );
  assertFormat(box, `the ${type} box is missing`);
  return source.read(box.start + box.headerSize, box.size - box.headerSize);
}

/**
 * Handles HEIC and AVIF. Writes a new file from the primary image alone, which
 * leaves out EXIF, XMP, thumbnails, depth maps and motion-photo video.
 */
export async function stripHeif(source: ByteSource): Promise<StrippedMedia> {
  const ftyp = buildBox('ftyp', await readTopLevelPayload(source, 'ftyp'));
  const meta = (await readTopLevelPayload(source, 'meta')).subarray(4);
  const image = selectImage(meta, source.size);
  const extents = image.items.flatMap(item => item.extents);
  const dataLength = getTotalLength(extents);
  assertFormat(
    dataLength > 0 && dataLength <= source.size,
    'the item extents are empty or overlap',
  );
  const metaSize = buildMeta(image, 0).length;
  const isAvif = image.items.some(item => item.type === 'av01');
  return {
    mimeType: isAvif ? 'image/avif' : 'image/heic',
    dimensions: readDimensions(image),
    segments: [
      ftyp,
      buildMeta(image, ftyp.length + metaSize + BOX_HEADER_BYTES),
      buildBoxHeader('mdat', BOX_HEADER_BYTES + dataLength),
      ...extents,
    ],
  };
}
