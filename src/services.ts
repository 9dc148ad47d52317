// Everything the app needs from the machine it runs on. An entry point hands these in.
import type {AxiosAdapter} from 'axios';
import type {Component, ComponentType} from 'react';

export type Unsubscribe = () => void;

/** A count that goes on while the phone sleeps, and that setting its clock does not move. */
export interface Uptime {
  milliseconds(): number;
  /** Changes whenever the count begins again from zero. */
  origin(): string;
}

export interface Clock {
  /** Milliseconds since 1970 by the phone's own clock, which may be wrong. */
  now(): number;
  /** Milliseconds since the app started. Setting the phone's clock does not move it. */
  elapsed(): number;
  uptime: Uptime;
  timeZone(): string;
}

export type SqlValue = string | number | null | Uint8Array;

/** One SQLite connection. Blobs go in and come out as Uint8Array. */
export interface Database {
  execute(sql: string, params: readonly SqlValue[]): Promise<Record<string, SqlValue>[]>;
  close(): Promise<void>;
}

export interface Databases {
  /** Opens the named database, making it if it is new. On a phone it is encrypted, and commits are durable. */
  open(name: string): Promise<Database>;
  /** Erases a closed database. */
  remove(name: string): Promise<void>;
}

export interface TextStorage {
  /** Null means that nothing is stored. A failed read throws. */
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}

export interface Cryptography {
  uuid(): string;
  randomHex(byteCount: number): string;
  /** PBKDF2 with SHA-256, as 32 bytes in hex. */
  stretch(secret: string, salt: string, rounds: number): Promise<string>;
  /** SHA-256, in hex. */
  digest(bytes: Uint8Array): Promise<string>;
  /** Encrypts under a key that never leaves this device. */
  seal(text: string): Promise<string>;
  unseal(sealed: string): Promise<string>;
}

export interface Network {
  /** The server's address from the build's settings, if they give one. */
  builtInAddress: string | null;
  /** Whether this build may talk to that address. A release refuses plain HTTP. */
  allows(address: string): boolean;
  adapter: AxiosAdapter;
  /** Calls back with the present state, and then on each change. */
  watch(listener: (connected: boolean) => void): Unsubscribe;
}

export interface DeviceFacts {
  name(): Promise<string>;
  /** A stable id of this phone, from which the server starts the device suffix. */
  suffixSeed(): Promise<string>;
  appVersion: string;
}

export interface CrashReporter {
  /** Takes only errors that are already stripped of users' data. */
  record(error: Error): void;
}

/** What actions, store and sync need. All of it can be had in Node. */
export interface BaseServices {
  clock: Clock;
  databases: Databases;
  /** The keychain. */
  secrets: TextStorage;
  crypto: Cryptography;
  network: Network;
  device: DeviceFacts;
  crashes: CrashReporter;
}

export interface FileContent {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

export interface PhotoRequest {
  source: 'camera' | 'gallery';
  /** The longer side is shrunk to this many pixels. */
  maxSide: number;
  /** JPEG quality, from 0.1 to 1 in tenths. */
  quality: number;
}

export type PhotoOutcome =
  {status: 'picked'; mimeType: string; bytes: Uint8Array} | {status: 'cancelled' | 'denied' | 'unavailable'};

export interface Photos {
  pick(request: PhotoRequest): Promise<PhotoOutcome>;
}

export type FileOutcome = ({status: 'picked'} & FileContent) | {status: 'cancelled' | 'tooLarge'};

export interface Files {
  /** Saves where the user can find it, and gives that place's name. Chunks keep a large file out of memory. */
  save(name: string, mimeType: string, chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>): Promise<string>;
  pick(maxBytes: number): Promise<FileOutcome>;
}

/** In points, 72 to the inch. */
export interface PageSize {
  width: number;
  height: number;
}

export interface Pdf {
  render(html: string, page: PageSize): Promise<Uint8Array>;
}

export interface Sharing {
  /** Both give false if the user backed out. True does not mean that anything was sent. */
  text(message: string): Promise<boolean>;
  file(file: FileContent): Promise<boolean>;
}

/** Other apps on the phone. Each throws if the phone has no app for the job. */
export interface OtherApps {
  call(phone: string): Promise<void>;
  sms(phone: string, message: string): Promise<void>;
  /** `phone` is digits with the country code. */
  whatsApp(phone: string, message: string): Promise<void>;
  settings(): Promise<void>;
}

export interface SystemPrinter {
  /** `unconfirmed`: the dialog has closed, and the phone does not say how. */
  print(pdf: FileContent): Promise<'printed' | 'cancelled' | 'unconfirmed'>;
}

export interface PairedPrinter {
  name: string;
  address: string;
}

export type PrinterTrouble = 'denied' | 'bluetoothOff' | 'unreachable';

/** A Bluetooth ESC/POS printer. */
export interface ThermalPrinters {
  list(): Promise<{status: 'listed'; printers: PairedPrinter[]} | {status: PrinterTrouble}>;
  send(address: string, bytes: Uint8Array): Promise<{status: 'sent' | PrinterTrouble}>;
}

export interface ViewCapture {
  /** Draws a mounted view as a PNG of that width. */
  png(view: Component, pixelWidth: number): Promise<Uint8Array>;
}

export interface Reminder {
  id: string;
  /** Milliseconds since 1970, by the phone's clock. */
  at: number;
  title: string;
  body: string;
}

export type NotifierPermission = 'granted' | 'denied' | 'unasked';

export interface Notifier {
  /** Replaces a reminder with the same id. One whose time has passed shows at once. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  permission(): Promise<NotifierPermission>;
  askPermission(): Promise<NotifierPermission>;
  scheduledIds(): Promise<string[]>;
  /** Calls back when a reminder is tapped, also for the tap that started the app. */
  onTap(listener: () => void): Unsubscribe;
}

export interface Haptics {
  success(): void;
  failure(): void;
}

/** Shown while mounted. Days are YYYY-MM-DD. */
export interface DayPickerProps {
  value: string;
  earliest?: string;
  latest?: string;
  dark: boolean;
  labels: {confirm: string; cancel: string};
  onPick(day: string): void;
  onCancel(): void;
}

/** A camera view that fills its parent and reads QR codes. */
export interface CodeScannerProps {
  onCode(text: string): void;
  onDenied(): void;
}

export interface Services extends BaseServices {
  /** Plain storage: nothing personal goes in unless it is sealed. */
  preferences: TextStorage;
  photos: Photos;
  files: Files;
  pdf: Pdf;
  sharing: Sharing;
  otherApps: OtherApps;
  systemPrinter: SystemPrinter;
  thermalPrinters: ThermalPrinters;
  viewCapture: ViewCapture;
  notifier: Notifier;
  haptics: Haptics;
  DayPicker: ComponentType<DayPickerProps>;
  CodeScanner: ComponentType<CodeScannerProps>;
}
