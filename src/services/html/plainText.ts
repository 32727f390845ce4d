import type { ElementContent } from 'hast';
import { toHtml } from 'hast-util-to-html';
import { WEB_URL } from './webUrls';

const URL_OR_LINE_BREAK = new RegExp(`(${WEB_URL.source}|\\r?\\n)`, 'i');

export const escapeHtml = (text: string): string =>
  toHtml({ type: 'text', value: text });

/** Keeps line breaks and makes URLs into links. */
export function convertTextToHtml(text: string): string {
  const children = text
    .split(URL_OR_LINE_BREAK)
    .map((value, index): ElementContent => {
      if (index % 2 === 0) {
        return { type: 'text', value };
      }
      return value.endsWith('\n')
        ? { type: 'element', tagName: 'br', properties: {}, children: [] }
        : {
            type: 'element',
            tagName: 'a',
            properties: { href: value },
            children: [{ type: 'text', value }],
          };
    });
  return toHtml({ type: 'root', children });
}
