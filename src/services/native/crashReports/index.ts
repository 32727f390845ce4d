import * as Sentry from '@sentry/react-native';
import { Platform } from 'react-native';
import { version } from '../../../../app.json';
import { logError } from '../errorLog';
import { filterEvent } from './filterEvent';

type Integration = Parameters<typeof Sentry.addIntegration>[0];

/** Empty if the message can't be told apart from the frames. */
function getStackAfterMessage(error: unknown): string {
  if (!(error instanceof Error) || !error.stack) {
    return '';
  }
  const header = error.message ? `: ${error.message}\n` : '\n';
  const stackAfterName = error.stack.replace(/^[\w ]*/, '');
  return stackAfterName.startsWith(header)
    ? stackAfterName.slice(header.length)
    : '';
}

/** The SDK parses all of `error.stack`, so a line of the message can become a frame. */
const framesOnlyIntegration: Integration = {
  name: 'FramesOnly',
  preprocessEvent(event, hint, client) {
    const frames = client
      .getOptions()
      .stackParser(getStackAfterMessage(hint?.originalException));
    for (const exception of event.exception?.values ?? []) {
      exception.stacktrace = frames.length > 0 ? { frames } : undefined;
    }
  },
};

/** Does nothing if `dsn` is empty. */
export function startCrashReports(dsn: string): void {
  if (!dsn) {
    return;
  }
  Sentry.init({
    dsn,
    release: `app.selvary@${version}`,
    dist: Platform.OS,
    // The native SDKs queue events on disk, and their own events bypass `beforeSend`.
    enableNative: false,
    enableNativeNagger: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [
      framesOnlyIntegration,
      Sentry.reactNativeErrorHandlersIntegration(),
      Sentry.dedupeIntegration(),
      // Removes the bundle's directory, which on iOS names the installation.
      Sentry.createReactNativeRewriteFrames(),
    ],
    beforeSend(event, hint) {
      hint.attachments = [];
      return filterEvent(event, hint.originalException);
    },
  });
}

export function reportError(error: unknown): void {
  logError(error);
  Sentry.captureException(error);
}
