// A loan history in the short form that `npm run replay` reads, and its figures.
import {z} from 'zod';
import {figuresOn, replayLoan} from '@core/loans';
import {field, recordRules, schemeTerms, type LoanEvent, type RecordType, type ShopRecord} from '@core/records';

const event = z.discriminatedUnion('type', [
  z.object({type: z.enum(['payment', 'waiver', 'topUp']), date: field.day, amount: field.positiveMoney}),
  z.object({type: z.literal('void'), date: field.day, target: z.int('notWhole').min(0, 'tooSmall')}),
]);

export const loanCase = z
  .object({
    loan: z.strictObject({
      principal: field.positiveMoney,
      ratePct: field.ratePct,
      startDate: field.day,
      termMonths: field.termMonths,
      interestPaidUntil: field.optional(field.day),
      graceDays: field.dayCount.default(0),
      scheme: field.optional(schemeTerms.strict()),
    }),
    events: z.array(event).default([]),
    on: field.day,
  })
  .superRefine(({loan, events, on}, context) => {
    const refuse = (message: string, ...path: (string | number)[]) => context.addIssue({code: 'custom', message, path});
    if (on < loan.startDate) {
      refuse('is before the loan starts', 'on');
    }
    if (loan.interestPaidUntil !== null && loan.interestPaidUntil < loan.startDate) {
      refuse('is before the loan starts', 'loan', 'interestPaidUntil');
    }
    events.forEach((one, index) => {
      if (one.date < loan.startDate) {
        refuse('is before the loan starts', 'events', index, 'date');
      }
      if (one.type === 'void' && one.target >= index) {
        refuse('must be the index of an earlier event', 'events', index, 'target');
      }
    });
  });

const idOf = (count: number) => `00000000-0000-4000-8000-${String(count).padStart(12, '0')}`;
const LOAN_ID = idOf(0);
const MADE_AT = new Date(0).toISOString();

// Whatever a record needs and the figures do not depend on. Ids rise, so events of one day keep their order.
const FILLER = {
  loanId: LOAN_ID,
  branchId: LOAN_ID,
  customerId: LOAN_ID,
  splitMode: 'value',
  provisionalNo: '1',
  method: 'cash',
  reason: 'Replayed',
  madeAt: MADE_AT,
  paidAt: MADE_AT,
};

function record<Type extends RecordType>(type: Type, id: string, given: object) {
  const fields = recordRules[type].schema.parse({...FILLER, ...given});
  return {type, id, fields, actionId: id, staffId: id, updatedAt: MADE_AT} as ShopRecord<Type>;
}

export function figuresOfCase({loan, events, on}: z.output<typeof loanCase>) {
  const history = {
    loan: record('loan', LOAN_ID, loan),
    events: events.map((one, index): LoanEvent =>
      record(one.type, idOf(index + 1), one.type === 'void' ? {...one, targetId: idOf(one.target + 1)} : one),
    ),
  };
  const {state} = replayLoan(history, on);
  const {principal, interestDue, interestPaidUntil, dueDate, status} = figuresOn(state, on, loan.graceDays);
  return {principal, interestDue, interestPaidUntil, dueDate, status};
}
