import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import { createHttpClient } from '../../src/api/httpClient';
import { App } from '../../src/App';
import { createNativeDevice } from '../../src/device/native/createNativeDevice';
import { createSandboxPasskeyClient } from '../client/sandboxPasskeyClient';

/** `npm run dev`. The iOS simulator shares the computer's loopback; `npm run android` forwards the port. */
const SANDBOX_URL = 'http://localhost:3000';

// A phone makes passkeys only for a public HTTPS domain, so the sandbox signs.
const device = createNativeDevice({
  serverUrl: SANDBOX_URL,
  passkeys: createSandboxPasskeyClient(SANDBOX_URL),
});
const api = createHttpClient({ baseUrl: SANDBOX_URL, deviceName: device.name });

AppRegistry.registerComponent(name, () => () => (
  <App api={api} device={device} />
));
