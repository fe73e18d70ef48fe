import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig({
  cacheDir: '../../.cache/vite',
  plugins: [react()],
  define: { global: 'globalThis', __DEV__: 'false' },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: [...EXTENSIONS.map(end => `.web${end}`), ...EXTENSIONS],
    mainFields: ['browser', 'module', 'main'],
  },
  build: {
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      input: ['index.html', 'console/index.html'].map(page =>
        fileURLToPath(new URL(page, import.meta.url)),
      ),
    },
  },
});
