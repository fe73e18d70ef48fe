import { createRoot } from 'react-dom/client';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { createHttpClient } from '../src/api/httpClient';
import { Surface } from '../src/components/common/Surface';
import type { PasskeyClient } from '../src/device/PasskeyClient';
import { createStore } from '../src/store/createStore';
import { colors } from '../src/theme/tokens';
import { Console } from './Console';
import './i18n';
import { rememberLanguage } from './store/language';
import { resumeStaffSession } from './store/session';
import './web/page.css';
import { tabSecrets } from './web/tabSecrets';

export async function launchConsole(passkeys: PasskeyClient): Promise<void> {
  const api = createHttpClient({
    baseUrl: location.origin,
    deviceName: 'Console',
  });
  const store = createStore({ api, passkeys, secrets: tabSecrets });
  rememberLanguage(store);
  await store.dispatch(resumeStaffSession());

  document.body.style.setProperty('--focus', colors.primary);
  createRoot(document.getElementById('console') as HTMLElement).render(
    <SafeAreaProvider>
      <Provider store={store}>
        <Surface>
          <Console />
        </Surface>
      </Provider>
    </SafeAreaProvider>,
  );
}
