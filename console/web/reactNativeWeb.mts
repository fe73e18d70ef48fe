import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

/** What Vite needs to build React Native components for a browser. */
export const reactNativeWeb = defineConfig({
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: [...EXTENSIONS.map(end => `.web${end}`), ...EXTENSIONS],
    mainFields: ['browser', 'module', 'main'],
  },
  build: {
    reportCompressedSize: false,
    rolldownOptions: { moduleTypes: { '.js': 'jsx' } },
  },
});
