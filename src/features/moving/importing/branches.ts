// Which of the business's branches each branch in a register is.
import type {ShopRecord} from '@core/records';
import {fold, type Register} from '@core/register';
import type {Shift} from '@/session';
import {idFrom} from './ids';

export interface NamedBranch {
  /** As the file spells it. */
  name: string;
  /** Where its loans go. */
  id: string;
  /** The branch that can be opened for it. Null if the business has one of that name or code. */
  opening: {id: string; code: string} | null;
}

function freeCode(name: string, taken: Set<string>) {
  const letters =
    name
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, '')
      .slice(0, 4) || 'BR';
  let code = letters;
  for (let copy = 2; taken.has(code); copy++) {
    code = letters + copy;
  }
  taken.add(code);
  return code;
}

/** By folded name. `chosen` holds the owner's own choices, by the name in the file. */
export async function matchBranches(
  shift: Shift,
  {loans}: Register,
  branches: ShopRecord<'branch'>[],
  chosen: Record<string, string>,
) {
  const spellings = [...new Set(loans.map(loan => loan.branch))];
  const names = new Map(spellings.map(name => [fold(name), name] as const).filter(([folded]) => folded !== ''));
  const codes = new Set(branches.map(({fields}) => fields.code));
  const matches = new Map<string, NamedBranch>();
  for (const [folded, name] of names) {
    const newId = await idFrom(shift.shop, {key: `branch|${folded}`});
    const known = branches.find(
      ({id, fields}) => id === newId || [fields.name, fields.code].map(fold).includes(folded),
    );
    matches.set(folded, {
      name,
      id: chosen[name] ?? known?.id ?? (names.size === 1 ? shift.branchId : newId),
      opening: known ? null : {id: newId, code: freeCode(name, codes)},
    });
  }
  return matches;
}
