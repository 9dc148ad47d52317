// The bodies that phone and server exchange. The server's OpenAPI page is made from these.
import {z} from 'zod';
import {field, FLAGS} from './records';

export const MAX_CHANGES_PER_PUSH = 1000;
export const MAX_WAIT_SECONDS = 55;
export const MAX_PHOTO_BYTES = 5 * 1024 * 1024;

export const photoKeyFor = (businessId: string, uuid: string) => `${businessId}_${uuid}`;

export const errorReply = z.object({error: z.object({code: z.string(), message: z.string()})});

export const email = z.string('required').trim().toLowerCase().max(254, 'tooLong').pipe(z.email('badEmail'));
const deviceFacts = {
  deviceName: field.text(100).optional(),
  suffixSeed: field.text(100).optional(),
};

export const codeRequest = z.object({email});
export const verifyRequest = z.object({
  email,
  code: field.text(20),
  timeZone: field.text(64).optional(),
  ...deviceFacts,
});
export const pairRequest = z.object({code: field.text(40), ...deviceFacts});
export const refreshRequest = z.object({refreshToken: field.text(500)});

export const tokenPair = z.object({accessToken: z.string(), refreshToken: z.string()});
export const signInReply = tokenPair.extend({
  businessId: z.string(),
  branchId: z.string(),
  /** The owner. A paired counter device gets none. */
  staffId: z.string().optional(),
  deviceId: z.string(),
  deviceSuffix: z.string(),
});
export type SignInReply = z.output<typeof signInReply>;

/** Proves the owner's e-mail again: `POST /auth/confirm` for a forgotten PIN, and `DELETE /business`. */
export const confirmRequest = z.object({email, code: field.text(20)});

export const pairingRequest = z.object({branchId: field.id});
export const pairingReply = z.object({code: z.string(), expiresAt: z.string()});
export const deviceList = z.object({
  devices: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      suffix: z.string(),
      kind: z.enum(['owner', 'counter']),
      branchId: z.string().nullable(),
      createdAt: z.string(),
      lastSyncedAt: z.string().nullable(),
      revokedAt: z.string().nullable(),
    }),
  ),
});
export type DeviceList = z.output<typeof deviceList>;

/** A change as a device sends it. Its `fields` are checked against its type's own schema. */
export const sentChange = z.object({
  type: field.text(40),
  id: field.id,
  fields: z.record(z.string(), z.unknown()),
  updatedAt: field.instant,
  actionId: field.id,
  staffId: field.id,
  approvedBy: field.id.nullish(),
  /** On the settings: the `actionId` of the version that was edited. */
  basedOn: field.id.nullish(),
  deleted: z.boolean().optional(),
});
const storedChange = sentChange.extend({
  basedOn: field.id.optional(),
  approvedBy: field.id.optional(),
  deviceId: z.string().optional(),
  flags: z.array(z.enum(FLAGS)).optional(),
});

/** Why an action is refused. One that starts with `unknown` may pass once the record that it names has arrived. */
export const REFUSAL_CODES = [
  'malformed',
  'newerType',
  'appendOnly',
  'idTaken',
  'otherBranch',
  'ownerDeviceOnly',
  'notAllowed',
  'itemWithoutLoan',
  'wrongTarget',
  'lastOwner',
  'branchCodeTaken',
  'branchCodeFixed',
  'unknownBranch',
  'unknownStaff',
  'unknownCustomer',
  'unknownLoan',
  'unknownTarget',
] as const;
export type RefusalCode = (typeof REFUSAL_CODES)[number];

const actionResult = z.object({
  actionId: z.string(),
  status: z.enum(['accepted', 'superseded', 'refused']),
  /** A sentence for people; `code` is for programs. */
  reason: z.string().optional(),
  code: z.string().optional(),
});
export type ActionResult = z.output<typeof actionResult>;

export const pushReply = z.object({
  results: z.array(actionResult),
  /** The winners of superseded edits, and every record that the server numbered or otherwise altered. */
  records: z.array(storedChange),
  /** The cursor after this push, if the request gave one and the device now knows all that lies between the two. */
  since: z.string().optional(),
  serverTime: z.string(),
  epoch: z.string(),
});
export type PushReply = z.output<typeof pushReply>;

export const pullReply = z.object({
  changes: z.array(storedChange),
  /** Versions that were replaced, or that lost to a newer edit. The activity log shows them. */
  history: z.array(storedChange),
  since: z.string(),
  more: z.boolean(),
  /** With `more` on a first page, how many versions are still to come. */
  remaining: z.number().optional(),
  /** With `remaining`, cursors about a page apart, so that several pages can be asked for at once. */
  stops: z.array(z.string()).optional(),
  /** The cursor that this page follows, if the device's own push moved it while the pull was held. */
  after: z.string().optional(),
  epoch: z.string(),
  serverTime: z.string(),
});
export type PullReply = z.output<typeof pullReply>;
