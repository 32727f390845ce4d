// Must be first: it defines crypto.getRandomValues, which noble needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createClient } from './src/app/createClient';
import { readClientConfig, readSentryDsn } from './src/config/env';
import {
  reportError,
  startCrashReports,
} from './src/services/native/crashReports';
import { createNativeDevice } from './src/services/native/createNativeDevice';
import { redactUncaughtErrors } from './src/services/native/errorLog';
import { nativeViews } from './src/services/native/nativeViews';
import { trackSystemPrompts } from './src/services/systemPrompts';

// In this order, the crash reporter's handler runs first and gets the original error.
redactUncaughtErrors();
startCrashReports(readSentryDsn());

const config = readClientConfig();
const device = trackSystemPrompts({ ...createNativeDevice(), reportError });
const client = createClient(config, device);
void client.load();

function Root() {
  return <App client={client} views={nativeViews} />;
}

AppRegistry.registerComponent(appName, () => Root);
