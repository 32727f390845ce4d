const KEYWORD =
  /\b(code|c[oó]digo|passcode|otp|pin|2fa|one[- ]time|v[eé]rif\w*|mot de passe|password|tan)\b/gi;

/** Phrases in which `code` is not a verification code. */
const UNRELATED_PHRASE =
  /\b((zip|post|postal|area|sort|dress|promo|discount) code|code (postal|promo))\b/gi;

/** Links, and digit groups that form a phone number, date, time or amount. */
const UNRELATED_VALUE =
  /https?:\S+|\+\d[\d ().-]*\d|\(?\d{1,5}\)?([ .-]\d{2,4}){2,}|\b\d{3}-\d{4}\b|\d+([.,:/]\d+)+|[$£€] ?\d+|\d+ ?[€$]|(ending( in| with)?|[*x]{2,}) ?\d+/gi;

/** `123 456`, 4 to 8 digits, or 5 to 8 capitals mixed with digits. */
const CANDIDATE = /\b(\d{3}[ -]\d{3}|\d{4,8}|(?=[A-Z]*\d)[A-Z\d]{5,8})\b/g;

const maskMatch = (match: string): string => '~'.repeat(match.length);

/** The candidate nearest to a word such as `code`, without its separator. */
export function findVerificationCode(text: string): string | null {
  const masked = text
    .replace(UNRELATED_PHRASE, maskMatch)
    .replace(UNRELATED_VALUE, maskMatch);
  const keywordIndexes = [...masked.matchAll(KEYWORD)].map(
    match => match.index,
  );
  let nearest = { code: null as string | null, distance: Infinity };
  for (const match of masked.matchAll(CANDIDATE)) {
    const distance = Math.min(
      ...keywordIndexes.map(index => Math.abs(index - match.index)),
    );
    if (distance < nearest.distance) {
      nearest = { code: match[0].replace(/[ -]/, ''), distance };
    }
  }
  return nearest.code;
}
