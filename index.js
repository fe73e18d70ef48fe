import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { createHttpClient } from './src/api/httpClient';
import { App } from './src/App';
import { createNativeDevice } from './src/device/native/createNativeDevice';
import { createPasskeyClient } from './src/device/native/passkeys';

// Build settings: babel.config.js checks them and writes them in.
const serverUrl = process.env.GALET_SERVER_URL;
const passkeys = createPasskeyClient(process.env.GALET_PASSKEY_DOMAIN);

const device = createNativeDevice({ serverUrl, passkeys });
const api = createHttpClient({ baseUrl: serverUrl, deviceName: device.name });
const Galet = () => <App api={api} device={device} />;

AppRegistry.registerComponent(name, () => Galet);
