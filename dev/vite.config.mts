import path from 'node:path';
import {defineConfig} from 'vite';
import {
  createBabelPlugin,
  KEYBOARD_CONTROLLER_FILE,
  SOURCE_FILE,
} from './vite/babelPlugin.mts';

const BASE_PATH = '/preview/';
const WEB_EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.mjs',
  '.js',
  '.tsx',
  '.ts',
  '.json',
];
// React Native libraries publish JSX in .js files.
const MODULE_TYPES = {'.js': 'jsx'} as const;
// The preview is a development build even when bundled: a release build refuses a server without TLS.
const GLOBALS = {global: 'globalThis', __DEV__: 'true'};

const resolvePath = (relativePath: string): string =>
  path.resolve(import.meta.dirname, relativePath);

export default defineConfig({
  root: import.meta.dirname,
  base: BASE_PATH,
  cacheDir: resolvePath('../.cache/vite'),
  clearScreen: false,
  define: GLOBALS,
  plugins: [createBabelPlugin([SOURCE_FILE, KEYBOARD_CONTROLLER_FILE])],
  resolve: {
    alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    extensions: WEB_EXTENSIONS,
  },
  oxc: {
    jsx: {
      runtime: 'automatic',
      development: false,
      importSource: resolvePath('preview/textScale'),
    },
  },
  optimizeDeps: {
    // The dependency scan does not follow the JSX import source.
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      plugins: [createBabelPlugin([KEYBOARD_CONTROLLER_FILE])],
      resolve: {extensions: WEB_EXTENSIONS},
      transform: {define: GLOBALS},
    },
  },
  server: {
    port: 5173,
    strictPort: true,
    // The API's paths have no prefix, so every path outside the preview goes to the server.
    proxy: {
      [`^(?!${BASE_PATH})/[^?]`]: {
        target: `http://127.0.0.1:${process.env.SERVER_PORT ?? 8000}`,
        ws: true,
      },
    },
  },
  build: {
    outDir: resolvePath('../dist/preview'),
    emptyOutDir: true,
    // Stack traces in test failures keep their function names.
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: [resolvePath('index.html'), resolvePath('app.html')],
      // The libraries' 'use client' directives have no meaning outside server components.
      checks: {moduleLevelDirective: false},
      moduleTypes: MODULE_TYPES,
    },
  },
});
