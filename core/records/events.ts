// What can happen to a loan. Events never change; replaying them gives every balance.
import {z} from 'zod';
import * as field from './fields';
import {recordRule, type WriteContext} from './rule';

const happened = {
  loanId: field.id,
  date: field.day,
  /** Set by the server, when the event is dated after the day on which it arrived. */
  countsOn: field.optional(field.day),
};
const event = {...happened, madeAt: field.instant};

/** The figures that the receipt showed, which later arrivals from other phones must not alter on a reprint. */
const printedFigures = z.object({
  interestPart: z.int(),
  principalPart: z.int(),
  principal: z.int(),
  interestDue: z.int(),
  interestPaidUntil: field.day,
  dueDate: field.day,
});
export type PrintedFigures = z.output<typeof printedFigures>;

// Events of one action that share a provisional number are one receipt, and get one confirmed number.
const receipted = {
  provisionalNo: field.optional(field.requiredText(60)),
  receiptNo: field.optional(field.text(60)),
  /** Set by the server: a confirmed number that was lost when a backup was restored. */
  formerNo: field.optional(field.text(60)),
  printed: field.optional(printedFigures),
};
/** An earlier date changes what is owed, or when goods may be forfeited. */
const ifBackdated = ({date}: {date: string}, {today}: Pick<WriteContext, 'today'>) => date < today && 'backdate';

const atCounter = {heldBy: 'loan', numbered: 'receiptNo', movesValue: true} as const;
const reason = field.requiredText(field.LIMITS.paragraph);
const note = field.optionalText(field.LIMITS.paragraph);

/** All money that a customer pays is a payment: a release or a renewal has one before it in its action. */
export const payment = recordRule({
  ...atCounter,
  schema: z.object({
    ...happened,
    ...receipted,
    provisionalNo: field.requiredText(60),
    paidAt: field.instant,
    amount: field.positiveMoney,
    method: field.method,
    note,
  }),
  needs: (fields, context) => [ifBackdated(fields, context)],
});

export const renewal = recordRule({
  ...atCounter,
  schema: z.object({...event, ...receipted, dueDate: field.day, ratePct: field.optional(field.ratePct)}),
  needs: (fields, context) => [ifBackdated(fields, context), fields.ratePct !== null && 'changeRate'],
});

const LARGEST_ROUNDING = 10;

/** What the loan's own scheme could not have rounded off is a real waiver, whatever it calls itself. */
const couldBeRounding = (amount: number, loan: WriteContext['loan']) =>
  amount < 100 * (loan ? (loan.scheme?.roundDownTo ?? 0) : LARGEST_ROUNDING);

export const waiver = recordRule({
  ...atCounter,
  schema: z.object({...event, ...receipted, amount: field.positiveMoney, reason: note, rounding: field.flag(false)}),
  needs: ({rounding, amount}, {loan}) => [!(rounding && couldBeRounding(amount, loan)) && 'waive'],
});

export const topUp = recordRule({
  ...atCounter,
  schema: z.object({...event, ...receipted, amount: field.positiveMoney, method: field.method.default('cash')}),
  needs: (fields, context) => [ifBackdated(fields, context)],
  lends: ({amount}) => amount,
});

export const itemRelease = recordRule({
  ...atCounter,
  schema: z.object({...event, ...receipted, itemId: field.id, collectedBy: field.optionalText()}),
  needs: (fields, context) => [ifBackdated(fields, context)],
});

export const release = recordRule({
  ...atCounter,
  schema: z.object({...event, ...receipted, collectedBy: field.optionalText()}),
  needs: (fields, context) => [ifBackdated(fields, context)],
});

export const forfeit = recordRule({
  schema: z.object({...event, note}),
  heldBy: 'loan',
  needs: () => ['forfeit'],
});

/** Of forfeited goods. `targetId` is the forfeit. */
export const sale = recordRule({
  ...atCounter,
  schema: z.object({
    ...event,
    ...receipted,
    targetId: field.id,
    amount: field.positiveMoney,
    costs: field.money.default(0),
    method: field.method.default('cash'),
    buyer: field.optionalText(),
    surplusTo: z.enum(['customer', 'shop']).default('customer'),
  }),
  needs: () => ['forfeit'],
});

/** Pays the customer what they are owed. `targetId` is the payment that overpaid, or the sale with a surplus. */
export const refund = recordRule({
  ...atCounter,
  schema: z.object({
    ...event,
    ...receipted,
    targetId: field.id,
    amount: field.positiveMoney,
    method: field.method.default('cash'),
  }),
  needs: (fields, context) => ['cashOut', ifBackdated(fields, context)],
});

/** `targetId` is an event of the loan, or the loan itself. */
export const voiding = recordRule({
  schema: z.object({...event, targetId: field.id, reason}),
  heldBy: 'loan',
  movesValue: true,
  needs: (_, {target}) => [
    'void',
    ['release', 'forfeit', 'sale'].includes(target?.type ?? '') && 'reopen',
    target?.type === 'hold' && 'liftHold',
  ],
});

export const hold = recordRule({
  schema: z.object({...event, authority: z.enum(['police', 'court']), reference: field.requiredText(), note}),
  heldBy: 'loan',
});

export const holdLift = recordRule({
  schema: z.object({...event, targetId: field.id, reason}),
  heldBy: 'loan',
  needs: () => ['liftHold'],
});

export const notice = recordRule({
  schema: z.object({
    ...event,
    kind: z.enum(['overdue', 'auction']),
    /** The last day to pay that the notice named. */
    lastDay: field.optional(field.day),
    note,
  }),
  heldBy: 'loan',
  needs: (fields, context) => [ifBackdated(fields, context)],
});

export const lostTicket = recordRule({schema: z.object({...event, note}), heldBy: 'loan'});

/** A message to the customer was opened for sending. */
export const reminder = recordRule({
  schema: z.object({...event, kind: z.enum(['upcoming', 'overdue']), channel: z.enum(['sms', 'whatsApp', 'share'])}),
  heldBy: 'loan',
});
