import {strToU8} from 'fflate';
import {z} from 'zod';
import {bodyOf, contentTypeOf, TIMEOUT_MS, type Send} from './http';
import {hasStatus, ServerError} from './serverError';
import type {Photo} from './types';

export const IMAGE_TYPE = /^image\/[\w.+-]+$/;
const timeout = 4 * TIMEOUT_MS;

// React Native's FormData sends files only by their path, and these photos never lie in a plain file.
function multipartBody(boundary: string, key: string, {bytes, mimeType}: Photo) {
  const part = (name: string) => `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
  const head = strToU8(
    `${part('key')}\r\n\r\n${key}\r\n${part('file')}; filename="photo"\r\nContent-Type: ${mimeType}\r\n\r\n`,
  );
  const tail = strToU8(`\r\n--${boundary}--\r\n`);
  const body = new Uint8Array(head.length + bytes.length + tail.length);
  body.set(head);
  body.set(bytes, head.length);
  body.set(tail, head.length + bytes.length);
  return body.buffer;
}

export async function uploadPhoto(send: Send, boundary: string, key: string, photo: Photo) {
  const headers = {'Content-Type': `multipart/form-data; boundary=${boundary}`};
  const data = multipartBody(boundary, key, photo);
  bodyOf(z.object({key: z.literal(key)}), await send({method: 'POST', url: '/media', headers, data, timeout}));
}

export async function downloadPhoto(send: Send, key: string): Promise<Photo | 'missing' | 'hidden'> {
  try {
    const response = await send({url: `/media/${encodeURIComponent(key)}`, responseType: 'arraybuffer', timeout});
    const mimeType = contentTypeOf(response);
    if (!IMAGE_TYPE.test(mimeType)) {
      throw new ServerError('unreachable');
    }
    return {mimeType, bytes: new Uint8Array(response.data as ArrayBuffer)};
  } catch (error) {
    if (hasStatus(error, 400, 403, 404)) {
      return error.status === 403 ? 'hidden' : 'missing';
    }
    throw error;
  }
}
