import type { Element } from 'hast';

/** Narrower boxes, such as buttons and icons, keep their width. */
const MIN_FLUID_WIDTH = 160;
/** These already shrink with their container. */
const FLUID_TAG_NAMES = new Set(['col', 'img', 'td', 'th']);
const PIXEL_WIDTH = /(?:^|[;\s])width\s*:\s*([\d.]+)px/i;

/** Turns a fixed width meant for a desktop into a maximum width. */
export function fitToWidth({ tagName, properties }: Element): void {
  const style = String(properties.style ?? '');
  const width = Number(
    PIXEL_WIDTH.exec(style)?.[1] ?? String(properties.width).replace('px', ''),
  );
  if (width >= MIN_FLUID_WIDTH && !FLUID_TAG_NAMES.has(tagName)) {
    properties.style = `${style};width:100%!important;max-width:${width}px`;
  }
}
