import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import type { ApiClient } from './api/ApiClient';
import { Surface } from './components/common/Surface';
import { TextSize } from './components/common/TextSize';
import type { Device } from './device/Device';
import { DeviceContext } from './device/DeviceContext';
import { useLiveUpdates } from './hooks/data/useLiveUpdates';
import { useReconnection } from './hooks/data/useReconnection';
import { useIdleExpiry } from './hooks/session/useIdleExpiry';
import { useSession } from './hooks/session/useSession';
import { useStartup } from './hooks/session/useStartup';
import { RootNavigator } from './navigation/RootNavigator';

interface Props {
  api: ApiClient;
  device: Device;
}

/** What goes on behind every screen. */
function Upkeep(): null {
  const { status } = useSession();
  useLiveUpdates(status === 'active' ? 'session' : null);
  useReconnection();
  useIdleExpiry();
  return null;
}

export function App({ api, device }: Props): ReactNode {
  const store = useStartup(api, device);
  return (
    <SafeAreaProvider>
      <StatusBar barStyle="dark-content" />
      {store && (
        <Provider store={store}>
          <DeviceContext value={device}>
            <Upkeep />
            <TextSize>
              <Surface>
                <RootNavigator />
              </Surface>
            </TextSize>
          </DeviceContext>
        </Provider>
      )}
    </SafeAreaProvider>
  );
}
