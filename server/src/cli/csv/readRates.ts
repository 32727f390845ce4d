import type { Rate } from '../../../../common/wire/credit';
import { parseCountry } from './parseCountry';
import { RowError, normaliseHeading, readTable } from './readTable';
import type { Cell } from './readTable';

export const PRICE_UNITS = ['cents', 'major'] as const;

type PriceUnit = (typeof PRICE_UNITS)[number];

export interface RateOptions {
  /** The server's CREDIT_CURRENCY. */
  currency: string;
  /** For prices whose cell and heading name no unit. */
  unit?: PriceUnit;
  roundUp?: boolean;
}

const MAX_PRICE_CENTS = 2000;

const HEADINGS = {
  country: /^(iso( country| code)?|country (iso|code))$/,
  countryName: /^(country( name)?|destination|pays)$/,
  text: /^(?!.*\b(inbound|incoming)\b).*\b(sms|texts?)\b/,
  minute:
    /^(?!.*\b(inbound|incoming)\b).*\b(min|minutes?|calls?|voice|appels?)\b/,
};

const CURRENCIES_BY_MARK: Record<string, string[]> = {
  $: ['USD', 'CAD'],
  '£': ['GBP'],
  '€': ['EUR'],
};
const CURRENCY_MARK = /[$£€]|(?<![a-z])(usd|cad|gbp|eur)(?![a-z])/gi;
const CENTS_HEADING = /\b(cents?|centimes|pence)\b/;
const NOT_OFFERED = /^(|[-–—]|n\/?a|none|null)$/i;
const PRICE = /^(\d*)(?:[.,](\d+))?(?:e([+-]?\d{1,2}))? ?(¢|c|cents?)?$/i;

/** Whether the cell or its heading names the currency. Throws if it names another. */
function hasCurrencyMark({ heading, value }: Cell, currency: string): boolean {
  const marks = `${heading} ${value}`.toUpperCase().match(CURRENCY_MARK) ?? [];
  for (const mark of marks) {
    if (!(CURRENCIES_BY_MARK[mark] ?? [mark]).includes(currency)) {
      throw new RowError(
        `${heading} is in ${mark}, but CREDIT_CURRENCY is ${currency}`,
      );
    }
  }
  return marks.length > 0;
}

function findUnit(
  cell: Cell,
  amount: number,
  options: RateOptions,
): PriceUnit | undefined {
  const hasCurrency = hasCurrencyMark(cell, options.currency);
  if (
    CENTS_HEADING.test(normaliseHeading(cell.heading)) &&
    !cell.value.match(CURRENCY_MARK)
  ) {
    return 'cents';
  }
  if (hasCurrency) {
    return 'major';
  }
  // No price is below one cent, so a value below 1 is in the major unit.
  return options.unit ?? (amount < 1 ? 'major' : undefined);
}

function parsePrice(
  cell: Cell | undefined,
  options: RateOptions,
): number | null {
  if (!cell || NOT_OFFERED.test(cell.value)) {
    return null;
  }
  const subject = `${cell.heading} "${cell.value}"`;
  const amount = cell.value.replace(CURRENCY_MARK, '').trim();
  const [, whole = '', fraction = '', exponent = '0', centsSuffix] =
    PRICE.exec(amount) ?? [];
  if (!whole && !fraction) {
    throw new RowError(`${subject} is not a price`);
  }

  // An exponent shifts the decimal point exactly, which multiplying by 100 does not.
  const scaleAmount = (powerOfTen: number): number =>
    Number(`0${whole}.${fraction}0e${Number(exponent) + powerOfTen}`);
  const unit = centsSuffix ? 'cents' : findUnit(cell, scaleAmount(0), options);
  if (!unit) {
    throw new RowError(
      `${subject} could be cents or ${options.currency}; pass --unit cents or --unit major`,
    );
  }
  const cents = scaleAmount(unit === 'major' ? 2 : 0);
  if (cents === 0 || cents > MAX_PRICE_CENTS) {
    throw new RowError(
      `${subject} must be 1 to ${MAX_PRICE_CENTS} cents; leave it empty for no service`,
    );
  }
  if (!Number.isInteger(cents) && !options.roundUp) {
    throw new RowError(
      `${subject} is not a whole number of cents; correct it or pass --round-up`,
    );
  }
  return Math.ceil(cents);
}

export function readRates(file: Buffer, options: RateOptions): Rate[] {
  return readTable(file, {
    headings: HEADINGS,
    isHeader: columns =>
      (columns.includes('country') || columns.includes('countryName')) &&
      columns.includes('text') &&
      columns.includes('minute'),
    exampleHeader: 'country,text cents,minute cents',
    parseRow: (row): Rate => ({
      country: parseCountry((row.country ?? row.countryName)?.value ?? ''),
      textCents: parsePrice(row.text, options),
      minuteCents: parsePrice(row.minute, options),
    }),
    getKey: rate => rate.country,
  });
}
