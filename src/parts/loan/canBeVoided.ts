import type {LoanStep} from '@core/loans';

/** A void is final: what was voided by mistake is entered again. */
export const canBeVoided = ({event, voidedBy}: LoanStep) => voidedBy === null && event.type !== 'void';
