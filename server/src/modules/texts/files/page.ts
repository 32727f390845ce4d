import { createHash } from 'node:crypto';

// The page does not name the app, which would tell a recipient that the number is a persona's.

const STYLE = `
:root { color-scheme: light dark; font: 17px/1.5 system-ui, sans-serif; }
body { margin: 0; min-height: 100vh; display: grid; place-items: center; }
main { display: grid; gap: 20px; justify-items: center; padding: 20px; text-align: center; }
h1, p { margin: 0; max-width: 22em; text-wrap: balance; }
h1 { font-size: 24px; line-height: 1.3; }
p { margin-top: -12px; opacity: 0.75; }
img, video { max-width: 100%; max-height: 78vh; border-radius: 16px; }
a { padding: 14px 36px; border-radius: 27px; background: #2563d9; color: #fff; text-decoration: none; }
`;

/** The sender chooses the type, so anything that could run script is saved as opaque bytes. */
const SCRIPT = `
const main = document.querySelector('main');
const isFrench = navigator.language.startsWith('fr');
const strings = isFrench
  ? { opening: 'Ouverture…', title: 'Fichier partagé', save: 'Enregistrer', expired: ['Ce lien a expiré', 'Demandez à la personne qui l’a envoyé de partager à nouveau le fichier.'], failed: ['Impossible d’ouvrir le fichier', 'Vérifiez votre connexion et que le lien est complet, puis rechargez la page.'] }
  : { opening: 'Opening…', title: 'Shared file', save: 'Save', expired: ['This link has expired', 'Ask the person who sent it to share the file again.'], failed: ['The file couldn’t be opened', 'Check your connection and that the link is complete, then reload the page.'] };
document.documentElement.lang = isFrench ? 'fr' : 'en';
document.title = strings.title;
main.textContent = strings.opening;

const createElement = (name, properties) => Object.assign(document.createElement(name), properties);

function showError([title, message]) {
  main.replaceChildren(createElement('h1', { textContent: title }), createElement('p', { textContent: message }));
}

async function showFile() {
  const [encodedKey, type, subtype] = location.hash.slice(1).split('/');
  const response = await fetch(location.pathname + '/data');
  if (response.status === 404) {
    showError(strings.expired);
    return;
  }
  const algorithm = { name: 'AES-GCM', iv: new Uint8Array(12) };
  const keyText = atob(encodedKey.replace(/-/g, '+').replace(/_/g, '/'));
  const keyBytes = Uint8Array.from(keyText, character => character.charCodeAt(0));
  const key = await crypto.subtle.importKey('raw', keyBytes, algorithm, false, ['decrypt']);
  const bytes = await crypto.subtle.decrypt(algorithm, key, (await response.arrayBuffer()).slice(1));
  const isSafe = /^(jpeg|png|gif|webp|heic|mp4|quicktime|3gpp|webm|mpeg|pdf|zip|msword|rtf|plain|csv|vcard|calendar|vnd[.][a-z.-]+)$/.test(subtype);
  const url = URL.createObjectURL(new Blob([bytes], { type: isSafe ? type.replace(/[^a-z]/g, '') + '/' + subtype : 'application/octet-stream' }));
  main.replaceChildren(createElement('a', { href: url, download: 'file', textContent: strings.save }));
  const tagName = isSafe && { image: 'img', video: 'video', audio: 'audio' }[type];
  if (tagName) {
    main.prepend(createElement(tagName, { src: url, alt: strings.title, controls: true, playsInline: true }));
  }
}

showFile().catch(() => {
  showError(strings.failed);
});
`;

const buildHashSource = (content: string): string =>
  `'sha256-${createHash('sha256').update(content).digest('base64')}'`;

export const FILE_PAGE = Buffer.from(`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Shared file</title>
<style>${STYLE}</style>
<main aria-live="polite">Turn on JavaScript to open this file.</main>
<script>${SCRIPT}</script>
</html>
`);

export const FILE_PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': [
    "default-src 'none'",
    `script-src ${buildHashSource(SCRIPT)}`,
    `style-src ${buildHashSource(STYLE)}`,
    "connect-src 'self'",
    'img-src blob:',
    'media-src blob:',
    "frame-ancestors 'none'",
  ].join('; '),
  'referrer-policy': 'no-referrer',
  'x-robots-tag': 'noindex',
};
