import {z} from 'zod';
import * as field from './fields';
import {itsBranch, recordRule} from './rule';

export const COUNTINGS = [
  'daily30',
  'daily365',
  'monthsThenDays',
  'halfMonths',
  'startedMonths',
  'startedBlocks',
] as const;

/** How interest is charged. A loan keeps its own copy, so editing a scheme touches no loan. */
export const schemeTerms = z.object({
  counting: z.enum(COUNTINGS).default('daily30'),
  blockDays: field.wholeNumber(1, 365).default(7),
  minimumDays: field.wholeNumber(0, 365).default(0),
  firstMonthInAdvance: field.flag(false),
  /** A step without `afterDays` starts on the due date. */
  rateSteps: z
    .array(z.object({afterDays: field.optional(field.wholeNumber(1, 3650)), ratePct: field.ratePct}))
    .max(10, 'tooMany')
    .default([]),
  /** What is due is rounded down to this many whole units of money; 0 leaves it exact. */
  roundDownTo: z.literal([0, 1, 5, 10]).default(0),
});
export type SchemeTerms = z.output<typeof schemeTerms>;

export const scheme = recordRule({
  schema: z.object({
    name: field.requiredText(60),
    active: field.flag(true),
    ratePct: field.ratePct,
    termMonths: field.termMonths,
    /** Rates by loan size: the band with the highest `from` that the principal reaches applies. */
    rateBands: z
      .array(z.object({from: field.positiveMoney, ratePct: field.ratePct}))
      .max(10, 'tooMany')
      .default([]),
    feeAmount: field.money.default(0),
    feePct: field.ratePct.default(0),
    terms: schemeTerms.prefault({}),
  }),
  heldBy: 'business',
  editable: 'all',
  ownerDevice: true,
  needs: () => ['manageSettings'],
});

/** Where an imported loan stood in the books that it came from. */
const broughtForward = z.object({
  /** Still owed, if less than was lent. */
  principal: field.optional(field.money),
  dueDate: field.optional(field.day),
  /** The last fixing, and the interest that was left owing at it. */
  fixedOn: field.optional(field.day),
  carried: z.int().default(0),
  /** The last renewal, from which rate steps are counted. */
  renewedOn: field.optional(field.day),
  /** It had already ended there, so no event and no cash stands for that here. */
  closed: field.optional(z.object({as: z.enum(['released', 'forfeited', 'sold']), on: field.day})),
});

export const loan = recordRule({
  schema: z.object({
    branchId: field.id,
    customerId: field.id,
    principal: field.positiveMoney,
    ratePct: field.ratePct,
    startDate: field.day,
    termMonths: field.termMonths,
    splitMode: z.enum(['value', 'equal'], 'required'),
    provisionalNo: field.requiredText(60),
    loanNo: field.optional(field.text(60)),
    /** Set by the server: a confirmed number that was lost when a backup was restored. */
    formerNo: field.optional(field.text(60)),
    /** Set by the server, when the loan is dated after the day on which it arrived. */
    countsOn: field.optional(field.day),
    /** Null means the default terms. */
    scheme: field.optional(schemeTerms),
    schemeId: field.optional(field.id),
    fee: field.money.default(0),
    payoutMethod: field.method.default('cash'),
    isOldEntry: field.flag(false),
    /** For an old entry, the ledger day of its payout; null if none is booked. Others pay out on `startDate`. */
    payoutDate: field.optional(field.day),
    /** For an old entry, the day up to which interest was already paid. */
    interestPaidUntil: field.optional(field.day),
    oldNo: field.optionalText(60),
    importBatchId: field.optional(field.id),
    broughtForward: field.optional(broughtForward),
  }),
  heldBy: itsBranch,
  numbered: 'loanNo',
  movesValue: true,
  needs: (terms, {today, usualRatePct}) => [
    (terms.isOldEntry || terms.startDate < today || terms.interestPaidUntil !== null) && 'backdate',
    terms.payoutDate !== null && terms.payoutDate < today && 'editPastLedger',
    terms.ratePct !== usualRatePct && 'changeRate',
    (terms.importBatchId !== null || terms.broughtForward !== null) && 'moveData',
  ],
  lends: terms => terms.principal,
});

export const item = recordRule({
  schema: z.object({
    loanId: field.id,
    /** Its place in the loan's list. The last item takes the rounding remainder. */
    position: field.wholeNumber(0, field.LIMITS.itemsPerLoan).default(0),
    description: field.requiredText(),
    category: field.text(60),
    appraisedValue: field.positiveMoney,
    weightG: field.optional(field.weightG),
    purity: field.optional(field.text(20)),
    photoKey: field.optional(field.photoKey),
    metal: field.optional(z.enum(['gold', 'silver'])),
    stoneWeightG: field.optional(field.weightG),
    brand: field.optionalText(60),
    model: field.optionalText(60),
    serial: field.optionalText(60),
  }),
  heldBy: 'loan',
  editable: ['description', 'photoKey'],
});

/** Where a loan's goods are kept. The newest counts. */
export const packet = recordRule({
  schema: z.object({loanId: field.id, packetNo: field.optionalText(60), place: field.optionalText()}),
  heldBy: 'loan',
  editable: ['packetNo', 'place'],
});
