import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries ship their browser code as .web.* twins. The app has none.
const extensions = ['.mjs', '.js', '.ts', '.tsx']
  .flatMap(extension => [`.web${extension}`, extension])
  .concat('.json');

export default defineConfig(({ mode }) => ({
  root: 'dev/browser',
  plugins: [react()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: {
    // Only the workers import it, and the dependency scan does not enter them.
    include: ['libheif-js/libheif-wasm/libheif-bundle.mjs'],
    rolldownOptions: { resolve: { extensions } },
  },
  worker: { format: 'es' },
}));
