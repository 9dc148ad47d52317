/// <reference lib="dom.asynciterable" />
// SQLite can only reach the browser's file system from a worker. This one serves one pretend phone.
import loadSqlite, {type Database} from '@sqlite.org/sqlite-wasm';
import type {SqlValue} from '@/services';

export type DatabaseRequest =
  | {job: 'open' | 'close' | 'remove'; name: string}
  | {job: 'execute'; name: string; sql: string; params: readonly SqlValue[]}
  | {job: 'removeAll'};
export type DatabaseReply = {rows: Record<string, SqlValue>[]} | {error: string};

/** After a reload the last worker holds the files a moment longer, and a pool that fails to open erases itself. */
async function untilReleased(folder: FileSystemDirectoryHandle): Promise<void> {
  for await (const entry of folder.values()) {
    if (entry instanceof FileSystemDirectoryHandle) await untilReleased(entry);
    if (!(entry instanceof FileSystemFileHandle)) continue;
    for (;;) {
      try {
        await (await entry.createWritable()).abort();
        break;
      } catch (error) {
        if (!(error instanceof DOMException) || error.name !== 'NoModificationAllowedError') throw error;
        await new Promise(resolve => setTimeout(resolve, 50));
      }
    }
  }
}

async function openPool(directory: string) {
  const root = await navigator.storage.getDirectory();
  const [sqlite] = await Promise.all([
    loadSqlite(),
    root.getDirectoryHandle(directory, {create: true}).then(untilReleased),
  ]);
  return sqlite.installOpfsSAHPoolVfs({directory});
}

// A browser has no shared memory for the log's index, and an exclusive lock needs none.
const AS_ON_A_PHONE = 'pragma locking_mode = exclusive; pragma journal_mode = wal; pragma synchronous = full';

const opening = openPool(self.name);
const connections = new Map<string, Database>();

async function run(request: DatabaseRequest) {
  const pool = await opening;
  switch (request.job) {
    case 'open':
      connections.get(request.name)?.close();
      connections.set(request.name, new pool.OpfsSAHPoolDb(`/${request.name}`).exec(AS_ON_A_PHONE));
      return [];
    case 'execute': {
      const connection = connections.get(request.name);
      if (!connection) throw new Error(`The database ${request.name} is closed.`);
      return connection.selectObjects(request.sql, request.params.length > 0 ? request.params : undefined);
    }
    case 'close':
      connections.get(request.name)?.close();
      connections.delete(request.name);
      return [];
    case 'remove':
      pool.unlink(`/${request.name}`);
      return [];
    case 'removeAll':
      await pool.wipeFiles();
      return [];
  }
}

self.onmessage = ({data}: MessageEvent<{id: number; request: DatabaseRequest}>) =>
  run(data.request).then(
    rows => self.postMessage({id: data.id, reply: {rows}}),
    (error: Error) => self.postMessage({id: data.id, reply: {error: error.message}}),
  );
