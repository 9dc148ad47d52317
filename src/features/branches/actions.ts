import {dayAt} from '@core/dates';
import {field, type Fields, type ShopRecord} from '@core/records';
import {changedFields, hasChanges} from '@/lib/changedFields';
import {sameName} from '@/lib/sameName';
import {perform, Refusal, type Shift, type Work} from '@/session';
import {isCodeUsed} from './queries';

interface BranchInput extends Partial<Omit<Fields<'branch'>, 'createdAt' | 'firstLedgerDay'>> {
  /** A branch that is already stored is edited: only the fields given change. */
  id?: string;
}

function mustBeDistinct(work: Work, {id, fields: {name, code}}: ShopRecord<'branch'>) {
  const others = work.directory.branches.filter(branch => branch.id !== id).map(branch => branch.fields);
  if (others.some(other => sameName(other.name, name))) {
    throw new Refusal('branches.nameTaken', {field: 'name'});
  }
  const holder = others.find(other => other.code === code);
  if (holder) {
    throw new Refusal('branches.codeTaken', {field: 'code', values: {name: holder.name}});
  }
}

/** Adds or edits a branch, and gives its id. A new one's ledger opens on its own today. */
export async function saveBranch(shift: Shift, actionId: string, {id = actionId, ...input}: BranchInput) {
  const given = {
    ...input,
    name: input.name?.trim(),
    code: input.code?.trim().toUpperCase(),
    address: input.address?.trim(),
  };
  await perform(shift, actionId, async work => {
    const stored = work.directory.branches.find(branch => branch.id === id);
    if (stored) {
      const changed = changedFields(stored.fields, given);
      if (changed.code !== undefined && (await isCodeUsed(work.db, id))) {
        throw new Refusal('branches.codeFixed', {field: 'code'});
      }
      if (hasChanges(changed)) {
        mustBeDistinct(work, work.edit(stored, changed));
      }
      return;
    }
    const {name = '', code = '', timeZone = work.branch.fields.timeZone} = given;
    if (!field.timeZone.safeParse(timeZone).success) {
      throw new Refusal('problems.badTimeZone', {field: 'timeZone'});
    }
    const createdAt = work.now();
    const firstLedgerDay = dayAt(Date.parse(createdAt), timeZone);
    mustBeDistinct(work, work.put('branch', {...given, name, code, timeZone, createdAt, firstLedgerDay}, id));
  });
  return id;
}
