import { sha256 } from '@noble/hashes/sha2.js';
import { encodeBase64, encodeUtf8 } from '../../../common/encoding';
import type { Theme } from '../../theme';

interface DocumentParts {
  /** Sanitised HTML. */
  body: string;
  css?: string;
  /** The only script that the document may run. */
  script?: string;
}

function buildContentSecurityPolicy(script: string | undefined): string {
  return [
    "default-src 'none'",
    "base-uri 'none'",
    "form-action 'none'",
    'img-src data:',
    "style-src 'unsafe-inline'",
    `script-src '${script ? `sha256-${encodeBase64(sha256(encodeUtf8(script)))}` : 'none'}'`,
  ].join('; ');
}

const buildBaseCss = ({ colours, spacing, typography }: Theme): string => `
  html { background: ${colours.background.surface}; color: ${colours.text.primary}; -webkit-text-size-adjust: 100%; }
  body { margin: 0; padding: ${spacing.md}px; font: ${typography.body.fontSize}px/1.45 system-ui, sans-serif; overflow-wrap: break-word; }
  @supports (font: -apple-system-body) { body { font: -apple-system-body; line-height: 1.45; } }
  * { min-width: 0 !important; }
  a { color: ${colours.text.accent}; overflow-wrap: anywhere; }
  div, table { box-sizing: border-box; max-width: 100%; }
  pre { white-space: pre-wrap; }
  blockquote { margin: ${spacing.sm}px 0; padding-inline-start: 12px; border-inline-start: 2px solid ${colours.border.subtle}; color: ${colours.text.muted}; }`;

/** A document for the reader or the editor, whose policy forbids every request. */
export function buildDocument(
  theme: Theme,
  { body, css = '', script }: DocumentParts,
): string {
  return [
    '<!doctype html><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${buildContentSecurityPolicy(script)}">`,
    '<meta http-equiv="x-dns-prefetch-control" content="off">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<style>${buildBaseCss(theme)}${css}</style>`,
    `<body dir="auto">${body}`,
    script ? `<script>${script}</script>` : '',
  ].join('');
}
