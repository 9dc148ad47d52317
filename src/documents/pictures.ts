import {fromByteArray} from 'base64-js';
import type {ShopPhotos} from '@/sync';
import type {Picture} from './model';

/** Null if the photo is not to be had just now. A document goes out without it rather than wait. */
export async function loadPicture(photos: ShopPhotos, key: string): Promise<Picture | null> {
  const photo = await photos.load(key);
  return typeof photo === 'string' ? null : {mimeType: photo.mimeType, base64: fromByteArray(photo.bytes)};
}
