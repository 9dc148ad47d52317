import type {Money} from '@core/money';
import type {Fields, FieldsInput} from '@core/records';
import {perform, Refusal, type Shift} from '@/session';
import {allSchemes, findRecord} from '@/store';

/** The form field of the first rate that passes the cap. */
function firstRateOver({ratePct, rateBands, terms}: Fields<'scheme'>, cap: number) {
  const rates = [
    {ratePct, field: 'ratePct'},
    ...rateBands.map((band, index) => ({...band, field: `rateBands.${index}.ratePct`})),
    ...terms.rateSteps.map((step, index) => ({...step, field: `terms.rateSteps.${index}.ratePct`})),
  ];
  return rates.find(rate => rate.ratePct > cap)?.field;
}

const firstRepeat = (values: unknown[]) => values.findIndex((value, index) => values.indexOf(value) < index);

/** Adds a scheme, or edits the one with this id. Loans keep the terms that they were made on. */
export function saveScheme(shift: Shift, actionId: string, {id, ...details}: FieldsInput<'scheme'> & {id?: string}) {
  return perform(shift, actionId, async work => {
    const stored = id ? await findRecord(work.db, 'scheme', id) : null;
    const {fields} = stored ? work.edit(stored, details) : work.put('scheme', details, id);

    const names = (await allSchemes(work.db))
      .filter(other => other.id !== id)
      .map(other => other.fields.name.toLowerCase());
    if (fields.name !== stored?.fields.name && names.includes(fields.name.toLowerCase())) {
      throw new Refusal('schemes.refusal.nameTaken', {field: 'name'});
    }
    const band = firstRepeat(fields.rateBands.map(({from}) => from));
    if (band >= 0) {
      throw new Refusal('schemes.refusal.sameBand', {field: `rateBands.${band}.from`});
    }
    const step = firstRepeat(fields.terms.rateSteps.map(({afterDays}) => afterDays));
    if (step >= 0) {
      throw new Refusal('schemes.refusal.sameStep', {field: `terms.rateSteps.${step}.afterDays`});
    }
    const cap = work.settings.rateCapPct;
    const field = fields.active && cap !== null && firstRateOver(fields, cap);
    if (field) {
      throw new Refusal('loans.refusal.overRateCap', {field, values: {cap}});
    }
  });
}

/** Null lifts the cap. One that would bar the shop's own terms is refused. */
export function setRateCap(shift: Shift, actionId: string, {rateCapPct}: {rateCapPct: number | null}) {
  return perform(shift, actionId, async work => {
    const field = 'rateCapPct';
    const cap = rateCapPct ?? Infinity;
    if (work.settings.defaultRatePct > cap) {
      throw new Refusal('schemes.refusal.capBelowUsual', {field, values: {rate: work.settings.defaultRatePct}});
    }
    const over = (await allSchemes(work.db)).find(({fields}) => fields.active && firstRateOver(fields, cap));
    if (over) {
      throw new Refusal('schemes.refusal.capBelowScheme', {field, values: {name: over.fields.name}});
    }
    work.editSettings({rateCapPct});
  });
}

interface MetalRates {
  /** For one gram of pure metal; zero if the shop has no rate for it. */
  gold: Money;
  silver: Money;
  loanToValuePct?: number;
}

export function setMetalRates(shift: Shift, actionId: string, {loanToValuePct, ...rates}: MetalRates) {
  return perform(shift, actionId, work => {
    work.put('metalRate', {...rates, date: work.today});
    if (loanToValuePct !== undefined && loanToValuePct !== work.settings.loanToValuePct) {
      work.editSettings({loanToValuePct});
    }
  });
}
