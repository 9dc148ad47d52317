import {existsSync, mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname} from 'node:path';
import type {TextStorage} from '@/services';

/** Stands in for the keychain: in memory, and also in a plain file if one is given. */
export function textStorage(file?: string): TextStorage {
  const items = new Map<string, string>(file && existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : []);

  function save() {
    if (file) {
      mkdirSync(dirname(file), {recursive: true});
      writeFileSync(file, JSON.stringify([...items]), {mode: 0o600});
    }
  }

  return {
    getItem: async name => items.get(name) ?? null,
    async setItem(name, value) {
      items.set(name, value);
      save();
    },
    async removeItem(name) {
      items.delete(name);
      save();
    },
  };
}
