import {randomUUID} from 'node:crypto';
import multipart from '@fastify/multipart';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {MAX_PHOTO_BYTES, photoKeyFor} from '@core/protocol';
import {field} from '@core/records';
import type {Routes} from '../context';
import {ApiError} from '../errors';
import {callerOf} from '../gate';
import {readPhoto, storePhoto} from '../photos';
import {failures} from './schemas';

const binary = z.custom<Buffer>().meta({type: 'string', format: 'binary'});

async function readUpload(request: FastifyRequest) {
  const upload: {file?: Buffer; key?: string} = {};
  try {
    for await (const part of request.parts()) {
      if (part.type === 'file') {
        const bytes = await part.toBuffer();
        upload.file = part.fieldname === 'file' ? bytes : undefined;
      } else if (part.fieldname === 'key') {
        upload.key = String(part.value);
      }
    }
  } catch (error) {
    throw error instanceof request.server.multipartErrors.RequestFileTooLargeError
      ? new ApiError('tooLarge', `A photo may have at most ${MAX_PHOTO_BYTES} bytes.`)
      : new ApiError('badRequest', 'The body must be multipart/form-data with one file.');
  }
  return upload;
}

export const mediaRoutes: Routes = async (app, {context}) => {
  await app.register(multipart, {limits: {fileSize: MAX_PHOTO_BYTES, files: 1, fields: 5, fieldSize: 200, parts: 6}});

  app.post('/media', {
    schema: {
      summary: 'Upload a photo',
      consumes: ['multipart/form-data'],
      body: z.object({file: binary, key: field.photoKey.optional()}),
      response: {200: z.object({key: z.string()}), ...failures},
    },
    // The body is a stream, which the handler reads and checks.
    validatorCompiler: () => () => true,
    async handler(request) {
      const caller = callerOf(request);
      const {file, key = photoKeyFor(caller.businessId, randomUUID())} = await readUpload(request);
      if (!file) {
        throw new ApiError('badRequest', 'The photo must be in the field "file".');
      }
      await storePhoto(context, caller, key, file);
      return {key};
    },
  });

  app.get('/media/:key', {
    schema: {
      summary: 'Download a photo',
      produces: ['image/*'],
      params: z.object({key: field.photoKey}),
      response: {200: binary, ...failures},
    },
    async handler(request, reply) {
      const {contentType, photo} = await readPhoto(context, callerOf(request), request.params.key);
      return reply.type(contentType).send(photo);
    },
  });
};
