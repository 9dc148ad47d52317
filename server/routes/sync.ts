import {z} from 'zod';
import {MAX_CHANGES_PER_PUSH, MAX_WAIT_SECONDS, pullReply, pushReply, sentChange} from '@core/protocol';
import {recordRules} from '@core/records';
import type {Routes} from '../context';
import {ApiError} from '../errors';
import {callerOf} from '../gate';
import {stampOf} from '../sync/cursor';
import {pageJson} from '../sync/page';
import {createPuller} from '../sync/pull';
import {createPusher} from '../sync/push';
import {failures} from './schemas';

const changeOfEachType = Object.entries(recordRules).map(([type, {schema}]) =>
  sentChange.extend({type: z.literal(type), fields: schema}).meta({title: type}),
);
const cursor = z
  .union([z.iso.datetime({offset: true}), z.literal('')], 'must be a cursor that the server gave')
  .optional();
const pushRequest = z.object({changes: z.array(z.union(changeOfEachType)).max(MAX_CHANGES_PER_PUSH), since: cursor});

/** Checks the envelope alone. Each change is checked later, so that a malformed one is refused by itself. */
function checkEnvelope(body: {changes?: unknown; since?: unknown} | null | undefined) {
  if (!Array.isArray(body?.changes)) {
    return {error: new ApiError('badRequest', 'The body must be {"changes": [...]}.')};
  }
  if (!cursor.safeParse(body.since).success) {
    return {error: new ApiError('badRequest', 'since must be a cursor that the server gave.')};
  }
  return body.changes.length > MAX_CHANGES_PER_PUSH
    ? {error: new ApiError('tooLarge', `A push holds at most ${MAX_CHANGES_PER_PUSH} changes.`)}
    : {value: body};
}

const pullQuery = z.object({
  since: cursor,
  until: cursor.describe('The page ends at this cursor, or before it.'),
  wait: z.coerce.number().min(0).default(0).describe(`Seconds to hold an empty pull, at most ${MAX_WAIT_SECONDS}.`),
});

export const syncRoutes: Routes = async (app, {context}) => {
  const push = createPusher(context);
  const pull = createPuller(context);

  app.post('/sync', {
    bodyLimit: context.limits.pushBytes,
    schema: {summary: 'Send changes', body: pushRequest, response: {200: pushReply, 409: pushReply, ...failures}},
    validatorCompiler: () => checkEnvelope,
    async handler(request, reply) {
      const {changes, since} = request.body;
      const pushed = await push(callerOf(request), changes, since ? stampOf(since) : null);
      return reply.status(pushed.results.some(({status}) => status === 'superseded') ? 409 : 200).send(pushed);
    },
  });

  app.get<{Querystring: z.output<typeof pullQuery>; Reply: Buffer}>('/sync', {
    schema: {
      summary: 'Get the changes after a cursor',
      querystring: pullQuery,
      response: {200: pullReply, ...failures},
    },
    async handler(request, reply) {
      const {since, until, wait} = request.query;
      const page = await pull({
        caller: callerOf(request),
        after: since ? stampOf(since) : 0,
        until: until ? stampOf(until) : Infinity,
        waitMs: Math.min(wait, MAX_WAIT_SECONDS) * 1000,
        onHangUp: listener => reply.raw.once('close', listener),
      });
      return reply.type('application/json; charset=utf-8').send(pageJson(page, context.now()));
    },
  });
};
