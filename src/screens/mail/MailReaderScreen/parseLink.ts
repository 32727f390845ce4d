export interface LinkDestination {
  kind: 'mail' | 'web';
  /** The recipients, or the host that a browser would contact. */
  target: string;
}

const escapeCharacter = (character: string): string =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Follows the URL Standard where a sender could disguise the host. React Native's `URL` does not. */
export function parseLink(url: string): LinkDestination {
  if (/^mailto:/i.test(url)) {
    const [recipients] = url.slice('mailto:'.length).split('?');
    return {
      kind: 'mail',
      target: recipients.replace(/%[2-7][\da-f]/gi, decodeURIComponent),
    };
  }
  const [authority] = url
    .replace(/[\t\n\r]/g, '')
    .replace(/^https?:[/\\]*/i, '')
    .split(/[/\\?#]/);
  const host = authority.slice(authority.lastIndexOf('@') + 1).toLowerCase();
  // Escaping exposes letters of other scripts that look like Latin ones.
  return { kind: 'web', target: host.replace(/[^ -~]/g, escapeCharacter) };
}
