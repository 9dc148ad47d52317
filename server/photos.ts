// The database keeps no list of photos, so restoring an older backup loses none.
import type {Caller} from './auth/tokens';
import {asDevice, isDeleted} from './auth/visit';
import type {Context} from './context';
import {ApiError, unavailable} from './errors';

const SIGNATURES = {
  'image/jpeg': /^ffd8ff/,
  'image/png': /^89504e470d0a1a0a/,
  'image/webp': /^52494646.{8}57454250/,
};
const KEY = /^([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})[\w-]{1,64}$/;

/** By the file's own first bytes, whatever the sender calls it. Anything else is refused. */
function contentTypeOf(photo: Buffer) {
  const start = photo.toString('hex', 0, 12);
  const [type] = Object.entries(SIGNATURES).find(([, signature]) => signature.test(start)) ?? [];
  if (!type) {
    throw new ApiError('unsupportedType', 'A photo must be a JPEG, PNG or WebP file.');
  }
  return type;
}

/** The bucket is used outside any transaction, so a slow one never makes records wait for a connection. */
async function placeOf(context: Context, caller: Caller, photoKey: string) {
  const key = await asDevice(context, caller, {}, async visit => visit.key);
  const owner = KEY.exec(photoKey)?.[1];
  if (owner !== caller.businessId) {
    throw owner
      ? new ApiError('otherBusiness')
      : new ApiError('badRequest', 'A photo’s key is the business id, an underscore and a UUID.');
  }
  return {key, path: `${owner}/${photoKey}`};
}

/** The first upload under a key stands, so a repeat is harmless and nobody can swap an ID photo. */
export async function storePhoto(context: Context, caller: Caller, photoKey: string, photo: Buffer) {
  const {bucket, db} = context;
  const {key, path} = await placeOf(context, caller, photoKey);
  contentTypeOf(photo);
  await bucket.put(path, key.seal(photo, photoKey)).catch(unavailable('bucket'));
  if (await isDeleted(db, caller.businessId)) {
    await bucket.removeFolder(caller.businessId);
    throw new ApiError('businessDeleted');
  }
}

export async function readPhoto(context: Context, caller: Caller, photoKey: string) {
  const {key, path} = await placeOf(context, caller, photoKey);
  const sealed = await context.bucket.get(path).catch(unavailable('bucket'));
  if (!sealed) {
    throw new ApiError('notFound', 'The photo has not been uploaded yet.');
  }
  const photo = key.open(sealed, photoKey);
  return {contentType: contentTypeOf(photo), photo};
}
