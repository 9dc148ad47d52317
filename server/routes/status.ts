import {sql} from 'kysely';
import {z} from 'zod';
import type {Routes} from '../context';
import {unavailable} from '../errors';
import {failures, open} from './schemas';

export const statusRoutes: Routes = async (app, {context}) => {
  app.get('/health', {
    schema: {
      ...open,
      summary: 'Say whether the server reaches its database',
      response: {200: z.object({status: z.literal('ok')}), ...failures},
    },
    async handler() {
      await sql`select 1`.execute(context.db).catch(unavailable('database'));
      return {status: 'ok' as const};
    },
  });

  app.get('/openapi.json', {schema: {...open, summary: 'Describe these routes'}, handler: async () => app.swagger()});
};
