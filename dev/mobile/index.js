// The phone app with the local push and billing. See docs/phone-builds.md.
// Must be first: it defines crypto.getRandomValues, which noble needs.
import 'react-native-get-random-values';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name as appName } from '../../app.json';
import { createClient } from '../../src/app/createClient';
import { readClientConfig } from '../../src/config/env';
import { createNativeDevice } from '../../src/services/native/createNativeDevice';
import { nativeViews } from '../../src/services/native/nativeViews';
import { trackSystemPrompts } from '../../src/services/systemPrompts';
import { createLocalBilling } from '../standIns/localBilling';
import { createLocalPushGateway } from './pushGateway';

const config = readClientConfig();
const device = trackSystemPrompts({
  ...createNativeDevice(),
  billing: createLocalBilling(createAsyncStorage('localBilling'), () => 'pay'),
  pushGateway: createLocalPushGateway(config.serverUrl),
});
const client = createClient(config, device);
void client.load();

function Root() {
  return <App client={client} views={nativeViews} />;
}

AppRegistry.registerComponent(appName, () => Root);
