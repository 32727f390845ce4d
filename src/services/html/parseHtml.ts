import type { Element, Parents, Root } from 'hast';
import { fromParse5 } from 'hast-util-from-parse5';
import { defaultTreeAdapter, parse } from 'parse5';

/** Parsing time is quadratic in depth, and the tree utilities recurse. */
export const MAX_ELEMENT_DEPTH = 256;

/** Elements whose content is removed with them. */
export const STRIPPED_TAG_NAMES =
  'audio iframe math noembed noframes object script select svg template textarea title video xml'.split(' ');

class DepthLimitError extends Error {}

function parseWithinDepthLimit(html: string): Root {
  let depth = 0;
  const treeAdapter = {
    ...defaultTreeAdapter,
    onItemPush() {
      depth += 1;
      if (depth > MAX_ELEMENT_DEPTH) {
        throw new DepthLimitError();
      }
    },
    onItemPop() {
      depth -= 1;
    },
  };
  return fromParse5(parse(html, { scriptingEnabled: false, treeAdapter })) as Root;
}

/** HTML nested deeper than `MAX_ELEMENT_DEPTH` is reduced to its text. */
export function parseHtml(html: string): Root {
  try {
    return parseWithinDepthLimit(html);
  } catch (error) {
    if (!(error instanceof DepthLimitError)) {
      throw error;
    }
    return parseWithinDepthLimit(html.replace(/<[^<>]*>?/g, ' '));
  }
}

export function visitElements(parent: Parents, visit: (element: Element) => void): void {
  for (const child of parent.children) {
    if (child.type === 'element') {
      visit(child);
      visitElements(child, visit);
    }
  }
}
