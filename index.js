// Must be first: it defines crypto.getRandomValues, which noble needs.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createClient } from './src/app/createClient';
import { readClientConfig } from './src/config/env';
import { createNativeDevice } from './src/services/native/createNativeDevice';
import { nativeViews } from './src/services/native/nativeViews';

const config = readClientConfig();
const client = createClient(config, createNativeDevice());
void client.load();

function Root() {
  return <App client={client} views={nativeViews} />;
}

AppRegistry.registerComponent(appName, () => Root);
