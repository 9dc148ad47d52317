import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import Fastify, {LogController, type FastifyInstance} from 'fastify';
import {jsonSchemaTransform, validatorCompiler} from 'fastify-type-provider-zod';
import {createTokens} from './auth/tokens';
import type {Bucket} from './bucket';
import type {Context} from './context';
import {createKeyring} from './crypto';
import {openDatabase} from './db/connection';
import {migrate} from './db/migrations';
import {openNews} from './db/news';
import {ApiError, loggable, sendError} from './errors';
import {addGate} from './gate';
import {keepHouse} from './housekeeping';
import {DEFAULT_LIMITS, HOUR_MS, MINUTE_MS, type Limits} from './limits';
import type {Mailer} from './mail';
import {loadServerKey} from './maintenance';
import {authRoutes} from './routes/auth';
import {businessRoutes} from './routes/business';
import {deviceRoutes} from './routes/devices';
import {mediaRoutes} from './routes/media';
import {statusRoutes} from './routes/status';
import {syncRoutes} from './routes/sync';
import type {Commit} from './sync/commit';

export interface ServerOptions {
  databaseUrl: string;
  /** 32 bytes each. The first is the current one. */
  masterKeys: readonly Buffer[];
  mailer: Mailer;
  bucket: Bucket;
  now?: () => number;
  limits?: Partial<Limits>;
  /** Gets one line of JSON at a time. */
  log?: {write(line: string): void};
  /** The addresses of the proxies whose X-Forwarded-For is believed, separated by commas. */
  trustProxy?: string;
}

async function openContext({databaseUrl, masterKeys, mailer, bucket, now = Date.now, limits}: ServerOptions) {
  const keyring = createKeyring(masterKeys);
  await migrate(databaseUrl);
  const db = openDatabase(databaseUrl);
  try {
    const serverKey = await loadServerKey(db, keyring);
    const tokens = await createTokens(serverKey.hash('tokens'), now);
    const news = await openNews<Commit>(databaseUrl);
    return {db, news, keyring, serverKey, tokens, mailer, bucket, now, limits: {...DEFAULT_LIMITS, ...limits}};
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

function createApp({log, trustProxy}: ServerOptions, {limits}: Context): FastifyInstance {
  const app = Fastify({
    logger: log ? {stream: log} : false,
    logController: new LogController({disableRequestLogging: true}),
    trustProxy,
    bodyLimit: limits.bodyBytes,
    requestTimeout: 5 * MINUTE_MS,
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  const parseJson = app.getDefaultJsonParser('remove', 'remove');
  app.removeAllContentTypeParsers();
  // Many clients name a content type on every call, also on those without a body.
  app.addContentTypeParser<string>('application/json', {parseAs: 'string'}, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
  app.setValidatorCompiler(validatorCompiler);
  // The compiler has checked each reply against its schema, so it is not checked again on the way out.
  app.setSerializerCompiler(() => data => JSON.stringify(data));
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => Promise.reject(new ApiError('notFound')));
  app.addHook('onResponse', async ({log: logger, method, routeOptions}, {statusCode, elapsedTime}) =>
    logger.info({method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime)}),
  );
  return app;
}

function manageLifetime(app: FastifyInstance, context: Context) {
  const tidy = () =>
    keepHouse(context).catch(error => app.log.error({failure: loggable(error)}, 'Housekeeping failed.'));
  let tidying = tidy();
  const hourly = setInterval(() => (tidying = tidy()), HOUR_MS);
  // Closing waits for the calls under way, so held pulls are let go first, and their connections with them.
  app.addHook('preClose', () => context.news.close());
  app.addHook('onSend', async (_, reply) => {
    if (context.news.isClosed()) {
      reply.header('connection', 'close');
    }
  });
  app.addHook('onClose', async () => {
    clearInterval(hourly);
    await tidying;
    await context.db.destroy();
  });
}

/** The server, with its tables made, ready to listen. */
export async function buildServer(options: ServerOptions) {
  const context: Context = await openContext(options);
  const app = createApp(options, context);
  manageLifetime(app, context);
  await addGate(app, context);
  await app.register(compress, {
    encodings: ['gzip'],
    // Between two chunks zlib waits for the main thread, which may be busy with the next page.
    zlibOptions: {level: 1, chunkSize: 256 * 1024},
    threshold: 8192,
    globalDecompression: false,
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Pledgewell', version: '1'},
      components: {securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}}},
      security: [{accessToken: []}],
    },
  });
  for (const routes of [authRoutes, deviceRoutes, businessRoutes, syncRoutes, mediaRoutes, statusRoutes]) {
    await app.register(routes, {context});
  }
  return app;
}
