import type {TextStorage} from '@/services';

const PREFIX = 'pledgewell.';

/** The name under which one pretend phone keeps everything, in localStorage and in the browser's file system. */
export const storageName = (dataId: string, device: string) => `${PREFIX}${dataId}.${device}`;

export const textStorage = (prefix: string): TextStorage => ({
  getItem: async name => localStorage.getItem(`${prefix}.${name}`),
  setItem: async (name, value) => localStorage.setItem(`${prefix}.${name}`, value),
  removeItem: async name => localStorage.removeItem(`${prefix}.${name}`),
});

function eraseKeys(matches: (key: string) => boolean) {
  Object.keys(localStorage)
    .filter(matches)
    .forEach(key => localStorage.removeItem(key));
}

export const eraseTexts = (storage: string) => eraseKeys(key => key.startsWith(`${storage}.`));

/** Clears away the phones of earlier runs of the stand-ins, whose businesses ended with them. */
export async function eraseOtherData(dataId: string) {
  const isOther = (name: string) => name.startsWith(`${PREFIX}stand-ins`) && !name.startsWith(storageName(dataId, ''));
  eraseKeys(isOther);
  const root = await navigator.storage.getDirectory();
  const folders: string[] = [];
  for await (const name of root.keys()) folders.push(name);
  // A folder that another tab still has open is left for the next start.
  await Promise.allSettled(folders.filter(isOther).map(name => root.removeEntry(name, {recursive: true})));
}
