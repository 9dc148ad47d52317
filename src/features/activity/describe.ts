// A version of a record in plain words: what happened, and which values it changed.
import equal from 'fast-deep-equal';
import {isRecordType, withDefaults, type Change} from '@core/records';
import type {TextKey, Translate} from '@/i18n';
import type {Step} from './queries';
import {WORDINGS, type FieldName, type Reader, type Wording} from './values';

export interface Difference {
  label: string;
  /** Left out where nothing was replaced. */
  was?: string;
  now: string;
}

const firstOf = (t: Translate, ...keys: string[]): string => t(keys as TextKey[]);

export function headingOf({version: {type, fields, deleted}, before}: Step, t: Translate) {
  if (!isRecordType(type)) {
    return t('activity.unknown');
  }
  const edit = deleted ? 'deleted' : before?.deleted ? 'restored' : 'changed';
  return before || deleted
    ? t(`activity.${edit}`, {what: t(`sync.record.${type}`)})
    : firstOf(t, `activity.${type}.${fields.kind}`, `activity.made.${type}`, `sync.record.${type}`);
}

/** Names the record that a step is about, unless that is only the person who did it, or a sale's own forfeit. */
export function aboutOf({version, about}: Step, {t, format}: Reader) {
  if (!about || about.id === version.staffId || version.type === 'sale' || !isRecordType(about.type)) {
    return '';
  }
  const {
    name,
    description,
    reference,
    loanNo,
    receiptNo,
    provisionalNo,
    amount = about.fields.principal,
  } = about.fields;
  const naming = name ?? description ?? reference ?? loanNo ?? receiptNo ?? provisionalNo;
  return [t(`sync.record.${about.type}`), naming, typeof amount === 'number' && format.money(amount)]
    .filter(Boolean)
    .join(' · ');
}

function wordingOf({type, fields}: Change, name: string): Wording<unknown> {
  if (type === 'safeAudit' && name === 'expected') {
    return String;
  }
  if (name === 'detail' && fields.kind === 'clockWrong') {
    return (ms, {t}) => t('sync.clock.minutes', {count: Math.round(Math.abs(Number(ms)) / 60_000)});
  }
  if (name === 'detail' && fields.kind === 'printed') {
    return null;
  }
  return Object.hasOwn(WORDINGS, name) ? (WORDINGS[name as FieldName] as Wording<unknown>) : null;
}

/** Of a list or a set of switches, the part that the other one lacks. */
function apartFrom(value: object, other: object) {
  if (Array.isArray(value) && Array.isArray(other)) {
    return value.filter(entry => !other.includes(entry));
  }
  return Object.fromEntries(Object.entries(value).filter(([key, entry]) => entry !== other[key as keyof object]));
}

/** Against the version before it; a record's first version is held against the defaults. */
function changedNames({version, before}: Step) {
  const earlier = before?.fields ?? withDefaults({type: version.type, fields: {}});
  return Object.keys(version.fields).filter(name => !equal(version.fields[name], earlier[name]));
}

export function differencesOf(step: Step, reader: Reader): Difference[] {
  const {t} = reader;
  const {version} = step;
  // What was deleted is shown whole.
  const before = version.deleted ? undefined : step.before;

  return (isRecordType(version.type) ? changedNames({version, before}) : []).flatMap((name): Difference[] => {
    const wording = wordingOf(version, name);
    if (!wording) {
      return [];
    }
    const label = firstOf(
      t,
      ...(version.type === 'business' ? [`settings.field.${name}`] : []),
      `activity.field.${name}`,
    );
    const [was, now] = [before?.fields[name], version.fields[name]];
    if (wording === 'unseen') {
      const isSet = (value: unknown) => String(value ?? '') !== '';
      return [{label, now: t(`activity.unseen.${isSet(now) ? (isSet(was) ? 'changed' : 'added') : 'removed'}`)}];
    }
    const words = (value: unknown) => (value === null || value === undefined ? '' : wording(value, reader));
    if (was && now && (name === 'extras' || name === 'permissions')) {
      return [
        {label: t('activity.switchedOn'), now: words(apartFrom(now, was))},
        {label: t('activity.switchedOff'), now: words(apartFrom(was, now))},
      ].filter(line => line.now !== '');
    }
    const [from, to] = was && now && name === 'wording' ? [apartFrom(was, now), apartFrom(now, was)] : [was, now];
    if (!before && words(to) === '') {
      return [];
    }
    return [{label, was: before && (words(from) || t('common.none')), now: words(to) || t('common.none')}];
  });
}

/** Two phones edited one record, and a value that this edit set did not outlive the other's. */
export function wasOverwritten(step: Step) {
  const {version, before, after} = step;
  if (!before || !after || after.deviceId === version.deviceId) {
    return false;
  }
  return changedNames(step).some(name => !equal(version.fields[name], after.fields[name]));
}
