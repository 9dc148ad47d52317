// Records that move no money, kept so that the owner can see what went on.
import {z} from 'zod';
import * as field from './fields';
import {itsBranch, recordRule} from './rule';

const INCIDENTS = [
  'unlock',
  'pinLockout',
  'idRevealed',
  'export',
  'printed',
  'clockWrong',
  'discarded',
  'pairingCode',
  'revoked',
  'signedOut',
] as const;

export const incident = recordRule({
  schema: z.object({
    branchId: field.id,
    date: field.day,
    kind: z.enum(INCIDENTS),
    /** The person, customer, loan or action that it concerns. */
    subjectId: field.optional(field.id),
    detail: field.optionalText(),
  }),
  heldBy: itsBranch,
  needs: ({kind}) => [
    kind === 'idRevealed' && 'idPhotos',
    kind === 'export' && 'moveData',
    kind === 'signedOut' && 'manageDevices',
  ],
});

/** The owner has seen something that was flagged. */
export const acknowledgement = recordRule({
  schema: z.object({branchId: field.id, subjectId: field.id}),
  heldBy: itsBranch,
  // Whoever has learnt an owner's PIN must not be able to hide, with that PIN, what they did.
  ownerDevice: true,
  needs: () => ['oversee'],
});

const loanIds = z.array(field.id).max(20_000, 'tooMany');

export const safeAudit = recordRule({
  schema: z.object({
    branchId: field.id,
    date: field.day,
    expected: field.wholeNumber(0, 1_000_000),
    missing: loanIds,
    unexpected: loanIds,
  }),
  heldBy: itsBranch,
});

/** Once any version says `undone`, the batch's loans count for nothing, apart from those that have an event. */
export const importBatch = recordRule({
  schema: z.object({
    branchId: field.id,
    date: field.day,
    fileName: field.text(),
    fileDigest: field.text(64),
    loans: field.wholeNumber(0, 1_000_000),
    customers: field.wholeNumber(0, 1_000_000),
    state: z.enum(['running', 'finished', 'undone']),
  }),
  heldBy: 'business',
  editable: ['state'],
  ownerDevice: true,
  needs: () => ['moveData'],
});
