import {confirmRequest} from '@core/protocol';
import {confirmOwner} from '../auth/codes';
import {asDevice} from '../auth/visit';
import type {Routes} from '../context';
import {loggable} from '../errors';
import {callerOf} from '../gate';
import {removeDeletedPhotos} from '../housekeeping';
import {done} from './schemas';

export const businessRoutes: Routes = async (app, {context}) => {
  app.delete('/business', {
    schema: {summary: 'Delete the business with all its records and photos', body: confirmRequest, response: done},
    async handler(request, reply) {
      const caller = callerOf(request);
      const id = await asDevice(context, caller, {ownerDevice: true}, async visit => visit.businessId);
      await confirmOwner(context, id, request.body);
      await asDevice(context, caller, {exclusive: true}, async ({trx}) => {
        await trx.insertInto('deleted_businesses').values({id}).execute();
        await trx.deleteFrom('businesses').where('id', '=', id).execute();
      });
      context.news.announce(id);
      await removeDeletedPhotos(context).catch(error =>
        request.log.error({failure: loggable(error)}, 'A deleted business’s photos are left to housekeeping.'),
      );
      return reply.status(204).send();
    },
  });
};
