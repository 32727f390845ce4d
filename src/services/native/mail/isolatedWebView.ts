import type { WebViewProps } from 'react-native-webview';

/** The URL under which iOS loads `source.html`. */
export const DOCUMENT_URL = 'about:blank';

export const ISOLATED_WEB_VIEW_PROPS = {
  allowFileAccess: false,
  // A preview would fetch the link's destination.
  allowsLinkPreview: false,
  cacheEnabled: false,
  // A detected number would be dialled from the phone's own line.
  dataDetectorTypes: ['none'],
  domStorageEnabled: false,
  incognito: true,
  // The library passes a URL outside this list to the system without asking the app.
  originWhitelist: ['*'],
  saveFormDataDisabled: true,
  style: { backgroundColor: 'transparent' },
  thirdPartyCookiesEnabled: false,
} satisfies WebViewProps;
