import { useEffect, useImperativeHandle, useState } from 'react';
import type { CSSProperties, ReactElement } from 'react';
import type {
  MailEditorViewProps,
  MailReaderViewProps,
} from '../../../../src/services/device/mailViews';

const FRAME_STYLE: CSSProperties = {
  flex: 1,
  width: '100%',
  minHeight: 0,
  border: 0,
};

export function MailReaderView({
  accessibilityLabel,
  html,
  onLinkPress,
}: MailReaderViewProps): ReactElement {
  const [frameDocument, setFrameDocument] = useState<Document | null>(null);

  useEffect(() => {
    function handleClick(event: MouseEvent): void {
      const link = (event.target as Element).closest('a');
      if (link) {
        event.preventDefault();
        onLinkPress(link.href);
      }
    }
    frameDocument?.addEventListener('click', handleClick);
    return () => frameDocument?.removeEventListener('click', handleClick);
  }, [frameDocument, onLinkPress]);

  return (
    <iframe
      title={accessibilityLabel}
      sandbox="allow-same-origin"
      srcDoc={html}
      style={FRAME_STYLE}
      onLoad={event => setFrameDocument(event.currentTarget.contentDocument)}
    />
  );
}

export function MailEditorView({
  accessibilityLabel,
  html,
  onMessage,
  ref,
}: MailEditorViewProps): ReactElement {
  const [frameWindow, setFrameWindow] = useState<Window | null>(null);

  useImperativeHandle(ref, () => ({
    postMessage: data =>
      frameWindow?.dispatchEvent(new MessageEvent('message', { data })),
  }));

  useEffect(() => {
    if (frameWindow) {
      Object.assign(frameWindow, {
        ReactNativeWebView: { postMessage: onMessage },
      });
    }
  }, [frameWindow, onMessage]);

  return (
    <iframe
      title={accessibilityLabel}
      srcDoc={html}
      style={FRAME_STYLE}
      onLoad={event => setFrameWindow(event.currentTarget.contentWindow)}
    />
  );
}
