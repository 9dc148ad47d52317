// Cash that moves for a reason other than a loan. What loans move is derived from their events.
import {z} from 'zod';
import * as field from './fields';
import {itsBranch, recordRule} from './rule';

const ENTRY_KINDS = ['other', 'expense', 'capital', 'drawings', 'bankDeposit', 'bankWithdrawal'] as const;

const booked = {
  branchId: field.id,
  date: field.day,
  /** Set by the server, when the record is dated after the day on which it arrived. */
  countsOn: field.optional(field.day),
};
const note = field.optionalText(field.LIMITS.paragraph);

export const ledgerEntry = recordRule({
  schema: z.object({
    ...booked,
    direction: z.enum(['in', 'out'], 'required'),
    amount: field.positiveMoney,
    reason: field.requiredText(field.LIMITS.paragraph),
    method: field.method.default('cash'),
    entryKind: z.enum(ENTRY_KINDS).default('other'),
    expenseHead: field.optionalText(60),
  }),
  heldBy: itsBranch,
  editable: ['date', 'direction', 'amount', 'reason', 'method', 'entryKind', 'expenseHead'],
  deletable: true,
  movesValue: true,
  needs: (entry, {today, previous}) => [
    // Changing or removing cash that came in takes it out of the books just as well.
    (entry.direction === 'out' || previous !== null) && 'cashOut',
    (entry.date < today || (previous !== null && previous.date < today)) && 'editPastLedger',
  ],
});

/** The newest close of a day counts. */
export const dayClose = recordRule({
  schema: z.object({
    ...booked,
    counted: field.money,
    pieces: z
      .array(z.object({value: field.positiveMoney, count: field.wholeNumber(1, 1_000_000)}))
      .max(30, 'tooMany')
      .default([]),
    /** The ledger's closing balance when the drawer was counted. The difference itself is derived. */
    expected: z.int(),
    reason: note,
  }),
  heldBy: itsBranch,
  movesValue: true,
  needs: (close, {today}) => [close.date < today && 'editPastLedger'],
});

/** Cash sent from `branchId`. */
export const transfer = recordRule({
  schema: z.object({...booked, toBranchId: field.id, amount: field.positiveMoney, note}),
  heldBy: sent => [sent.branchId, sent.toBranchId],
  movesValue: true,
  needs: () => ['cashOut'],
});

/** Takes the cash of the transfer `targetId` into `branchId`: the receiver accepts it, or the sender takes it back. */
export const transferAcceptance = recordRule({
  schema: z.object({...booked, targetId: field.id, otherBranchId: field.id, amount: field.positiveMoney}),
  heldBy: taken => [taken.branchId, taken.otherBranchId],
  movesValue: true,
});
