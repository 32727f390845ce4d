import { useImperativeHandle, useRef } from 'react';
import type { ComponentRef, ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { MailEditorViewProps } from '../../device/mailViews';
import { DOCUMENT_URL, ISOLATED_WEB_VIEW_PROPS } from './isolatedWebView';

export function MailEditorView({
  accessibilityLabel,
  html,
  onMessage,
  onTerminate,
  ref,
}: MailEditorViewProps): ReactElement {
  const webViewRef = useRef<ComponentRef<typeof WebView>>(null);
  useImperativeHandle(ref, () => ({
    postMessage: data => webViewRef.current?.postMessage(data),
  }));
  return (
    <WebView
      {...ISOLATED_WEB_VIEW_PROPS}
      ref={webViewRef}
      accessibilityLabel={accessibilityLabel}
      source={{ html }}
      hideKeyboardAccessoryView
      keyboardDisplayRequiresUserAction={false}
      nestedScrollEnabled
      onContentProcessDidTerminate={onTerminate}
      onRenderProcessGone={onTerminate}
      onMessage={event => onMessage(event.nativeEvent.data)}
      onShouldStartLoadWithRequest={({ url }) => url === DOCUMENT_URL}
    />
  );
}
