import type {Context} from './context';
import {HOUR_MS} from './limits';

/** Empties the bucket folders of deleted businesses. Their keys are gone, so a folder that lingers is unreadable. */
export async function removeDeletedPhotos({db, bucket}: Context) {
  const pending = await db.selectFrom('deleted_businesses').select('id').where('photos_removed', '=', false).execute();
  for (const {id} of pending) {
    await bucket.removeFolder(id);
    await db.updateTable('deleted_businesses').set({photos_removed: true}).where('id', '=', id).execute();
  }
}

export async function keepHouse(context: Context) {
  // A code's row also counts the mails of its hour.
  const anHourAgo = new Date(context.now() - HOUR_MS);
  await context.db.deleteFrom('codes').where('expires_at', '<', anHourAgo).execute();
  await context.db.deleteFrom('pairings').where('expires_at', '<', anHourAgo).execute();
  await removeDeletedPhotos(context);
}
