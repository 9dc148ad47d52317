// What every request passes before its body is read: its token, then the rate limit.
import rateLimit, {normalizeIP} from '@fastify/rate-limit';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {Caller} from './auth/tokens';
import type {Context} from './context';
import {ApiError} from './errors';
import {MINUTE_MS} from './limits';

/** Set on each request before its body is read: whom its token names, or why it names nobody. */
const CALLER = 'caller';

export function callerOf(request: FastifyRequest): Caller {
  const caller = request.getDecorator<Caller | ApiError | null>(CALLER) ?? new ApiError('signedOut');
  if (caller instanceof ApiError) {
    throw caller;
  }
  return caller;
}

export const addressOf = (request: FastifyRequest) => normalizeIP(request.ip ?? '');

export async function addGate(app: FastifyInstance, {tokens, limits}: Context) {
  app.decorateRequest(CALLER, null);
  app.addHook('onRequest', async (request, reply) => {
    reply.headers({'cache-control': 'no-store', 'x-content-type-options': 'nosniff'});
    const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (token) {
      request.setDecorator(CALLER, await tokens.readAccess(token).catch((refusal: ApiError) => refusal));
    }
  });

  await app.register(rateLimit, {
    max: limits.requestsPerCaller,
    timeWindow: MINUTE_MS,
    // By device where one is known, since a whole shop shares one address.
    keyGenerator: request => request.getDecorator<Partial<Caller> | null>(CALLER)?.deviceId ?? addressOf(request),
    errorResponseBuilder: () => new ApiError('tooManyRequests'),
  });

  // A route needs a token unless its schema says otherwise.
  app.addHook('preParsing', async request => {
    if (!request.is404 && request.routeOptions.schema?.security?.length !== 0) {
      callerOf(request);
    }
  });
}
