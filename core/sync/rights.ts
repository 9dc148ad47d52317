// The server can prove the device but not the person, so it holds the named person's rights against the action.
import {demandOf, unmet, worksIn, type Demand, type DemandContext} from '../permissions';
import {GRANTABLE, ruleOf, type Fields, type Flag, type ShopRecord} from '../records';
import {textOf} from './actions';
import {branchDay, holdersOf, type Hearing} from './hearing';
import {refuseUnless} from './refusal';

type Staff = Fields<'staff'>;

/** Whether refusing the action would lose something that has already happened at the counter. */
function isAccomplished({changes, shelf}: Hearing) {
  const rules = changes.map(({type}) => ruleOf(type));
  return (
    (rules.some(rule => rule.movesValue) && !rules.some(rule => rule.ownerDevice)) ||
    changes.every(({type, id}) => type === 'incident' || (type === 'customer' && !shelf.current(id)))
  );
}

function demandIn(hearing: Hearing, today: string, settings: DemandContext['settings'], scheme?: ShopRecord): Demand {
  const records = hearing.changes as ShopRecord[];
  const targets = new Set(hearing.changes.map(change => textOf(change, 'targetId')));
  const stored = (id: string) =>
    (id === scheme?.id ? scheme : (hearing.shelf.current(id)?.change as ShopRecord | undefined)) ??
    (targets.has(id) ? records.find(record => record.id === id) : undefined);
  return demandOf(records, {today, settings, stored});
}

/** What the action would have asked under each default rate and scheme that the business has had. */
function earlierDemands(hearing: Hearing, today: string, settings: DemandContext['settings']) {
  const {shelf, changes, businessId} = hearing;
  const rates = new Set(shelf.historyOf('business', businessId).map(({fields}) => fields.defaultRatePct));
  const schemes = new Set(changes.flatMap(change => shelf.historyOf('scheme', textOf(change, 'schemeId'))));
  return [
    ...[...rates].map(defaultRatePct => demandIn(hearing, today, {defaultRatePct})),
    ...[...schemes].map(scheme => demandIn(hearing, today, settings, scheme)),
  ];
}

/** What an action asks, of whom, where and on which day. */
interface Case {
  staffId: string;
  branches: string[];
  today: string;
  settings: DemandContext['settings'];
  demand: Demand;
}

function checkPeople(hearing: Hearing, {staffId, branches, today, settings, demand}: Case): Flag[] {
  const {changes, shelf, now} = hearing;
  const actor = shelf.get('staff', staffId)?.fields;
  const approverIds = [...new Set(changes.flatMap(({approvedBy}) => approvedBy ?? []))];
  refuseUnless(actor && approverIds.every(id => shelf.get('staff', id)), 'unknownStaff');

  const isPresent = (person: Staff) => person.active && branches.every(id => worksIn(person, id));
  const approvers = approverIds.flatMap(id => shelf.get('staff', id)?.fields ?? []).filter(isPresent);
  const people = [{...actor, active: true}, ...approvers];
  const lacking = unmet(demand, people);

  if (lacking || !isPresent(actor)) {
    const onceWas = (id: string) =>
      shelf.historyOf('staff', id).flatMap(({fields}) => (isPresent(fields) ? fields : []));
    const everyone = [staffId, ...approverIds].flatMap(onceWas);
    const wasAllowed =
      onceWas(staffId).length > 0 && earlierDemands(hearing, today, settings).some(one => !unmet(one, everyone));
    const needs = lacking ? `needs: ${lacking.permissions.join(', ') || 'a higher lending limit'}` : 'not active here';
    refuseUnless(wasAllowed && isAccomplished(hearing), 'notAllowed', needs);
  }

  const arrival = branchDay(hearing, branches[0], now);
  const flags: (Flag | false)[] = [
    !actor.active && 'deactivated',
    (Boolean(lacking?.permissions.length) || (actor.active && !isPresent(actor))) && 'permissionWithdrawn',
    Boolean(lacking?.lends) && 'overLimit',
    !lacking && arrival > today && unmet(demandIn(hearing, arrival, settings), people) !== null && 'dayPassed',
  ];
  return flags.filter(flag => flag !== false);
}

/** Refuses an action that its people could never do, and says why the owner should see one that is kept. */
export function checkRights(hearing: Hearing): Flag[] {
  const {changes, shelf, device, now} = hearing;
  const [first] = changes;
  refuseUnless(
    first && changes.every(({staffId}) => staffId === first.staffId),
    'malformed',
    'two people in an action',
  );
  const settings = shelf.get('business', hearing.businessId)?.fields;
  refuseUnless(settings, 'unknownTarget');

  const branches = [...new Set(changes.flatMap(change => holdersOf(hearing, change)[0] ?? device.branchId ?? []))];
  const today = branchDay(hearing, branches[0], Math.min(Date.parse(first.updatedAt), now));
  const demand = demandIn(hearing, today, settings);
  // What is sent back was judged once, against staff records that may be lost too.
  const flags = hearing.sentBack
    ? []
    : checkPeople(hearing, {staffId: first.staffId, branches, today, settings, demand});
  const isOwnerAct = demand.permissions.some(needed => !GRANTABLE.some(one => one === needed));
  return isOwnerAct && device.branchId !== null ? [...flags, 'ownerActOnCounter'] : flags;
}
