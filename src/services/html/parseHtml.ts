import type { Element, Parents, Root } from 'hast';
import { fromParse5 } from 'hast-util-from-parse5';
import { defaultTreeAdapter, parse } from 'parse5';

/** Parsing time is quadratic in depth, and the tree utilities recurse. */
const MAX_ELEMENT_DEPTH = 256;
/** Unclosed formatting tags reopen in every paragraph, so short HTML can make millions of elements. */
const MAX_ELEMENT_COUNT = 30_000;

/** Elements whose content is removed with them. */
export const STRIPPED_TAG_NAMES =
  'audio iframe math noembed noframes object script select svg template textarea title video xml'.split(
    ' ',
  );

class ElementLimitError extends Error {}

function parseWithinLimits(html: string): Root {
  let depth = 0;
  let elementCount = 0;
  const treeAdapter = {
    ...defaultTreeAdapter,
    onItemPush() {
      depth += 1;
      elementCount += 1;
      if (depth > MAX_ELEMENT_DEPTH || elementCount > MAX_ELEMENT_COUNT) {
        throw new ElementLimitError();
      }
    },
    onItemPop() {
      depth -= 1;
    },
  };
  return fromParse5(
    parse(html, { scriptingEnabled: false, treeAdapter }),
  ) as Root;
}

/** HTML beyond the depth or element limit is reduced to its text. */
export function parseHtml(html: string): Root {
  try {
    return parseWithinLimits(html);
  } catch (error) {
    if (!(error instanceof ElementLimitError)) {
      throw error;
    }
    return parseWithinLimits(html.replace(/<[^<>]*>?/g, ' '));
  }
}

export function visitElements(
  parent: Parents,
  visit: (element: Element) => void,
): void {
  for (const child of parent.children) {
    if (child.type === 'element') {
      visit(child);
      visitElements(child, visit);
    }
  }
}
