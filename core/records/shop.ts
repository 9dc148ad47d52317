import {z} from 'zod';
import * as field from './fields';
import {recordRule} from './rule';

/** The owner's switches. One that is off shows no field, menu row or report. */
export const EXTRAS = [
  'schemes',
  'valuation',
  'serials',
  'packets',
  'customerDetails',
  'holds',
  'auctions',
  'cashDetails',
  'dayClose',
  'transfers',
  'safeAudit',
] as const;
export type Extra = (typeof EXTRAS)[number];

const names = z.array(field.requiredText(60)).max(100, 'tooMany');

/** The settings. Its id is the business's id. */
export const business = recordRule({
  schema: z.object({
    /** Empty until first-run set-up is done. */
    name: field.optionalText(),
    currency: field.requiredText(8).default('₹'),
    grouping: z.enum(['indian', 'western']).default('indian'),
    /** Two letters; says how to read a phone number that has no country code. */
    country: z
      .string()
      .regex(/^[A-Z]{2}$/, 'required')
      .default('IN'),
    ownerUserId: field.optional(field.id),
    defaultRatePct: field.ratePct.default(2),
    defaultTermMonths: field.termMonths.default(3),
    graceDays: field.dayCount.default(0),
    reminderLeadDays: field.wholeNumber(0, 60).default(3),
    receiptHeader: field.optionalText(field.LIMITS.paragraph),
    extras: z.array(z.enum(EXTRAS)).max(50).default([]),
    /** Empty means the usual list. */
    categories: names.default([]),
    expenseHeads: names.default([]),
    denominations: z.array(field.positiveMoney).max(30, 'tooMany').default([]),
    rateCapPct: field.optional(field.ratePct),
    loanToValuePct: field.decimal(2, 100).default(75),
    noticeDays: field.dayCount.default(0),
    surplusTo: z.enum(['customer', 'shop']).default('customer'),
    cashLimit: field.optional(field.positiveMoney),
    financialYearStartMonth: field.wholeNumber(1, 12).default(4),
    licenceNo: field.optionalText(),
    logoKey: field.optional(field.photoKey),
    ticketTerms: field.optionalText(field.LIMITS.page),
    usDisclosure: field.flag(false),
    /** The owner's own message and notice texts, by `kind.language`. */
    wording: z.record(field.text(40), field.text(field.LIMITS.page)).default({}),
  }),
  heldBy: 'business',
  editable: 'all',
  ownerDevice: true,
  needs: () => ['manageSettings'],
});

export const branch = recordRule({
  schema: z.object({
    name: field.requiredText(),
    code: z
      .string('required')
      .trim()
      .toUpperCase()
      .regex(/^[A-Z0-9]{1,8}$/, 'badCode'),
    address: field.optionalText(field.LIMITS.paragraph),
    timeZone: field.timeZone.default('UTC'),
    openingCashFirstDay: field.money.default(0),
    /** The day that `openingCashFirstDay` opens. The server fills in its own day if this is missing. */
    firstLedgerDay: field.optional(field.day),
    createdAt: field.optional(field.instant),
  }),
  heldBy: 'business',
  editable: 'all',
  ownerDevice: true,
  needs: () => ['manageBranches'],
});

export const staff = recordRule({
  schema: z.object({
    branchId: field.id,
    name: field.requiredText(),
    role: z.enum(['owner', 'staff'], 'required'),
    /** `rounds:hex`; empty until a PIN is set. */
    pinHash: field.optionalText(),
    pinSalt: field.optionalText(),
    /** Lets the lock open on the last digit, with no button to press. */
    pinLength: field.wholeNumber(4, 6).default(4),
    active: field.flag(true),
    lendingLimit: field.optional(field.money),
    permissions: z
      .object({
        changeRate: field.flag(true),
        backdate: field.flag(true),
        cashOut: field.flag(true),
        reports: field.flag(true),
        idPhotos: field.flag(true),
        void: field.flag(false),
        waive: field.flag(false),
      })
      .prefault({}),
  }),
  heldBy: person => (person.role === 'owner' ? [] : [person.branchId]),
  editable: 'all',
  ownerDevice: true,
  needs: () => ['manageStaff'],
});

/** A day's price of one gram of pure metal. The newest counts. */
export const metalRate = recordRule({
  schema: z.object({date: field.day, gold: field.money, silver: field.money}),
  heldBy: 'business',
  needs: () => ['manageSettings'],
});
