// What `npm run dev` runs on without PostgreSQL: sign-in, sync and photos, and nothing else.
import {randomInt, randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import multipart from '@fastify/multipart';
import Fastify, {type FastifyInstance, type FastifyRequest} from 'fastify';
import {codeRequest, MAX_PHOTO_BYTES, photoKeyFor, verifyRequest} from '@core/protocol';
import {field} from '@core/records';
import {ApiError, sendError} from '../../server/errors';
import type {SentCode} from '../devState';
import {folderBucket} from '../node/folderBucket';
import {openBooks, type Books} from './books';

interface Options {
  now(): number;
  showCode(sent: SentCode): void;
}
type CallerOf = (request: FastifyRequest) => {books: Books; deviceId: string};

const CODE_LIFE_MS = 10 * 60_000;

function fail(...reason: ConstructorParameters<typeof ApiError>): never {
  throw new ApiError(...reason);
}

function addSignIn(app: FastifyInstance, {now, showCode}: Options): CallerOf {
  const codes = new Map<string, {code: string; until: number}>();
  const businesses = new Map<string, Books>();
  const callers = new Map<string | undefined, ReturnType<CallerOf>>();

  function spendCode(body: unknown) {
    const proof = verifyRequest.safeParse(body).data ?? fail('badRequest');
    const sent = codes.get(proof.email);
    return sent?.code === proof.code && now() < sent.until && codes.delete(proof.email) ? proof : fail('wrongCode');
  }

  app.post('/auth/request', async ({body}, reply) => {
    const {email} = codeRequest.safeParse(body).data ?? fail('badRequest');
    const code = `${randomInt(1_000_000)}`.padStart(6, '0');
    codes.set(email, {code, until: now() + CODE_LIFE_MS});
    showCode({email, code});
    return reply.code(202).send();
  });
  app.post('/auth/verify', async ({body}) => {
    const {email, timeZone} = spendCode(body);
    const books = businesses.get(email) ?? openBooks(now, timeZone);
    const [token, deviceId] = [randomUUID(), randomUUID()];
    businesses.set(email, books);
    callers.set(`Bearer ${token}`, {books, deviceId});
    return {...books.ids, accessToken: token, refreshToken: token, deviceId, deviceSuffix: books.nextSuffix()};
  });
  app.post('/auth/confirm', async ({body}, reply) => spendCode(body) && reply.code(204).send());
  // These tokens never expire, so a refresh means that the token is unknown.
  app.post('/auth/refresh', async () => fail('signedOut'));
  return ({headers}) => callers.get(headers.authorization) ?? fail('signedOut');
}

async function addPhotos(app: FastifyInstance, callerOf: CallerOf) {
  const folder = await mkdtemp(join(tmpdir(), 'pledgewell-photos-'));
  const bucket = folderBucket(folder);
  const ownKey = (request: FastifyRequest, key: unknown) => {
    const valid = field.photoKey.safeParse(key).data ?? fail('badRequest');
    return valid.startsWith(callerOf(request).books.ids.businessId) ? valid : fail('otherBusiness');
  };
  await app.register(multipart, {attachFieldsToBody: 'keyValues', limits: {fileSize: MAX_PHOTO_BYTES}});
  app.addHook('onClose', () => rm(folder, {recursive: true, force: true}));

  app.post<{Body: {key?: string; file: Buffer}}>('/media', async request => {
    const key = ownKey(request, request.body.key ?? photoKeyFor(callerOf(request).books.ids.businessId, randomUUID()));
    await bucket.put(key, request.body.file);
    return {key};
  });
  app.get<{Params: {key: string}}>('/media/:key', async (request, reply) => {
    const photo = (await bucket.get(ownKey(request, request.params.key))) ?? fail('notFound');
    return reply.type('image/jpeg').send(photo);
  });
}

export async function standInServer(options: Options) {
  const app = Fastify({bodyLimit: 16 * 1024 * 1024});
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((_, reply) =>
    reply
      .code(404)
      .send({error: {code: 'needsDatabase', message: 'This needs the real server. Set DATABASE_URL and start again.'}}),
  );
  const callerOf = addSignIn(app, options);
  await addPhotos(app, callerOf);

  app.get('/health', async () => ({status: 'ok'}));
  app.post<{Body: {changes: unknown[]}}>('/sync', async (request, reply) => {
    const {books, deviceId} = callerOf(request);
    const answer = books.push(deviceId, request.body.changes);
    return reply.code(answer.results.some(({status}) => status === 'superseded') ? 409 : 200).send(answer);
  });
  app.get<{Querystring: {since?: string; wait?: string}}>('/sync', request =>
    callerOf(request).books.pull(Number(request.query.since) || 0, Number(request.query.wait) || 0),
  );
  return app;
}
