import { mergeConfig } from 'vite';
import { reactNativeWeb } from './web/reactNativeWeb.mts';

export default mergeConfig(reactNativeWeb, {
  base: '/console/',
  cacheDir: '../.cache/vite',
  build: { outDir: '../server/dist/console', emptyOutDir: true },
});
