// The part of the session that runs in Node too. Screens use `@/session/hooks`.
export {noteIncident} from './incidents';
export {ledgerDayFor} from './ledgerDay';
export {mustBeSoundTender, mustBeWithinRateCap, workOnLoan, type Tender} from './loanWork';
export {perform, performAll, type Job} from './perform';
export {checkPin, hashPin, lockoutLeft, PIN_LENGTHS, pinText} from './pin';
export {NeedsApproval, Refusal} from './refusal';
export {serverErrorText} from './serverErrorText';
export {holdsBranch, peopleAt, type Shift} from './shift';
export type {Work} from './work';
export {chosenBranchId} from './workplace';
