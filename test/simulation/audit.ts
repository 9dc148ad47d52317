// What must hold once all is quiet.
import {isDeepStrictEqual} from 'node:util';
import {groupBy, rebuildDerived, toChange} from '@/store';
import {DERIVED, derivedRows} from '../support/derived';
import {tallyCash} from './tally';

const keyOf = version => version.id + version.actionId;
const summaryOf = ({type, id, actionId}) => `${type} ${id} of action ${actionId}`;

/** Every version, read by a client that has no part in the run. */
async function serverVersions({servers, phones}) {
  const {tokens} = JSON.parse(await phones[0].device.services.secrets.getItem('session'));
  const headers = {toJSON: () => ({authorization: `Bearer ${tokens.accessToken}`})};
  const versions = [];
  for (let page = {more: true}; page.more;) {
    page = JSON.parse((await servers.answer({method: 'get', url: '/sync', params: {since: page.since}, headers})).data);
    versions.push(...page.changes.map(change => ({...change, current: true})), ...page.history);
  }
  return versions;
}

function* everyActionOnce({saved}, versions, onServer) {
  const byAction = groupBy(versions, version => version.actionId);
  for (const {actionId, records, move} of saved) {
    const found = byAction.get(actionId)?.length ?? 0;
    if (found !== records.length || records.some(({id}) => !onServer.has(id + actionId))) {
      yield `"${move}" (${actionId}) saved ${records.length} records, and the server holds ${found}`;
    }
  }
}

function* numbersUnbroken(versions) {
  const numbered = versions.filter(
    ({fields}) => fields.loanNo === null || (fields.provisionalNo && !fields.loanNo && !fields.receiptNo),
  );
  yield* numbered.map(version => `No number was confirmed for ${summaryOf(version)}`);
  const papers = new Set(
    versions.flatMap(({fields, actionId}) =>
      (fields.loanNo ?? fields.receiptNo) ? `${fields.loanNo ?? fields.receiptNo} ${actionId}` : [],
    ),
  );
  for (const [series, own] of groupBy(papers, paper => /^\D+/.exec(paper)[0])) {
    const counts = own.map(paper => parseInt(paper.slice(series.length), 10)).sort((a, b) => a - b);
    const broken = counts.findIndex((count, place) => count !== place + 1);
    if (broken >= 0) {
      yield `The series ${series} has a gap or a repeat at ${broken + 1}`;
    }
  }
}

function visibleTo({branchId}, versions) {
  const loanBranches = new Map(versions.map(({id, fields}) => [id, fields.branchId]));
  return versions.filter(({type, fields}) => {
    const branches = [fields.branchId, fields.toBranchId, fields.otherBranchId, loanBranches.get(fields.loanId)];
    return (
      !branchId ||
      !branches.some(Boolean) ||
      branches.includes(branchId) ||
      (type === 'staff' && fields.role === 'owner')
    );
  });
}

function withoutOthersCash({branchId}, version) {
  const {openingCashFirstDay, ...fields} = version.fields;
  return branchId && openingCashFirstDay !== undefined && version.id !== branchId ? {...version, fields} : version;
}

async function* holdsWhatItMaySee(phone, versions) {
  const held = new Map();
  for (const table of ['records', 'history']) {
    for (const row of await phone.db.selectFrom(table).selectAll().execute()) {
      held.set(keyOf(row), {...toChange(row), current: table === 'records' || undefined});
    }
  }
  const substance = ({fields, updatedAt, deleted, flags, current}) => ({fields, updatedAt, deleted, flags, current});
  for (const version of visibleTo(phone, versions).map(one => withoutOthersCash(phone, one))) {
    const own = held.get(keyOf(version));
    // A counter phone is not given the PINs that people used to have.
    const comparable = version.current || version.type !== 'staff';
    if (!own || (comparable && !isDeepStrictEqual(substance(own), substance(version)))) {
      yield `${phone.name} ${own ? 'differs from the server in' : 'lacks'} ${summaryOf(version)}`;
    }
    held.delete(keyOf(version));
  }
  yield* [...held.values()].map(
    version => `${phone.name} holds ${summaryOf(version)}, which the server does not give it`,
  );
}

function* sameBalances(phone, own, fresh) {
  for (const table of DERIVED.filter(name => name !== 'numbers' || !phone.branchId)) {
    // A counter phone also books the far end of its own transfers, which is only a part of that branch's ledger.
    const [held, expected] = [own, fresh].map(tables =>
      tables[table].filter(row => row.startsWith('|') || row.startsWith(phone.branchId ?? '')),
    );
    if (!isDeepStrictEqual(held, expected)) {
      const [has, wants] = [held.find(row => !expected.includes(row)), expected.find(row => !held.includes(row))];
      yield `${table} on ${phone.name} differs from a fresh replay: ${has} in place of ${wants}`;
    }
  }
}

async function* cashAddsUp({phones, saved}, onServer) {
  const days = await phones[0].db.selectFrom('dayTotals').selectAll().execute();
  for (const [branchId, tallied] of Object.entries(tallyCash(saved, onServer))) {
    const booked = days.reduce((total, day) => total + (day.branchId === branchId ? day.cashIn - day.cashOut : 0), 0);
    if (booked !== tallied) {
      yield `A branch's ledger moved ${booked} in cash, and ${tallied} changed hands`;
    }
  }
}

export async function* audit(world) {
  const versions = await serverVersions(world);
  const onServer = new Map(versions.map(version => [keyOf(version), version]));
  yield* everyActionOnce(world, versions, onServer);
  yield* numbersUnbroken(versions);
  yield* cashAddsUp(world, onServer);

  const written = await Promise.all(world.phones.map(phone => derivedRows(phone.db)));
  await world.phones[0].shop.store.transact(rebuildDerived);
  const fresh = await derivedRows(world.phones[0].db);
  for (const [place, phone] of world.phones.entries()) {
    const unsent = await phone.db.selectFrom('outbox').selectAll().execute();
    yield* unsent.map(row => `${phone.name} could not send ${row.actionId}: ${row.refusalCode} ${row.refusalReason}`);
    yield* holdsWhatItMaySee(phone, versions);
    yield* sameBalances(phone, written[place], fresh);
  }
}
