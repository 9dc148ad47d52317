import type {RefusalCode} from '../protocol';

const REASONS: Record<RefusalCode, string> = {
  malformed: 'The change is not well formed.',
  newerType: 'This server does not know the type of record. It may need an update.',
  appendOnly: 'The record is append-only: these values cannot be changed or deleted.',
  idTaken: 'The id belongs to another record.',
  otherBranch: 'The record belongs to a branch that this device does not hold.',
  ownerDeviceOnly: 'Only a device signed in with the owner’s e-mail address can make this change.',
  notAllowed: 'This person is not allowed to do that.',
  itemWithoutLoan: 'An item can only be added in the action that makes its loan.',
  wrongTarget: 'The record does not match the one that it settles.',
  lastOwner: 'The business must keep one active owner.',
  branchCodeTaken: 'Another branch has this code.',
  branchCodeFixed: 'The branch code is already on loans or receipts, so it cannot change.',
  unknownBranch: 'The server does not know this branch.',
  unknownStaff: 'The server does not know this person.',
  unknownCustomer: 'The server does not know this customer.',
  unknownLoan: 'The server has no such loan for this device.',
  unknownTarget: 'The server does not have the record that this one names.',
};

/** Thrown by a check, before anything of the action has been written. */
export class Refusal extends Error {
  readonly code: RefusalCode;

  constructor(code: RefusalCode, detail?: string) {
    super(detail ? `${REASONS[code]} (${detail})` : REASONS[code]);
    this.code = code;
  }
}

export function refuseUnless(holds: unknown, code: RefusalCode, detail?: string): asserts holds {
  if (!holds) {
    throw new Refusal(code, detail);
  }
}
