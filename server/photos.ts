import type {Caller} from './auth/tokens';
import {asDevice} from './auth/visit';
import type {Context} from './context';
import {ApiError, unavailable} from './errors';

const SIGNATURES = {
  'image/jpeg': /^ffd8ff/,
  'image/png': /^89504e470d0a1a0a/,
  'image/webp': /^52494646.{8}57454250/,
};
const KEY = /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})[\w-]{1,64}$/;

/** By the file's own first bytes, whatever the sender calls it. */
function contentTypeOf(photo: Buffer) {
  const start = photo.toString('hex', 0, 12);
  const [type] = Object.entries(SIGNATURES).find(([, signature]) => signature.test(start)) ?? [];
  if (!type) {
    throw new ApiError('unsupportedType', 'A photo must be a JPEG, PNG or WebP file.');
  }
  return type;
}

/** The bucket is used outside any transaction, so a slow one never makes records wait for a connection. */
function findPhoto(context: Context, caller: Caller, photoKey: string) {
  return asDevice(context, caller, {}, async ({trx, businessId, key}) => {
    const owner = KEY.exec(photoKey)?.[1];
    if (owner !== businessId) {
      throw owner
        ? new ApiError('otherBusiness')
        : new ApiError('badRequest', 'A photo’s key is the business id, an underscore and a UUID.');
    }
    const stored = await trx
      .selectFrom('photos')
      .select(['object', 'content_type'])
      .where('business_id', '=', businessId)
      .where('key', '=', photoKey)
      .executeTakeFirst();
    return {key, stored};
  });
}

/** The first upload under a key stands, so a repeat is harmless and nobody can swap an ID photo. */
export async function storePhoto(context: Context, caller: Caller, photoKey: string, photo: Buffer) {
  const {businessId} = caller;
  const {key, stored} = await findPhoto(context, caller, photoKey);
  const content_type = contentTypeOf(photo);
  if (stored) {
    return;
  }
  // Named by its content too, so the loser of two uploads at once cannot overwrite the winner.
  const object = `${businessId}/${key.hash(Buffer.concat([key.hash(photoKey), photo])).toString('hex')}`;
  await context.bucket.put(object, key.seal(photo, photoKey)).catch(unavailable('bucket'));
  try {
    await asDevice(context, caller, {exclusive: true}, ({trx}) =>
      trx
        .insertInto('photos')
        .values({business_id: businessId, key: photoKey, content_type, object})
        .onConflict(conflict => conflict.doNothing())
        .execute(),
    );
  } catch (error) {
    if (error instanceof ApiError && error.code === 'businessDeleted') {
      await context.bucket.removeFolder(businessId);
    }
    throw error;
  }
}

export async function readPhoto(context: Context, caller: Caller, photoKey: string) {
  const {key, stored} = await findPhoto(context, caller, photoKey);
  const sealed = stored && (await context.bucket.get(stored.object).catch(unavailable('bucket')));
  if (!sealed) {
    throw new ApiError('notFound', 'The photo has not been uploaded yet.');
  }
  return {contentType: stored.content_type, photo: key.open(sealed, photoKey)};
}
