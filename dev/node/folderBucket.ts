import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import type {Bucket} from '../../server/bucket';

/** Stands in for the private bucket with a folder. */
export function folderBucket(root: string): Bucket {
  return {
    async put(key, bytes) {
      const path = join(root, key);
      await mkdir(dirname(path), {recursive: true});
      await writeFile(path, bytes);
    },
    get: key =>
      readFile(join(root, key)).catch((error: NodeJS.ErrnoException) =>
        error.code === 'ENOENT' ? null : Promise.reject(error),
      ),
    removeFolder: folder => rm(join(root, folder), {recursive: true, force: true}),
  };
}
