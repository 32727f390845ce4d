import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import type { MailReaderViewProps } from '../../device/mailViews';
import { DOCUMENT_URL, ISOLATED_WEB_VIEW_PROPS } from './isolatedWebView';

export function MailReaderView({
  accessibilityLabel,
  html,
  onLinkPress,
}: MailReaderViewProps): ReactElement {
  return (
    <WebView
      {...ISOLATED_WEB_VIEW_PROPS}
      accessibilityLabel={accessibilityLabel}
      source={{ html }}
      javaScriptEnabled={false}
      onShouldStartLoadWithRequest={({ url }) => {
        if (url !== DOCUMENT_URL) {
          onLinkPress(url);
        }
        return url === DOCUMENT_URL;
      }}
    />
  );
}
