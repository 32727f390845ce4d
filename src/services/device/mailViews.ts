import type { ComponentType, Ref } from 'react';

interface HtmlViewProps {
  accessibilityLabel: string;
  /** A whole document. The view fills its parent and scrolls. */
  html: string;
}

export interface MailReaderViewProps extends HtmlViewProps {
  onLinkPress(url: string): void;
}

export interface MailEditorViewHandle {
  /** Dispatches a `message` event in the document. */
  postMessage(data: string): void;
}

export interface MailEditorViewProps extends HtmlViewProps {
  ref: Ref<MailEditorViewHandle>;
  /** Receives what the document passes to `ReactNativeWebView.postMessage`. */
  onMessage(data: string): void;
  /** The system ended the view's process to free memory. The view must be mounted again. */
  onTerminate(): void;
}

/** Neither view navigates, stores anything or reads files. */
export interface MailViews {
  /** Runs no script. */
  MailReaderView: ComponentType<MailReaderViewProps>;
  MailEditorView: ComponentType<MailEditorViewProps>;
}
