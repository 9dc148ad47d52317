import type {Database, Databases} from '@/services';
import type {DatabaseReply, DatabaseRequest} from './databaseWorker';
import type {Handset} from './handset';

export interface BrowserDatabases extends Databases {
  removeAll(): Promise<void>;
  /** Reads from the database that the app opened last. */
  peek(sql: string): ReturnType<Database['execute']>;
}

export function browserDatabases(folder: string): BrowserDatabases {
  const worker = new Worker(new URL('./databaseWorker.ts', import.meta.url), {type: 'module', name: folder});
  const waiting = new Map<number, (reply: DatabaseReply) => void>();
  let lastId = 0;
  let lastOpened = '';

  worker.onmessage = ({data}: MessageEvent<{id: number; reply: DatabaseReply}>) => {
    waiting.get(data.id)?.(data.reply);
    waiting.delete(data.id);
  };

  async function ask(request: DatabaseRequest) {
    const id = ++lastId;
    const reply = await new Promise<DatabaseReply>(resolve => {
      waiting.set(id, resolve);
      worker.postMessage({id, request});
    });
    if ('error' in reply) throw new Error(reply.error);
    return reply.rows;
  }
  async function tell(request: DatabaseRequest) {
    await ask(request);
  }

  return {
    async open(name) {
      await tell({job: 'open', name});
      lastOpened = name;
      return {
        execute: (sql, params) => ask({job: 'execute', name, sql, params}),
        close: () => tell({job: 'close', name}),
      };
    },
    remove: name => tell({job: 'remove', name}),
    peek: sql => ask({job: 'execute', name: lastOpened, sql, params: []}),
    removeAll: () => tell({job: 'removeAll'}),
  };
}

/** While the handset's storage is full, adding a row fails as it does in SQLite. */
export const withinStorageOf = (handset: Handset, databases: Databases): Databases => ({
  ...databases,
  async open(...which) {
    const database = await databases.open(...which);
    return {
      ...database,
      execute: (sql, params) =>
        handset.state().storageFull && /^\s*insert/i.test(sql)
          ? Promise.reject(new Error('SQLITE_FULL: database or disk is full'))
          : database.execute(sql, params),
    };
  },
});
