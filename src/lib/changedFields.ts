import equal from 'fast-deep-equal';

/** The fields whose value differs. A form saves only these, so it never undoes what another phone changed meanwhile. */
export function changedFields<Values extends object>(before: {[Name in keyof Values]?: unknown}, after: Values) {
  const changed = Object.entries(after).filter(
    ([name, value]) => value !== undefined && !equal(value, before[name as keyof Values]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}

export const hasChanges = (changed: object) => Object.keys(changed).length > 0;
