// The two books that name each pledge and the person who brought it.
import {replayLoan, statusOn} from '@core/loans';
import {sum} from '@core/money';
import type {ShopRecord} from '@core/records';
import {day, grams, percent} from '@/documents';
import {inGroupsOf} from '@/lib/inGroups';
import {idTypeName} from '@/lib/idTypes';
import {maskId} from '@/lib/maskId';
import {dotted, present} from '@/lib/present';
import {anyOf, fieldOf, loanFiles, manyRows} from '@/store';
import {loansMadeIn, loansStartedIn} from '../queries';
import {amount, column, summed, withTotalsAbove} from '../table';
import {REPLAYS_AT_ONCE, withCustomers, type Loans} from './loansAsOn';
import {footnote, longTable, mustFit, type Book, type Reading} from './reading';

function article({t, format}: Reading, {fields}: ShopRecord<'item'>) {
  const {description, purity, weightG, brand, model, serial} = fields;
  const marks = present([
    purity,
    weightG !== null && format.weight(weightG),
    `${brand} ${model}`.trim(),
    serial && t('paper.serial', {serial}),
  ]);
  return marks.length > 0 ? `${description} (${marks.join(', ')})` : description;
}

async function slicesOf({db}: Reading, loans: Loans) {
  const found = await manyRows(db, loans.select('id').orderBy('startDate').orderBy('madeAt'));
  mustFit(found.length);
  return inGroupsOf(
    REPLAYS_AT_ONCE,
    found.map(({id}) => id),
  );
}

const PAWNER_FIELDS = ['relativeName', 'address', 'place', 'idType', 'idNumber'] as const;

async function pledges(reading: Reading, ids: string[]) {
  const {db, to, idsShown} = reading;
  const loans = withCustomers(db.selectFrom('loans').where('loans.id', 'in', anyOf(ids)))
    .leftJoin('records', 'records.id', 'customers.id')
    .select(PAWNER_FIELDS.map(name => fieldOf<string | null>(name).as(name)));
  const [pawned, found] = await Promise.all([manyRows(db, loans), loanFiles(db, ids)]);
  const files = new Map(found.map(file => [file.loan.id, file]));
  return pawned.flatMap(({id, number, customerName, customerPhone, relativeName, address, place, idType, idNumber}) => {
    const file = files.get(id);
    if (!file) {
      return [];
    }
    const {state, steps, movements} = replayLoan(file, to);
    const milligrams = sum(file.items.map(({fields}) => Math.round((fields.weightG ?? 0) * 1000)));
    return {
      number,
      customerPhone,
      state,
      steps,
      movements,
      terms: file.loan.fields,
      madeAt: file.loan.updatedAt,
      pawner: present([customerName, relativeName && `(${relativeName})`]).join(' '),
      address: present([address?.trim(), place]).join(', '),
      identity: present([idTypeName(reading.t, idType ?? ''), idsShown ? idNumber : maskId(idNumber ?? '')]).join('\n'),
      articles: file.items.map(item => article(reading, item)).join('\n'),
      weightG: milligrams > 0 ? milligrams / 1000 : null,
      value: sum(file.items.map(({fields}) => fields.appraisedValue)),
    };
  });
}
type Pledge = Awaited<ReturnType<typeof pledges>>[number];

/** A void loan keeps its number and its line, and counts for nothing. */
const unlessVoid = (figure: (pledge: Pledge) => number | null) => (pledge: Pledge) =>
  pledge.state.standing === 'void' ? null : figure(pledge);

function outcome({t, to, settings}: Reading, {state, steps}: Pledge) {
  const last = steps.find(({event}) => event.id === (state.sale ?? state.closing)?.recordId)?.event;
  const taker = last?.type === 'sale' ? last.fields.buyer : last?.type === 'release' && last.fields.collectedBy;
  const status = state.sale
    ? t('books.soldFor', {amount: state.sale.amount, day: state.sale.on})
    : t(`loans.status.${statusOn(state, to, settings.graceDays)}`);
  return dotted([status, taker]);
}

export const pledgeRegister: Book = {
  asks: 'range',
  opensOn: 'thisMonth',
  size: 'a4Landscape',
  hasIdNumbers: true,
  read: async reading => [
    ...withTotalsAbove(
      await longTable(reading, await slicesOf(reading, loansStartedIn(reading.db, reading)), pledges, {
        columns: [
          column('loanNo', one => (one.terms.oldNo ? `${one.number}\n(${one.terms.oldNo})` : one.number)),
          column('date', one => day(one.state.startDate)),
          column('nameAndAddress', one => present([one.pawner, one.address]).join('\n')),
          column('identity', one => one.identity),
          column('articles', one => one.articles),
          summed('grossWeight', one => grams(unlessVoid(({weightG}) => weightG)(one))),
          amount(
            'value',
            unlessVoid(one => one.value),
          ),
          amount(
            'principal',
            unlessVoid(one => one.terms.principal),
          ),
          column('rate', one => percent(one.terms.ratePct)),
          column('dueDate', one => day(one.state.dueDate)),
          amount(
            'interestCollected',
            unlessVoid(one => sum(one.movements.map(moved => moved.interest))),
          ),
          amount(
            'recovered',
            unlessVoid(one => sum(one.movements.map(moved => moved.recovered))),
          ),
          column('status', one => outcome(reading, one)),
          column('closedOn', one => day(one.state.closedOn)),
        ],
      }),
    ),
    footnote(reading.t('books.pledgeRegister.note', {day: reading.to})),
  ],
};

/** An old or imported loan was not made at the time when it was typed in. */
function timeOfPledge({format, branches}: Reading, {terms, madeAt}: Pledge) {
  const timeZone = branches.find(({id}) => id === terms.branchId)?.fields.timeZone;
  return terms.isOldEntry || terms.importBatchId ? null : format.time(madeAt, timeZone);
}

export const policeList: Book = {
  asks: 'range',
  opensOn: 'today',
  size: 'a4Landscape',
  hasIdNumbers: true,
  read: async reading => [
    await longTable(reading, await slicesOf(reading, loansMadeIn(reading.db, reading)), pledges, {
      empty: reading.t('books.policeList.none'),
      columns: [
        column('loanNo', one => one.number),
        column('date', one => day(one.state.startDate)),
        column('time', one => timeOfPledge(reading, one)),
        column('customer', one => one.pawner),
        column('address', one => one.address),
        column('phone', one => one.customerPhone),
        column('identity', one => one.identity),
        column('articles', one => one.articles),
        amount('principal', one => one.terms.principal),
      ],
    }),
    {kind: 'signatures', labels: [reading.t('books.forTheShop'), reading.t('books.receivedBy')]},
  ],
};
