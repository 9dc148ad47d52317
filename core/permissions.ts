// Who may do what. The app's actions check this, and the server checks it again.
import equal from 'fast-deep-equal';
import {GRANTABLE, ruleOf, schemeTerms, type Fields, type Grantable, type Permission, type ShopRecord} from './records';
import {usualTerms} from './usualTerms';

type Person = Pick<Fields<'staff'>, 'role' | 'active' | 'permissions' | 'lendingLimit'>;

const isGrantable = (permission: Permission): permission is Grantable => GRANTABLE.some(one => one === permission);

export function may(person: Person, permission: Permission) {
  return person.active && (person.role === 'owner' || (isGrantable(permission) && person.permissions[permission]));
}

export function mayLend(person: Person, amount: number) {
  return person.active && (person.role === 'owner' || person.lendingLimit === null || amount <= person.lendingLimit);
}

export function worksIn(person: Person & {branchId: string}, branchId: string) {
  return person.active && (person.branchId === branchId || may(person, 'allBranches'));
}

/** What an action asks of the person who does it. */
export interface Demand {
  permissions: Permission[];
  lends: number;
}

export interface DemandContext {
  /** The branch's day when the action was made. */
  today: string;
  settings: Pick<Fields<'business'>, 'defaultRatePct' | 'defaultTermMonths'>;
  /** The stored version of any record that `idsNamedBy` lists. */
  stored(id: string): ShopRecord | undefined;
}

/** The records that must be at hand to judge these changes: their own earlier versions, and those they point at. */
export function idsNamedBy(changes: readonly ShopRecord[]): string[] {
  const named = changes.flatMap(({id, fields}) => {
    const pointers: Record<string, unknown> = fields;
    return [id, pointers.targetId, pointers.schemeId, pointers.loanId, pointers.customerId];
  });
  return [...new Set(named.filter(id => typeof id === 'string'))];
}

const PLAIN_TERMS = schemeTerms.parse({});

function usualRate(change: ShopRecord, {settings, stored}: DemandContext) {
  if (change.type !== 'loan') {
    return null;
  }
  const {schemeId, principal, fee, scheme} = change.fields;
  const named = schemeId === null ? undefined : stored(schemeId);
  const usual = usualTerms(
    settings,
    named?.type === 'scheme' && named.fields.active ? named.fields : undefined,
    principal,
  );
  return fee === usual.fee && equal(scheme ?? PLAIN_TERMS, usual.scheme ?? PLAIN_TERMS) ? usual.ratePct : null;
}

export function demandOf(changes: readonly ShopRecord[], context: DemandContext): Demand {
  const permissions = new Set<Permission>();
  let lends = 0;
  for (const change of changes) {
    const rule = ruleOf(change.type);
    const loan = 'loanId' in change.fields ? context.stored(change.fields.loanId) : undefined;
    const needed = rule.needs?.(change.fields, {
      today: context.today,
      usualRatePct: usualRate(change, context),
      previous: context.stored(change.id)?.fields ?? null,
      target: ('targetId' in change.fields && context.stored(change.fields.targetId)) || null,
      loan: loan?.type === 'loan' ? loan.fields : null,
    });
    needed?.forEach(permission => permission && permissions.add(permission));
    lends += rule.lends?.(change.fields) ?? 0;
  }
  return {permissions: [...permissions], lends};
}

/** The part of a demand that none of these people (the one acting, and any approver) can meet; null if none is left. */
export function unmet(demand: Demand, people: readonly Person[]): Demand | null {
  const permissions = demand.permissions.filter(permission => !people.some(person => may(person, permission)));
  const lends = people.some(person => mayLend(person, demand.lends)) ? 0 : demand.lends;
  return permissions.length > 0 || lends > 0 ? {permissions, lends} : null;
}
