// Native libraries pass photos and documents as plain files. This module keeps those files short-lived.
import {
  appendFile,
  CachesDirectoryPath,
  exists,
  mkdir,
  readDir,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray} from 'base64-js';
import {piecesOf} from './pieces';

export type Chunks = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;

export interface ScratchFile {
  name: string;
  path: string;
  remove(): Promise<void>;
}

/** Our own folder, and what the pickers, the JPEG encoder and the PDF renderer write. */
const LEFTOVER = /^(outgoing|DocumentPicker|ImageManipulator)$|^rn_image_picker|-Inbox$|\.(pdf|jpg|png|gif)$/;

export async function sweep(names: RegExp, folder = CachesDirectoryPath): Promise<void> {
  const leftovers = (await readDir(folder)).filter(entry => names.test(entry.name));
  await Promise.allSettled(leftovers.map(entry => unlink(entry.path)));
}

// An app that was killed had no chance to tidy up, so each start does it. On Android the two folders are one.
const swept = Promise.allSettled(
  [...new Set([CachesDirectoryPath, TemporaryDirectoryPath])].map(folder => sweep(LEFTOVER, folder)),
);

// Encoding more at once would hold up the screen.
const WRITE_BYTES = 256 * 1024;

let filesMade = 0;

export const pathOf = (fileUri: string) => decodeURIComponent(new URL(fileUri).pathname);

export async function removeIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Each file has a folder to itself, so it can keep the name that other apps will show. */
export async function writeScratchFile(wantedName: string, chunks: Chunks): Promise<ScratchFile> {
  await swept;
  const folder = `${CachesDirectoryPath}/outgoing/${++filesMade}`;
  const name = wantedName.replace(/[\\/:*?"<>|#%]/g, '-');
  const file = {name, path: `${folder}/${name}`, remove: () => removeIfPresent(folder)};
  try {
    await mkdir(folder);
    await writeFile(file.path, '');
    for await (const chunk of chunks) {
      for (const piece of piecesOf(chunk, WRITE_BYTES)) {
        await appendFile(file.path, fromByteArray(piece), 'base64');
      }
    }
  } catch (error) {
    await file.remove();
    throw error;
  }
  return file;
}
