const MAX_INITIALS = 2;

/** The first letter of up to two words. Empty when `name` has no letters, as a phone number. */
export function getInitials(name: string): string {
  return name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap(word => word.match(/\p{L}/u) ?? [])
    .slice(0, MAX_INITIALS)
    .join('')
    .toUpperCase();
}
