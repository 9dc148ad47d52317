export {BillBreakdown} from './BillBreakdown';
export {ItemRow} from './ItemRow';
export {LoanRow} from './LoanRow';
export {LoanWarnings} from './LoanWarnings';
export {StatusPill} from './StatusPill';
export {CASH_TENDER, TenderFields, tenderInputs, tenderOf} from './TenderFields';
export {loanCaption, useLoan, type LoanView} from './useLoan';
export {WithLoan} from './WithLoan';
