import type {ColumnType, Generated, Kysely} from 'kysely';
import type {Counter} from '@core/sync';

export interface Tables {
  // Row-level security shows a transaction only its own business's rows of these three.
  businesses: {
    id: string;
    wrapped_key: Buffer;
    epoch: Generated<string>;
    /** The last stamp given, in microseconds. */
    stamp: Generated<number>;
    counters: ColumnType<Record<string, Counter>, never, string>;
    /** In milliseconds. */
    restored_at: number | null;
  };
  versions: {
    business_id: string;
    id: string;
    action_id: string;
    /** Shared by the versions of one action, which `position` puts in order. */
    stamp: number;
    position: number;
    type: string;
    current: boolean;
    branches: string[];
    lookup: Buffer | null;
    body: Buffer;
  };
  devices: {
    business_id: string;
    id: string;
    sealed_name: Buffer;
    suffix: string;
    /** Null on an owner device. */
    branch_id: string | null;
    /** Counts its refreshes; null once its session has ended. */
    generation: number | null;
    created_at: Date;
    last_synced_at: Date | null;
    revoked_at: Date | null;
  };

  // These are read before the business is known, and hold only ids and keyed hashes.
  server_key: {wrapped_key: Buffer};
  owners: {email_hash: Buffer; business_id: string};
  codes: {
    email_hash: Buffer;
    code_hash: Buffer | null;
    expires_at: Date;
    tries: number;
    sent: number;
    counting_since: Date;
  };
  pairings: {code_hash: Buffer; business_id: string; branch_id: string; made_by: string; expires_at: Date};
  deleted_businesses: {id: string; photos_removed: Generated<boolean>};
}

export type Db = Kysely<Tables>;
