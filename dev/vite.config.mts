import {realpathSync} from 'node:fs';
import {join, relative} from 'node:path';
import {defineConfig} from 'vite';
import {importedPackages} from './vite/importedPackages.mjs';
import {quietLogger} from './vite/logger.mjs';
import {expoDeclarations, worklets} from './vite/plugins.mjs';

const root = import.meta.dirname;
const project = join(root, '..');

// React Native libraries ship their own browser files, and some ship JSX in `.js`.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({command, mode}) => {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
    'process.env.EXPO_OS': '"web"',
    'process.env.JEST_WORKER_ID': 'undefined',
  };
  return {
    root,
    appType: 'mpa',
    cacheDir: join(project, '.cache/vite'),
    clearScreen: false,
    logLevel: 'warn',
    customLogger: command === 'serve' ? quietLogger() : undefined,
    define,
    plugins: [worklets(), expoDeclarations()],
    resolve: {
      extensions,
      alias: [
        {find: /^react-native$/, replacement: 'react-native-web'},
        {find: /^@\//, replacement: `${project}/src/`},
        {find: /^@core\//, replacement: `${project}/core/`},
      ],
    },
    server: {fs: {allow: [project, realpathSync(join(project, 'node_modules'))]}},
    worker: {format: 'es'},
    optimizeDeps: {
      // A package that Vite meets late reloads every open page, so they are all named at the start.
      include: importedPackages(project, ['App.tsx', 'core', 'src', 'dev/browser', 'dev/page']).filter(
        name => name !== '@sqlite.org/sqlite-wasm',
      ),
      // It finds its .wasm file by its own address.
      exclude: ['@sqlite.org/sqlite-wasm'],
      entries: [],
      rolldownOptions: {
        resolve: {extensions},
        moduleTypes,
        transform: {define},
        plugins: [worklets(), expoDeclarations()],
      },
    },
    build: {
      outDir: join(project, 'build/dev-page'),
      emptyOutDir: true,
      reportCompressedSize: false,
      chunkSizeWarningLimit: 8000,
      rolldownOptions: {
        input: [join(root, 'index.html'), join(root, 'phone.html')],
        moduleTypes,
        // As with Metro's inline requires, importing one part of the kit does not run all the others.
        treeshake: {moduleSideEffects: id => (/^(src|core)\//.test(relative(project, id)) ? false : undefined)},
      },
    },
  };
});
