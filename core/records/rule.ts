import type {z} from 'zod';

/** Rights that the owner gives or withholds person by person. */
export const GRANTABLE = ['changeRate', 'backdate', 'cashOut', 'reports', 'idPhotos', 'void', 'waive'] as const;
export type Grantable = (typeof GRANTABLE)[number];

export type Permission =
  | Grantable
  | 'allBranches'
  | 'editPastLedger'
  | 'forfeit'
  | 'liftHold'
  | 'manageBranches'
  | 'manageDevices'
  | 'manageSettings'
  | 'manageStaff'
  | 'mergeCustomers'
  | 'moveData'
  | 'oversee'
  | 'reopen'
  | 'deleteBusiness';

/** What is known when a record is written, on the phone and again on the server. */
export interface WriteContext<Fields = Record<string, unknown>> {
  /** The branch's day when the change was made. */
  today: string;
  /** The rate that this record may carry without the right to change rates; none if its other charges are unusual. */
  usualRatePct: number | null;
  /** The version that this change replaces. */
  previous: Fields | null;
  /** The record that `targetId` names. */
  target: {type: string} | null;
  /** The terms of the loan that `loanId` names, if they are at hand. */
  loan: {scheme: {roundDownTo: number} | null} | null;
}

export interface RecordRule<Schema extends z.ZodObject = z.ZodObject> {
  schema: Schema;
  /** Who holds it: every device, the branch of its `loanId`, or the branches given (none means every device). */
  heldBy: 'business' | 'loan' | ((fields: z.output<Schema>) => string[]);
  /** The fields that may change. Without this, the record is append-only. */
  editable?: 'all' | readonly (keyof z.output<Schema>)[];
  deletable?: boolean;
  /** Only a device signed in by the owner's e-mail may write it. */
  ownerDevice?: boolean;
  /** The field in which the server confirms its number. */
  numbered?: 'loanNo' | 'receiptNo';
  /** Cash or goods have crossed the counter, so the server keeps it even if a right was withdrawn meanwhile. */
  movesValue?: boolean;
  needs?(fields: z.output<Schema>, context: WriteContext<z.output<Schema>>): (Permission | false)[];
  /** The money that it lends, which is held against the person's lending limit. */
  lends?(fields: z.output<Schema>): number;
}

export const recordRule = <Schema extends z.ZodObject>(rule: RecordRule<Schema>) => rule;
export const itsBranch = (fields: {branchId: string}) => [fields.branchId];
