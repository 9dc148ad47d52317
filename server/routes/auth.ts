import {z} from 'zod';
import {
  codeRequest,
  confirmRequest,
  pairRequest,
  refreshRequest,
  signInReply,
  tokenPair,
  verifyRequest,
} from '@core/protocol';
import {confirmOwner, sendCode, spendCode} from '../auth/codes';
import {spendPairing} from '../auth/pairings';
import {endSession, refreshSession, signInCounter, signInOwner} from '../auth/sessions';
import {asDevice} from '../auth/visit';
import type {Routes} from '../context';
import {ApiError} from '../errors';
import {addressOf, callerOf} from '../gate';
import {done, failures, open} from './schemas';

export const authRoutes: Routes = async (app, {context}) => {
  const config = {rateLimit: {max: context.limits.signInsPerCaller, keyGenerator: addressOf}};

  app.post('/auth/request', {
    config,
    schema: {...open, summary: 'Mail a one-time code', body: codeRequest, response: {202: z.object({}), ...failures}},
    async handler({body}, reply) {
      await sendCode(context, body.email);
      return reply.status(202).send({});
    },
  });

  app.post('/auth/verify', {
    config,
    schema: {
      ...open,
      summary: 'Sign in as an owner device; the first time creates the business',
      body: verifyRequest,
      response: {200: signInReply, ...failures},
    },
    async handler({body}) {
      await spendCode(context, body.email, body.code);
      return signInOwner(context, body.email, body);
    },
  });

  app.post('/auth/pair', {
    config,
    schema: {
      ...open,
      summary: 'Sign in as a counter device',
      body: pairRequest,
      response: {200: signInReply, ...failures},
    },
    handler: async ({body}) => signInCounter(context, await spendPairing(context, body.code), body),
  });

  app.post('/auth/refresh', {
    schema: {
      ...open,
      summary: 'Get the next pair of tokens',
      body: refreshRequest,
      response: {200: tokenPair, ...failures},
    },
    async handler({body, log}) {
      const {pair, deviceId} = await refreshSession(context, body.refreshToken);
      if (!pair) {
        log.warn({deviceId}, 'A refresh token was used again after its successor.');
        throw new ApiError('signedOut');
      }
      return pair;
    },
  });

  app.post('/auth/confirm', {
    config,
    schema: {summary: 'Prove the owner’s e-mail address again', body: confirmRequest, response: done},
    async handler(request, reply) {
      const businessId = await asDevice(context, callerOf(request), {}, async visit => visit.businessId);
      await confirmOwner(context, businessId, request.body);
      return reply.status(204).send();
    },
  });

  app.post('/auth/sign-out', {
    schema: {summary: 'End this device’s session', response: done},
    async handler(request, reply) {
      const caller = callerOf(request);
      await asDevice(context, caller, {exclusive: true}, visit => endSession(visit, caller.deviceId, null));
      context.news.announce(caller.businessId);
      return reply.status(204).send();
    },
  });
};
