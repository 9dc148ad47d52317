import {Zip, ZipDeflate, ZipPassThrough} from 'fflate';
import {sum} from '@core/money';

export interface ArchiveFile {
  name: string;
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>;
  /** Photos and workbooks are compressed already. */
  compress?: boolean;
}

/** The zip format ends at 65,535 files and 4 GB. */
const ROOM = {files: 60_000, bytes: 3 * 1024 ** 3};

/** Packs files into as few archives as will hold them. Read each to its end before asking for the next. */
export async function* zipped(files: AsyncIterator<ArchiveFile>, madeAt: number, room = ROOM) {
  let next = await files.next();

  async function* archive() {
    const packed: Uint8Array[] = [];
    let size = 0;
    const zip = new Zip((error, chunk) => {
      if (error) {
        throw error;
      }
      packed.push(chunk);
      size += chunk.length;
    });
    for (let count = 0; !next.done && count < room.files && size < room.bytes; count++) {
      const {name, chunks, compress} = next.value;
      const entry = compress ? new ZipDeflate(name, {level: 1}) : new ZipPassThrough(name);
      entry.mtime = madeAt;
      zip.add(entry);
      for await (const chunk of chunks) {
        entry.push(chunk);
        yield* packed.splice(0);
      }
      entry.push(new Uint8Array(0), true);
      next = await files.next();
    }
    zip.end();
    yield* packed;
  }

  while (!next.done) {
    yield archive();
  }
}

/** A few small files as one archive. */
export async function zipInMemory(files: AsyncIterator<ArchiveFile>) {
  const chunks: Uint8Array[] = [];
  for await (const archive of zipped(files, Date.now())) {
    for await (const chunk of archive) {
      chunks.push(chunk);
    }
  }
  const bytes = new Uint8Array(sum(chunks.map(chunk => chunk.length)));
  let filled = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, filled);
    filled += chunk.length;
  }
  return bytes;
}
