import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import type { CountryCode } from 'libphonenumber-js/max';
import { COUNTRIES } from '../../../../common/dialling';
import { foldText } from '../../../../common/foldText';
import type { NumbersTable } from '../../modules/numbers/tables';
import { parseCountry } from './parseCountry';
import { RowError, readTable } from './readTable';
import type { Cell, Row } from './readTable';

export type StockNumber = Omit<NumbersTable, 'availableAt' | 'sampleKey'>;
type Capabilities = Pick<StockNumber, 'hasVoice' | 'hasSms' | 'hasMms'>;

/** For rows that do not state these themselves. */
export interface NumberDefaults {
  country?: CountryCode;
  capabilities?: Capabilities;
}

const HEADINGS = {
  number:
    /^((tele)?phone( ?numbers?| no)?|(did |e ?164 )?numbers?( e ?164)?|numero( de telephone)?|e ?164|dids?|ddi|tn|msisdn)$/,
  country: /^((iso )?country( iso| code| name)?|iso|pays)$/,
  voice: /^(has )?(voice|calls?|voix)( enabled| capable)?$/,
  sms: /^(has )?(sms|texts?)( enabled| capable)?$/,
  mms: /^(has )?mms( enabled| capable)?$/,
  capabilities: /^(capabilities|features)$/,
  reference: /^(provider |carrier )?(ref|reference|s?id)$/,
};

type NumberRow = Row<keyof typeof HEADINGS>;

const TRUE_VALUE = /^(y|yes|t|true|1([.,]0+)?|x|on|enabled|oui|vrai|✓|✔)$/;
const FALSE_VALUE = /^(|n|no|f|false|0([.,]0+)?|-|n\/a|off|disabled|non|faux)$/;

function parseFlag(cell: Cell | undefined): boolean {
  if (!cell || FALSE_VALUE.test(foldText(cell.value))) {
    return false;
  }
  if (!TRUE_VALUE.test(foldText(cell.value))) {
    throw new RowError(
      `${cell.heading} is "${cell.value}"; expected yes or no`,
    );
  }
  return true;
}

export function parseCapabilityList(text: string): Capabilities {
  const names = text
    .toLowerCase()
    .split(/[^a-z]+/)
    .filter(Boolean);
  if (
    !names.every(name => ['voice', 'sms', 'mms', 'fax', 'and'].includes(name))
  ) {
    throw new RowError(`"${text}" is not a list of voice, sms and mms`);
  }
  return {
    hasVoice: names.includes('voice'),
    hasSms: names.includes('sms'),
    hasMms: names.includes('mms'),
  };
}

function parseCapabilities(
  row: NumberRow,
  defaults: NumberDefaults,
): Capabilities {
  if (row.voice || row.sms || row.mms) {
    return {
      hasVoice: parseFlag(row.voice),
      hasSms: parseFlag(row.sms),
      hasMms: parseFlag(row.mms),
    };
  }
  if (row.capabilities) {
    return parseCapabilityList(row.capabilities.value);
  }
  if (!defaults.capabilities) {
    throw new Error(
      'The file has no voice, sms or mms column. Add them, or pass --capabilities voice,sms',
    );
  }
  return defaults.capabilities;
}

function parseNumber(
  row: NumberRow,
  defaults: NumberDefaults,
): Pick<StockNumber, 'e164' | 'country'> {
  const text = row.number?.value ?? '';
  if (/^[\d.,]+e\+?\d+$/i.test(text)) {
    throw new RowError(
      `"${text}" was rounded by a spreadsheet; format the column as text and export it again`,
    );
  }
  const statedCountry = row.country?.value
    ? parseCountry(row.country.value)
    : undefined;
  const defaultCountry = statedCountry ?? defaults.country;
  // A numeric cell loses its plus sign, and may gain a decimal part or grouping commas.
  const digits = text
    .replace(/^(\d{9,}|[\d,]{11,})[.,]00?$/, '$1')
    .replaceAll(',', '');
  const number = [digits, digits.replace(/^(00|011)?(?=\d)/, '+')]
    .map(candidate =>
      parsePhoneNumberFromString(candidate, { defaultCountry, extract: false }),
    )
    .find(candidate => candidate?.isValid() && !candidate.ext);
  const country = COUNTRIES.find(supported => supported === number?.country);
  if (!number || !country) {
    throw new RowError(
      `"${text}" is not a valid number in ${COUNTRIES.join(', ')}` +
        (defaultCountry
          ? ''
          : '; national numbers need a country column or --country'),
    );
  }
  if (statedCountry && statedCountry !== country) {
    throw new RowError(
      `${number.number} belongs to ${country}, not ${statedCountry}`,
    );
  }
  if (number.getType() === 'PREMIUM_RATE') {
    throw new RowError(`${number.number} is a premium-rate number`);
  }
  return { e164: number.number, country };
}

export function readNumbers(
  file: Buffer,
  defaults: NumberDefaults = {},
): StockNumber[] {
  return readTable(file, {
    headings: HEADINGS,
    isHeader: columns => columns.includes('number'),
    exampleHeader: 'number,country,voice,sms,mms',
    parseRow(row): StockNumber {
      const number = parseNumber(row, defaults);
      const capabilities = parseCapabilities(row, defaults);
      if (!capabilities.hasVoice && !capabilities.hasSms) {
        throw new RowError(`${number.e164} has neither voice nor sms`);
      }
      return {
        ...number,
        ...capabilities,
        providerRef: row.reference?.value || null,
      };
    },
    getKey: number => number.e164,
  });
}
