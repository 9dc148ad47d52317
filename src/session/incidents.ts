import type {FieldsInput} from '@core/records';
import {perform} from './perform';
import type {Shift} from './shift';

/** Puts on record something that changes no balance: an unlock, a revealed ID number, an export. */
export function noteIncident(shift: Shift, incident: Omit<FieldsInput<'incident'>, 'branchId' | 'date'>) {
  return perform(shift, shift.shop.services.crypto.uuid(), work => {
    const {kind, subjectId, detail} = incident;
    work.put('incident', {kind, subjectId, detail, branchId: work.branch.id, date: work.today});
  });
}
