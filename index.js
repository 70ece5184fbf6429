import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createHttpModelApi } from './src/api/httpModelApi';
import { App } from './src/App';
import { nativeDevice } from './src/device/native';
import { buildSettings } from './src/device/native/buildSettings';

const services = {
  ...nativeDevice,
  api: createHttpModelApi(buildSettings.serverUrl),
};

AppRegistry.registerComponent(name, () => () => <App services={services} />);
