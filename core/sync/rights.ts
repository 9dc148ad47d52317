// The server can prove the device but not the person, so it holds the named person's rights against the action.
import {dayAt} from '../dates';
import {demandOf, may, mayLend, unmet, worksIn, type Demand, type DemandContext} from '../permissions';
import {GRANTABLE, recordRules, ruleOf, type Fields, type Flag, type ShopRecord} from '../records';
import {textOf} from './actions';
import {branchDay, holdersOf, type Hearing} from './hearing';
import {asMeant} from './idProofs';
import {toppedUpTo, voidsOnClosedLoan} from './loanStanding';
import {leansOnOwnerName} from './ownerName';
import {refuseUnless} from './refusal';

type Staff = Fields<'staff'>;

/** Phones that were in use have sent back what a restore lost well before this. */
const SENDING_BACK_MS = 7 * 24 * 60 * 60_000;

/** Whether refusing the action would lose something that has already happened at the counter. */
function isAccomplished({changes, shelf}: Hearing, demand: Demand) {
  const rules = changes.map(({type}) => ruleOf(type));
  const onlyAdds = changes.every(({id}) => !shelf.current(id));
  return (
    (rules.some(rule => rule.movesValue) && !rules.some(rule => rule.ownerDevice)) ||
    changes.every(({type}) => type === 'incident') ||
    (onlyAdds && !isOwnerAct(demand))
  );
}

const isOwnerAct = ({permissions}: Demand) => permissions.some(needed => !GRANTABLE.some(one => one === needed));

function demandIn(hearing: Hearing, today: string, settings: DemandContext['settings'], scheme?: ShopRecord): Demand {
  const records = hearing.changes.map(change => asMeant(hearing, change as ShopRecord));
  const targets = new Set(hearing.changes.flatMap(change => [textOf(change, 'targetId'), textOf(change, 'loanId')]));
  const stored = (id: string) =>
    (id === scheme?.id ? scheme : (hearing.shelf.current(id)?.change as ShopRecord | undefined)) ??
    (targets.has(id) ? records.find(record => record.id === id) : undefined);
  return demandOf(records, {today, settings, stored});
}

/** What an action asks, of whom, where and when. */
interface Case {
  staffId: string;
  approverIds: string[];
  branches: string[];
  madeAt: number;
  today: string;
  settings: DemandContext['settings'];
  demand: Demand;
  /** What it lends, with all that was already out on a loan that it tops up. */
  loanTotal: number;
}

/** The day on which the action was made, in each time zone that its branch has had. */
function possibleDays({shelf}: Hearing, {branches, madeAt, today}: Case) {
  const days = shelf.historyOf('branch', branches[0]).map(({fields}) => dayAt(madeAt, fields.timeZone));
  return [...new Set([today, ...days])];
}

/** What the action would have asked under each default rate, scheme and time zone that its phone may have known. */
function earlierDemands(hearing: Hearing, asked: Case) {
  const {settings} = asked;
  const {shelf, changes, businessId} = hearing;
  const rates = new Set(shelf.historyOf('business', businessId).map(({fields}) => fields.defaultRatePct));
  const schemes = new Set(changes.flatMap(change => shelf.historyOf('scheme', textOf(change, 'schemeId'))));
  return possibleDays(hearing, asked).flatMap(day => [
    ...[...rates].map(defaultRatePct => demandIn(hearing, day, {...settings, defaultRatePct})),
    ...[...schemes].map(scheme => demandIn(hearing, day, settings, scheme)),
  ]);
}

const isPresent = (person: Staff, {branches}: Case) => person.active && branches.every(id => worksIn(person, id));

/** `unknown` stands in for a person of whom the server has no record. */
function wasEverAllowed(hearing: Hearing, asked: Case, unknown: Staff[] = []) {
  function onceWas(id: string) {
    const versions = hearing.shelf.historyOf('staff', id).map(({fields}) => fields);
    return versions.length > 0 ? versions.filter(person => isPresent(person, asked)) : unknown;
  }
  const everyone = [asked.staffId, ...asked.approverIds].flatMap(onceWas);
  return onceWas(asked.staffId).length > 0 && earlierDemands(hearing, asked).some(one => !unmet(one, everyone));
}

/**
 * What is sent back was judged once, against staff records that may be lost too, so it is never refused. But only the
 * device says that it is sent back, so the owner sees what the server cannot bear out.
 */
function doubtsAbout(hearing: Hearing, asked: Case): Flag[] {
  const {
    device: {branchId},
    shelf,
    now,
  } = hearing;
  if (branchId === null) {
    return [];
  }
  const newcomer = recordRules.staff.schema.parse({branchId, name: asked.staffId, role: 'staff'});
  const isPrompt = now - (shelf.restoredAt ?? now) < SENDING_BACK_MS;
  return isPrompt && wasEverAllowed(hearing, asked, [newcomer]) ? [] : ['unverified'];
}

function checkPeople(hearing: Hearing, asked: Case): Flag[] {
  const {staffId, approverIds, branches, today, settings, demand, loanTotal} = asked;
  const {shelf, now} = hearing;
  const actor = shelf.get('staff', staffId)?.fields;
  refuseUnless(actor && approverIds.every(id => shelf.get('staff', id)), 'unknownStaff');

  const approvers = approverIds.flatMap(id => shelf.get('staff', id)?.fields ?? []);
  const people = [{...actor, active: true}, ...approvers.filter(person => isPresent(person, asked))];
  const isAllowedOn = (day: string) => !unmet(demandIn(hearing, day, settings), people);
  const allowedOn = unmet(demand, people) ? possibleDays(hearing, asked).find(isAllowedOn) : today;
  const lacking = allowedOn ? null : unmet(demand, people);

  if (lacking || !isPresent(actor, asked)) {
    const needs = lacking ? `needs: ${lacking.permissions.join(', ') || 'a higher lending limit'}` : 'not active here';
    refuseUnless(isAccomplished(hearing, demand) && wasEverAllowed(hearing, asked), 'notAllowed', needs);
  }

  const arrival = branchDay(hearing, branches[0], now);
  const flags: (Flag | false)[] = [
    !actor.active && 'deactivated',
    (Boolean(lacking?.permissions.length) || (actor.active && !isPresent(actor, asked))) && 'permissionWithdrawn',
    // The phone may have missed another's top-up or release, so neither of these is a reason to refuse.
    loanTotal > 0 && !people.some(person => mayLend(person, loanTotal)) && 'overLimit',
    demand.permissions.includes('void') &&
      !people.some(person => may(person, 'reopen')) &&
      voidsOnClosedLoan(hearing) &&
      'loanClosed',
    allowedOn !== undefined && arrival > allowedOn && !isAllowedOn(arrival) && 'dayPassed',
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
  const madeAt = Math.min(Date.parse(first.updatedAt), now);
  const today = branchDay(hearing, branches[0], madeAt);
  const demand = demandIn(hearing, today, settings);
  const approverIds = [...new Set(changes.flatMap(({approvedBy}) => approvedBy ?? []))];
  const loanTotal = demand.lends > 0 ? Math.max(demand.lends, toppedUpTo(hearing)) : 0;
  const asked = {staffId: first.staffId, approverIds, branches, madeAt, today, settings, demand, loanTotal};
  const flags = hearing.sentBack ? doubtsAbout(hearing, asked) : checkPeople(hearing, asked);
  const naming = {staffId: first.staffId, approverIds, demand: {permissions: demand.permissions, lends: loanTotal}};
  return leansOnOwnerName(hearing, naming) ? [...flags, 'ownerActOnCounter'] : flags;
}
