/* eslint no-bitwise: off -- SMPP packs flags into esm_class and data_coding. */
import type { PduFields } from 'smpp';
import type { CarrierAddressType } from '../../../../common/dialling';
import { splitSms } from '../../../../common/smsEncoding';
import type { SmsSegment } from '../../../../common/smsEncoding';

export interface CarrierAddress {
  address: string;
  type: CarrierAddressType;
}

export interface Concatenation {
  reference: number;
  count: number;
  /** From 1. */
  position: number;
}

export interface IncomingSms {
  source: CarrierAddress;
  destination: CarrierAddress;
  segment: SmsSegment;
  concatenation: Concatenation | null;
}

const HEADER_INDICATOR = 0x40;
const MESSAGE_TYPE_MASK = 0x3c;
/** "Short Message Type 0", which a handset discards without showing. */
const SILENT_PROTOCOL_ID = 0x40;
const INTERNATIONAL_TYPE_OF_NUMBER = 1;
const E164_NUMBERING_PLAN = 1;
const CONCATENATION_ELEMENT = { eightBit: 0x00, sixteenBit: 0x08 };
const DATA_CODINGS = { 'GSM-7': 0, 'UCS-2': 8 };
const CHARSET_BY_DATA_CODING: Record<number, string> = {
  1: 'latin1',
  3: 'latin1',
  6: 'iso-8859-5',
  7: 'iso-8859-8',
};

/** The message fields of each segment. `reference` is the same for a repeat, so that a handset drops duplicates. */
export function buildSegmentFields(
  text: string,
  reference: number,
): PduFields[] {
  const segments = splitSms(text);
  const isConcatenated = segments.length > 1;
  return segments.map(({ encoding, bytes }, index) => {
    const header = isConcatenated
      ? [
          5,
          CONCATENATION_ELEMENT.eightBit,
          3,
          reference % 256,
          segments.length,
          index + 1,
        ]
      : [];
    return {
      esm_class: isConcatenated ? HEADER_INDICATOR : 0,
      data_coding: DATA_CODINGS[encoding],
      short_message: Buffer.from([...header, ...bytes]),
    };
  });
}

/** `from` and `to` are E.164. */
export const buildAddressFields = (from: string, to: string): PduFields => ({
  source_addr_ton: INTERNATIONAL_TYPE_OF_NUMBER,
  source_addr_npi: E164_NUMBERING_PLAN,
  source_addr: from.slice(1),
  dest_addr_ton: INTERNATIONAL_TYPE_OF_NUMBER,
  dest_addr_npi: E164_NUMBERING_PLAN,
  destination_addr: to.slice(1),
});

const readAddress = (address = '', typeOfNumber = 0): CarrierAddress => ({
  address,
  type:
    (['unknown', 'international', 'national'] as const)[typeOfNumber] ??
    'unknown',
});

function findHeaderConcatenation(header: Buffer): Concatenation | null {
  for (let offset = 0; offset + 2 <= header.length;) {
    const identifier = header[offset];
    const value = header.subarray(offset + 2, offset + 2 + header[offset + 1]);
    const referenceLength = value.length - 2;
    if (
      (identifier === CONCATENATION_ELEMENT.eightBit &&
        referenceLength === 1) ||
      (identifier === CONCATENATION_ELEMENT.sixteenBit && referenceLength === 2)
    ) {
      return {
        reference: value.readUIntBE(0, referenceLength),
        count: value[referenceLength],
        position: value[referenceLength + 1],
      };
    }
    offset += 2 + value.length;
  }
  return null;
}

/** TS 23.040 has a receiver ignore an element whose position is out of range. */
function readConcatenation(
  fields: PduFields,
  header: Buffer,
): Concatenation | null {
  const concatenation = findHeaderConcatenation(header) ?? {
    reference: fields.sar_msg_ref_num ?? 0,
    count: fields.sar_total_segments ?? 0,
    position: fields.sar_segment_seqnum ?? 0,
  };
  const { count, position } = concatenation;
  return count > 1 && position >= 1 && position <= count ? concatenation : null;
}

/** Maps the TS 23.038 coding groups (flash, voicemail indications) to SMPP's plain values. */
function normaliseDataCoding(dataCoding: number): number {
  if (dataCoding < 0x10) {
    return dataCoding;
  }
  if (dataCoding < 0xc0) {
    return dataCoding & 0x0c;
  }
  if (dataCoding >= 0xf0) {
    return dataCoding & 0x04;
  }
  return DATA_CODINGS[dataCoding >= 0xe0 ? 'UCS-2' : 'GSM-7'];
}

function readSegment(dataCoding: number, bytes: Buffer): SmsSegment | null {
  if (dataCoding === DATA_CODINGS['GSM-7']) {
    return { encoding: 'GSM-7', bytes };
  }
  if (dataCoding === DATA_CODINGS['UCS-2']) {
    return { encoding: 'UCS-2', bytes };
  }
  const charset = CHARSET_BY_DATA_CODING[dataCoding];
  if (!charset) {
    return null;
  }
  const text = new TextDecoder(charset).decode(bytes);
  return { encoding: 'UCS-2', bytes: Buffer.from(text, 'utf16le').swap16() };
}

export const readUserData = (fields: PduFields): Buffer =>
  fields.message_payload?.length
    ? fields.message_payload
    : (fields.short_message ?? Buffer.alloc(0));

export const isReceipt = (fields: PduFields): boolean =>
  ((fields.esm_class ?? 0) & MESSAGE_TYPE_MASK) !== 0;

/** Null for what a handset would not show: binary data and silent pings. */
export function parseIncomingSms(fields: PduFields): IncomingSms | null {
  const userData = readUserData(fields);
  const hasHeader = ((fields.esm_class ?? 0) & HEADER_INDICATOR) !== 0;
  const headerEnd = hasHeader && userData.length > 0 ? userData[0] + 1 : 0;
  const segment = readSegment(
    normaliseDataCoding(fields.data_coding ?? 0),
    userData.subarray(headerEnd),
  );
  if (!segment || fields.protocol_id === SILENT_PROTOCOL_ID) {
    return null;
  }
  return {
    source: readAddress(fields.source_addr, fields.source_addr_ton),
    destination: readAddress(fields.destination_addr, fields.dest_addr_ton),
    segment,
    concatenation: readConcatenation(fields, userData.subarray(1, headerEnd)),
  };
}
