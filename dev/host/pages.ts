import {Server, type RequestListener} from 'node:http';
import {join} from 'node:path';
import type {Connect, InlineConfig} from 'vite';

interface PagesOptions {
  /** Without one, the first free port from 5173 up. */
  port?: number;
  /** `live` follows edits, `fixed` does not, and `built` serves the production build. */
  source: 'live' | 'fixed' | 'built';
  /** Handlers by the path that they stand under. */
  mounts: Record<string, RequestListener>;
}

const configFile = join(__dirname, '../vite.config.mts');
/** Vite compiles these and all that they import while the browser is being opened. */
const ENTRIES = ['page/main.tsx', 'browser/main.tsx', '../src/navigation/Unlocked.tsx'];

export async function buildPages() {
  const {build} = await import('vite');
  // Its warnings are all about libraries' "use client" lines and the like, and run to hundreds of lines.
  await build({configFile, logLevel: 'error'});
}

/** Serves the dev page and the phone's page, to this machine alone. */
export async function servePages({port, source, mounts}: PagesOptions) {
  const {createServer, preview} = await import('vite');
  const mount = ({middlewares}: {middlewares: Connect.Server}) =>
    Object.entries(mounts).forEach(([path, handler]) => middlewares.use(path, handler));
  const listen = {host: '127.0.0.1', port: port ?? 5173, strictPort: port !== undefined};
  const config: InlineConfig = {
    configFile,
    plugins: [{name: 'mounts', configureServer: mount, configurePreviewServer: mount}],
    server: source === 'live' ? {...listen, warmup: {clientFiles: ENTRIES}} : {...listen, watch: null, hmr: false},
    preview: listen,
  };
  const server = source === 'built' ? await preview(config) : await (await createServer(config)).listen();
  if (server.httpServer instanceof Server) {
    // Building the demo shop can outlast Node's five seconds, and would find its connection closed under it.
    server.httpServer.keepAliveTimeout = 120_000;
  }
  return {address: server.resolvedUrls?.local[0] ?? '', close: () => server.close()};
}
