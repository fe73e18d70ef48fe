import { fileURLToPath } from 'node:url';
import { mergeConfig } from 'vite';
import { reactNativeWeb } from '../../console/web/reactNativeWeb.mts';

export default mergeConfig(reactNativeWeb, {
  cacheDir: '../../.cache/vite',
  build: {
    rolldownOptions: {
      input: ['index.html', 'console/index.html'].map(page =>
        fileURLToPath(new URL(page, import.meta.url)),
      ),
    },
  },
});
