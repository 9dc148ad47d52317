import type {FastifyPluginAsyncZod} from 'fastify-type-provider-zod';
import type {Tokens} from './auth/tokens';
import type {Bucket} from './bucket';
import type {DataKey, Keyring} from './crypto';
import type {News} from './db/news';
import type {Db} from './db/tables';
import type {Limits} from './limits';
import type {Mailer} from './mail';
import type {Commit} from './sync/commit';

/** What every route works with. */
export interface Context {
  db: Db;
  news: News<Commit>;
  keyring: Keyring;
  /** Hashes e-mail addresses and codes, which belong to no business yet. */
  serverKey: DataKey;
  tokens: Tokens;
  mailer: Mailer;
  bucket: Bucket;
  limits: Limits;
  now(): number;
}

export type Routes = FastifyPluginAsyncZod<{context: Context}>;
