import type { Element, Root } from 'hast';
import { sanitize } from 'hast-util-sanitize';
import type { Schema } from 'hast-util-sanitize';
import { toHtml } from 'hast-util-to-html';
import { fitToWidth } from './fitToWidth';
import { parseHtml, STRIPPED_TAG_NAMES, visitElements } from './parseHtml';
import { sanitiseCss } from './sanitiseCss';

/**
 * Android's web view follows a link if the app takes over 250 ms to refuse it,
 * so the document holds only URLs of this scheme, which load nothing.
 */
const LINK_SCHEME = 'selvary-link';
const OPENABLE_URL = /^(https?:\/\/|mailto:|tel:)/i;
const REMOTE_URL = /^https?:\/\//i;
const RASTER_DATA_URL = /^data:image\/(png|jpe?g|gif|webp|bmp);base64,/i;
const HIDING_STYLE =
  /display\s*:\s*none|visibility\s*:\s*hidden|(^|[;\s])(width|height)\s*:\s*[0-2](px)?\s*(;|!|$)/i;
const MAX_TRACKER_SIZE = 2;
/** Each reference copies an image into the document, so their total length is bounded. */
const MAX_EMBEDDED_LENGTH = 40 * 2 ** 20;

const READER_SCHEMA: Schema = {
  tagNames:
    'a abbr address article aside b bdi big blockquote br caption center cite code col colgroup dd del div dl dt em figcaption figure font footer h1 h2 h3 h4 h5 h6 header hr i img ins kbd li main mark nav ol p pre q s section small span strike strong style sub sup table tbody td tfoot th thead tr tt u ul wbr'.split(
      ' ',
    ),
  attributes: {
    '*': 'align bgColor border className color dir height hidden id lang style vAlign width'.split(
      ' ',
    ),
    a: ['href'],
    font: ['face', 'size'],
    img: ['alt', 'src'],
    ol: ['start', 'type'],
    table: ['cellPadding', 'cellSpacing'],
    td: ['colSpan', 'rowSpan'],
    th: ['colSpan', 'rowSpan'],
  },
  clobber: [],
  // Every href and src is replaced or removed by rewriteElement.
  protocols: {},
  required: {},
  strip: STRIPPED_TAG_NAMES,
};

export interface SanitisedMail {
  html: string;
  /** The real destination of each placeholder URL in `html`. */
  links: Map<string, string>;
  /** Visible images that `imageSources` did not supply. */
  remoteImageUrls: Set<string>;
  /** Hidden images and resources named in CSS. These are never loaded. */
  trackerUrls: Set<string>;
}

interface References extends Omit<SanitisedMail, 'html'> {
  embeddedLength: number;
}

const isTrackingPixel = ({ properties }: Element): boolean =>
  [properties.width, properties.height].some(
    size => parseInt(String(size), 10) <= MAX_TRACKER_SIZE,
  ) || HIDING_STYLE.test(String(properties.style));

function rewriteCss(css: string, { trackerUrls }: References): string {
  const result = sanitiseCss(css);
  result.remoteUrls.forEach(url => trackerUrls.add(url));
  return result.css;
}

function rewriteLink({ properties }: Element, { links }: References): void {
  const url = String(properties.href).trim();
  delete properties.href;
  if (OPENABLE_URL.test(url)) {
    properties.href = `${LINK_SCHEME}:${links.size}`;
    links.set(properties.href, url);
  }
}

function replaceWithAltText(image: Element): void {
  image.tagName = 'span';
  image.children = [
    { type: 'text', value: String(image.properties.alt ?? '').trim() },
  ];
  image.properties = { dataMissingImage: true };
}

function rewriteImage(
  image: Element,
  references: References,
  imageSources: ReadonlyMap<string, string>,
): void {
  const { properties } = image;
  const url = String(properties.src).trim().replace(/^\/\//, 'https://');
  const source = imageSources.get(url) ?? url;
  delete properties.src;
  if (RASTER_DATA_URL.test(source)) {
    references.embeddedLength += source.length;
    properties.src =
      references.embeddedLength <= MAX_EMBEDDED_LENGTH ? source : undefined;
  } else if (REMOTE_URL.test(url) && isTrackingPixel(image)) {
    properties.alt = '';
    references.trackerUrls.add(url);
  } else if (REMOTE_URL.test(url)) {
    references.remoteImageUrls.add(url);
  }
  if (!properties.src) {
    replaceWithAltText(image);
  }
}

function rewriteElement(
  element: Element,
  references: References,
  imageSources: ReadonlyMap<string, string>,
): void {
  const { children, properties, tagName } = element;
  fitToWidth(element);
  if (properties.style) {
    properties.style = rewriteCss(String(properties.style), references);
  }
  if (tagName === 'style') {
    const css = children
      .map(child => (child.type === 'text' ? child.value : ''))
      .join('');
    element.children = [{ type: 'text', value: rewriteCss(css, references) }];
  } else if (tagName === 'a') {
    rewriteLink(element, references);
  } else if (tagName === 'img') {
    rewriteImage(element, references, imageSources);
  }
}

/** Returns HTML that runs and loads nothing. `imageSources` maps `cid:` and remote URLs to data URLs. */
export function sanitiseMailHtml(
  html: string,
  imageSources: ReadonlyMap<string, string> = new Map(),
): SanitisedMail {
  const parsed = parseHtml(html);
  visitElements(parsed, element => {
    // As a div, the body keeps its colours.
    if (element.tagName === 'body') {
      element.tagName = 'div';
    }
  });
  const tree = sanitize(parsed, READER_SCHEMA) as Root;
  const references: References = {
    embeddedLength: 0,
    links: new Map(),
    remoteImageUrls: new Set(),
    trackerUrls: new Set(),
  };
  visitElements(tree, element =>
    rewriteElement(element, references, imageSources),
  );
  return { ...references, html: toHtml(tree) };
}
