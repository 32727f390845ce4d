import { tokenize, TokenType } from '@csstools/css-tokenizer';
import type { CSSToken } from '@csstools/css-tokenizer';

/** Functions that cannot name a resource. */
const SAFE_FUNCTION =
  /^(rgba?|hsla?|calc|min|max|clamp|var|(linear|radial)-gradient|not|is|where|nth-(last-)?(child|of-type))$/i;
const SAFE_AT_RULE = /^(media|supports)$/i;
const REMOTE_URL = /^\s*(https?:)?\/\//i;

export interface SanitisedCss {
  css: string;
  remoteUrls: string[];
}

function getDepthChange([type]: CSSToken): number {
  if (type === TokenType.Function || type === TokenType.OpenParen) {
    return 1;
  }
  return type === TokenType.CloseParen ? -1 : 0;
}

/** Replacements are padded, so that neighbouring tokens cannot merge into a new one. */
function serialiseToken(token: CSSToken): string {
  switch (token[0]) {
    case TokenType.URL:
    case TokenType.BadURL:
      return ' none ';
    case TokenType.BadString:
    case TokenType.CDC:
    case TokenType.CDO:
    case TokenType.Comment:
      // A hexadecimal escape before the padding consumes one space.
      return '  ';
    case TokenType.AtKeyword:
      return SAFE_AT_RULE.test(token[4].value) ? token[1] : '@blocked ';
    default:
      // "<" could close the enclosing style element.
      return token[1].includes('<') ? ' none ' : token[1];
  }
}

/** Removes every way in which a style sheet or a style attribute can load a resource. */
export function sanitiseCss(css: string): SanitisedCss {
  const output: string[] = [];
  const remoteUrls: string[] = [];
  let blockedDepth = 0;
  for (const token of tokenize({ css })) {
    if (
      (token[0] === TokenType.URL || token[0] === TokenType.String) &&
      REMOTE_URL.test(token[4].value)
    ) {
      remoteUrls.push(token[4].value);
    }
    if (blockedDepth > 0) {
      blockedDepth += getDepthChange(token);
    } else if (
      token[0] === TokenType.Function &&
      !SAFE_FUNCTION.test(token[4].value)
    ) {
      blockedDepth = 1;
      output.push(' none ');
    } else {
      output.push(serialiseToken(token));
    }
  }
  return { css: output.join(''), remoteUrls };
}
