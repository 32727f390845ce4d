import type { Element, ElementContent, Root } from 'hast';
import { sanitize } from 'hast-util-sanitize';
import type { Schema } from 'hast-util-sanitize';
import { toHtml } from 'hast-util-to-html';
import { toText } from 'hast-util-to-text';
import { parseHtml, STRIPPED_TAG_NAMES, visitElements } from './parseHtml';

/** No images or styles, which could load something, and no `lang`, which would reveal a locale. */
const EDITOR_SCHEMA: Schema = {
  tagNames:
    'a address article b blockquote br center code dd div dl dt em footer h1 h2 h3 h4 h5 h6 header hr i li ol p pre s section strong sub sup table tbody td tfoot th thead tr u ul'.split(
      ' ',
    ),
  attributes: { a: ['href'] },
  protocols: { href: ['http', 'https', 'mailto'] },
  required: {},
  strip: [...STRIPPED_TAG_NAMES, 'style'],
};

const isHidden = (node: ElementContent): boolean =>
  node.type === 'element' &&
  (Boolean(node.properties.hidden) ||
    /(^|[;\s])display\s*:\s*none/i.test(String(node.properties.style)));

/** Drops hidden elements, which would show once their styles are removed. */
function parseEditorHtml(html: string): Root {
  const tree = parseHtml(html);
  visitElements(tree, element => {
    element.children = element.children.filter(child => !isHidden(child));
  });
  return sanitize(tree, EDITOR_SCHEMA) as Root;
}

function addListMarkers({ children, tagName }: Element): void {
  children
    .filter(child => child.type === 'element')
    .filter(child => child.tagName === 'li')
    .forEach((item, index) => {
      const value = tagName === 'ol' ? `${index + 1}. ` : '- ';
      item.children.unshift({ type: 'text', value });
    });
}

/** For everything that enters or leaves the composer: quotations, pasted HTML and the sent body. */
export const sanitiseEditorHtml = (html: string): string =>
  toHtml(parseEditorHtml(html));

export const extractText = (html: string): string =>
  toText(parseEditorHtml(html)).trim();

/** The text part of an outgoing mail, which keeps list markers and link destinations. */
export function buildTextPart(html: string): string {
  const tree = parseEditorHtml(html);
  visitElements(tree, element => {
    const { href } = element.properties;
    addListMarkers(element);
    if (href && href !== toText(element)) {
      element.children.push({ type: 'text', value: ` <${href}>` });
    }
  });
  return toText(tree).trim();
}
