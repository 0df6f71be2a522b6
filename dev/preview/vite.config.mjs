import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';

// Libraries ship their browser code as .web.js files.
const extensions = ['.web.js', '.mjs', '.js', '.jsx', '.json'];

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  define: {global: 'globalThis', __DEV__: 'true'},
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions,
  },
  optimizeDeps: {rolldownOptions: {resolve: {extensions}}},
});
