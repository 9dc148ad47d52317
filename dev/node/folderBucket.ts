import {existsSync, mkdirSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import type {Bucket} from '../../server/bucket';

/** Stands in for the private bucket with a folder. It works synchronously, so no call sees half of another's work. */
export function folderBucket(root: string): Bucket {
  return {
    async put(key, bytes) {
      const path = join(root, key);
      if (!existsSync(path)) {
        mkdirSync(dirname(path), {recursive: true});
        writeFileSync(path, bytes);
      }
    },
    get: async key => (existsSync(join(root, key)) ? readFileSync(join(root, key)) : null),
    removeFolder: async folder => rmSync(join(root, folder), {recursive: true, force: true}),
  };
}
