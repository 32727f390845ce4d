import { z } from 'zod';
import type { Theme } from '../../../theme';
import { buildDocument } from '../buildDocument';

/** Names of `document.execCommand` commands. */
export const FORMATS = [
  'bold',
  'italic',
  'insertUnorderedList',
  'insertOrderedList',
] as const;

export type Format = (typeof FORMATS)[number];

export type EditorCommand =
  { name: Format } | { name: 'createLink' | 'insertHTML'; value: string };

export const editorEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('change'), html: z.string() }),
  z.object({ type: z.literal('paste'), html: z.string() }),
  z.object({ type: z.literal('formats'), formats: z.array(z.enum(FORMATS)) }),
  z.object({ type: z.literal('focus'), isFocused: z.boolean() }),
]);

/**
 * Runs in the web view. It is text because Hermes keeps no function source.
 * Pasted HTML goes to the app's sanitiser and returns as an insertHTML command.
 */
const EDITOR_SCRIPT = `
const editor = document.getElementById('editor');
const selection = getSelection();
let savedRange = null;

const postEvent = event => ReactNativeWebView.postMessage(JSON.stringify(event));

function postFormats() {
  const formats = ${JSON.stringify(FORMATS)}.filter(name => document.queryCommandState(name));
  postEvent({ type: 'formats', formats });
}

function runCommand({ name, value }) {
  const range = editor.contains(selection.anchorNode) ? null : savedRange;
  editor.focus();
  if (range) {
    selection.removeAllRanges();
    selection.addRange(range);
  }
  document.execCommand(name, false, value);
  if (name === 'createLink') {
    selection.collapseToEnd();
  }
  postFormats();
}

document.addEventListener('selectionchange', () => {
  if (editor.contains(selection.anchorNode)) {
    savedRange = selection.getRangeAt(0).cloneRange();
    postFormats();
  }
});
editor.addEventListener('input', () => postEvent({ type: 'change', html: editor.innerHTML }));
editor.addEventListener('focus', () => postEvent({ type: 'focus', isFocused: true }));
editor.addEventListener('blur', () => postEvent({ type: 'focus', isFocused: false }));
editor.addEventListener('drop', event => event.preventDefault());
editor.addEventListener('click', event => event.target.closest('a') && event.preventDefault());
editor.addEventListener('paste', event => {
  event.preventDefault();
  const html = event.clipboardData.getData('text/html');
  if (html) {
    postEvent({ type: 'paste', html });
  } else {
    runCommand({ name: 'insertText', value: event.clipboardData.getData('text/plain') });
  }
});
// Android dispatches on the document and iOS on the window; capturing receives both.
addEventListener('message', event => runCommand(JSON.parse(event.data)), true);
`;

interface EditorContent {
  /** Sanitised. */
  html: string;
  label: string;
  placeholder: string;
}

export function buildEditorDocument(
  theme: Theme,
  { html, label, placeholder }: EditorContent,
): string {
  return buildDocument(theme, {
    body: `<div id="editor" role="textbox" aria-multiline="true" aria-label="${label}" contenteditable>${html}</div>`,
    css: `
      body { padding: 0; }
      #editor { min-height: 100vh; padding: ${theme.spacing.md}px ${theme.spacing.lg}px; outline: none; caret-color: ${theme.colours.text.accent}; }
      #editor:empty::before { content: ${JSON.stringify(placeholder)}; color: ${theme.colours.text.muted}; }`,
    script: EDITOR_SCRIPT,
  });
}
