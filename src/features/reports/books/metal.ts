// The gold and silver in the shop, at the latest rate.
import {sql} from 'kysely';
import {sum} from '@core/money';
import type {Fields} from '@core/records';
import {metalValue, netWeightG, parsePurity, PURE, purityName} from '@core/valuation';
import {day, grams, percent} from '@/documents';
import {inGroupsOf} from '@/lib/inGroups';
import {anyOf, fieldOf, groupBy, latestMetalRates, manyRows} from '@/store';
import {loansInSafe} from '../queries';
import {amount, column, summed, table} from '../table';
import {openLoans, openLoanStretches} from './loansAsOn';
import {footnote, inSlices, type Book, type Reading} from './reading';

const NEAR_PCT = 85;
/** Finding a loan's items means passing over all its records, and other screens wait while SQLite does so. */
const LOANS_AT_ONCE = 300;

const ASSAYED = ['metal', 'purity', 'weightG', 'stoneWeightG', 'appraisedValue'] as const;
type Item = Pick<Fields<'item'>, (typeof ASSAYED)[number]>;
type Rates = Fields<'metalRate'> | undefined;

function assay(item: Item, rates: Rates) {
  const {metal, weightG, stoneWeightG} = item;
  const fineness = parsePurity(item.purity ?? '').value ?? 0;
  const rate = metal && rates?.[metal];
  const worth = rate && weightG && fineness ? metalValue({weightG, stoneWeightG, fineness}, rate) : null;
  return {
    metal,
    fineness,
    worth,
    grossG: weightG ?? 0,
    netG: netWeightG(weightG ?? 0, stoneWeightG),
    appraised: item.appraisedValue,
  };
}

async function latestRates({db, t}: Reading) {
  const rates = (await latestMetalRates(db, 1))[0]?.fields;
  const note = rates
    ? t('books.metalRates', {gold: rates.gold, silver: rates.silver, day: rates.date})
    : t('books.noMetalRates');
  return {rates, ratesNote: footnote(note)};
}

/** Each loan with those of its items that have not gone back. */
async function withGoods<Loan extends {id: string}>({db}: Reading, loans: Loan[], rates: Rates) {
  const held = db
    .selectFrom('loans')
    .crossJoin('records')
    .select(['loanId', ...ASSAYED.map(name => fieldOf(name).as(name))])
    .where('loans.id', 'in', anyOf(loans.map(({id}) => id)))
    .whereRef('loanId', '=', 'loans.id')
    .where(sql`+type`, '=', 'item')
    .where('records.id', 'not in', sql<string>`(select value from json_each(state, '$.releasedItemIds'))`)
    .$castTo<Item & {loanId: string}>();
  const items = groupBy(await manyRows(db, held), item => item.loanId);
  return loans.map(loan => Object.assign(loan, {goods: (items.get(loan.id) ?? []).map(item => assay(item, rates))}));
}
type Goods = ReturnType<typeof assay>[];

export const nearValue: Book = {
  asks: 'nothing',
  opensOn: 'today',
  size: 'a4',
  extra: 'valuation',
  async read(reading) {
    const {t} = reading;
    const {rates, ratesNote} = await latestRates(reading);
    const atRisk = await inSlices(reading, await openLoanStretches(reading, LOANS_AT_ONCE), async started =>
      (await withGoods(reading, await openLoans(reading, started), rates))
        .filter(({state, goods}) => state.standing === 'open' && goods.some(item => item.metal))
        .flatMap(loan => {
          const worth = sum(loan.goods.map(item => item.worth || item.appraised));
          const share = (loan.settlement * 100) / worth;
          return share >= NEAR_PCT ? {...loan, worth, share} : [];
        }),
    );
    atRisk.sort((a, b) => b.share - a.share);
    return [
      footnote(t('books.nearValue.note', {share: NEAR_PCT})),
      table(t, atRisk, {
        empty: t('books.nearValue.none'),
        columns: [
          column('loanNo', loan => loan.number),
          column('customer', loan => loan.customerName),
          column('phone', loan => loan.customerPhone),
          column('dueDate', loan => day(loan.dueDate)),
          amount('owed', loan => loan.settlement),
          amount('worth', loan => loan.worth),
          column('shareOfWorth', loan => percent(Math.round(loan.share * 10) / 10)),
        ],
      }),
      ratesNote,
    ];
  },
};

function byPurity({t}: Reading, title: string, metal: 'gold' | 'silver', goods: Goods) {
  const grades = [...groupBy(goods, item => `${item.fineness}`)]
    .map(([fineness, items]) => ({fineness: Number(fineness), items}))
    .sort((a, b) => b.fineness - a.fineness);
  const weight = (items: Goods, of: 'grossG' | 'netG', fineness = PURE) =>
    grams(Math.round((sum(items.map(item => Math.round(item[of] * 1000))) * fineness) / PURE) / 1000);
  return table(t, grades, {
    title,
    columns: [
      column('purity', ({fineness}) => (fineness ? purityName(fineness, metal) : t('books.metalHeld.ungraded'))),
      summed('items', ({items}) => items.length),
      summed('grossWeight', ({items}) => weight(items, 'grossG')),
      summed('netWeight', ({items}) => weight(items, 'netG')),
      summed('fineWeight', ({items, fineness}) => (fineness ? weight(items, 'netG', fineness) : null)),
      amount('worth', ({items}) => sum(items.map(item => item.worth ?? 0)) || null),
    ],
  });
}

export const metalHeld: Book = {
  asks: 'nothing',
  opensOn: 'today',
  size: 'a4',
  extra: 'valuation',
  async read(reading) {
    const {db, branchIds} = reading;
    const {rates, ratesNote} = await latestRates(reading);
    const inSafe = await manyRows(db, loansInSafe(db, branchIds).select(['id', 'standing']));
    const loans = await inSlices(reading, inGroupsOf(LOANS_AT_ONCE, inSafe), some => withGoods(reading, some, rates));
    const tables = (['pledged', 'forfeited'] as const).flatMap(held =>
      (['gold', 'silver'] as const).flatMap(metal => {
        const goods = loans
          .filter(({standing}) => (standing === 'forfeited') === (held === 'forfeited'))
          .flatMap(loan => loan.goods.filter(item => item.metal === metal));
        return goods.length > 0 ? byPurity(reading, reading.t(`books.metalHeld.${held}.${metal}`), metal, goods) : [];
      }),
    );
    return tables.length > 0 ? [...tables, ratesNote] : [footnote(reading.t('books.metalHeld.none'))];
  },
};
