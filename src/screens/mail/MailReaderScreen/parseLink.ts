export interface LinkDestination {
  kind: 'mail' | 'phone' | 'web';
  /** The recipients, the number, or the host that a browser would contact. */
  target: string;
}

const escapeCharacter = (character: string): string =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

const decodeAscii = (text: string): string =>
  text.replace(/%[2-7][\da-f]/gi, decodeURIComponent);

/** Follows the URL Standard where a sender could disguise the host. React Native's `URL` does not. */
export function parseLink(url: string): LinkDestination {
  if (/^mailto:/i.test(url)) {
    const [recipients] = url.slice('mailto:'.length).split('?');
    return { kind: 'mail', target: decodeAscii(recipients) };
  }
  if (/^tel:/i.test(url)) {
    const [number] = url.replace(/^tel:\/*/i, '').split(/[;,]/);
    return { kind: 'phone', target: decodeAscii(number) };
  }
  const [authority] = url
    .replace(/[\t\n\r]/g, '')
    .replace(/^https?:[/\\]*/i, '')
    .split(/[/\\?#]/);
  const host = authority.slice(authority.lastIndexOf('@') + 1).toLowerCase();
  // Escaping exposes letters of other scripts that look like Latin ones.
  return { kind: 'web', target: host.replace(/[^ -~]/g, escapeCharacter) };
}
