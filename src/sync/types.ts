import type {DeviceList} from '@core/protocol';
import type {BaseServices, Unsubscribe} from '@/services';
import type {Store} from '@/store';

export interface Identity {
  businessId: string;
  deviceId: string;
  deviceSuffix: string;
  /** An owner device was signed in by e-mail and holds every branch. A counter device was paired to one. */
  kind: 'owner' | 'counter';
  branchId: string;
  ownerId: string | null;
  email: string | null;
  address: string;
}

export interface SyncStatus {
  connection: 'online' | 'offline';
  /** Actions not yet taken by the server, and when the oldest was made. */
  waiting: number;
  waitingSince: number | null;
  refused: number;
  photosWaiting: number;
  /** Milliseconds since 1970, by the server's clock. */
  lastSyncedAt: number | null;
  /** Set while more than one page is on its way. */
  download: {done: number; total: number} | null;
  /** How far the replay that ends a first download has come, in whole per cent. */
  replayedPct: number;
  /** The first download has finished. */
  ready: boolean;
  /** How far the phone's clock is ahead (or, below zero, behind). 0 while it is near enough. */
  clockErrorMs: number;
}

export interface SyncEngine {
  start(): void;
  stop(): void;
  /** One full push and pull, photos included. Throws `ServerError` if it could not finish. */
  syncNow(): Promise<void>;
  /** Puts off background pushes until bulk work ends, which they would otherwise take turns with. */
  holdingPushes<Result>(work: () => Promise<Result>): Promise<Result>;
  /** The same object until something changes. */
  status(): SyncStatus;
  subscribe(listener: () => void): Unsubscribe;
  /** Queues a refused action again, if given with the approval of someone who has the right to it. */
  retry(actionId: string, approvedBy?: string): Promise<void>;
  /** Takes a refused action off this phone. */
  discard(actionId: string): Promise<void>;
}

export interface Photo {
  bytes: Uint8Array;
  mimeType: string;
}

export interface ShopPhotos {
  /** Keeps a photo and gives the key by which a record names it. */
  add(bytes: Uint8Array, mimeType: string): Promise<string>;
  /** `missing`: not on this phone, and not to be had from the server just now. `hidden`: the server refuses it. */
  load(key: string): Promise<Photo | 'missing' | 'hidden'>;
}

export interface Pairing {
  code: string;
  expiresAt: string;
  /** Carries the server's address as well as the code. */
  qrText: string;
}

/** What only the server can answer. Each throws `ServerError`. */
export interface ShopServer {
  devices(): Promise<DeviceList['devices']>;
  createPairing(branchId: string): Promise<Pairing>;
  revoke(deviceId: string): Promise<void>;
  confirmOwner(email: string, code: string): Promise<void>;
  /** Also erases the business from this phone. */
  deleteBusiness(email: string, code: string): Promise<void>;
}

/** One business, open on this phone. */
export interface Shop {
  services: BaseServices;
  identity: Identity;
  store: Store;
  /** The phone's clock, corrected by the server's. */
  clock: {now(): number};
  sync: SyncEngine;
  photos: ShopPhotos;
  server: ShopServer;
  close(): Promise<void>;
}

export type Access = 'signedOut' | 'signedIn' | 'sessionLost' | 'revoked';

export interface AccountState {
  shop: Shop | null;
  access: Access;
}

export interface Account {
  /** The same object until something changes. Whoever shows a shop calls its `sync.start()`. */
  current(): AccountState;
  subscribe(listener: () => void): Unsubscribe;
  address(): string | null;
  setAddress(address: string): Promise<void>;
  requestCode(email: string): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  pair(codeOrQrText: string): Promise<void>;
  /** Leaves the shop's records and unsent work on the phone. */
  signOut(): Promise<void>;
  close(): Promise<void>;
}
