// The gold and silver in the shop, at the latest rate.
import {figuresOn} from '@core/loans';
import {sum} from '@core/money';
import type {Fields} from '@core/records';
import {metalValue, netWeightG, parsePurity, PURE, purityName} from '@core/valuation';
import {day, grams, percent} from '@/documents';
import {groupBy, latestMetalRates, loanFiles} from '@/store';
import {loansInSafe} from '../queries';
import {amount, column, summed, table} from '../table';
import {idsByStart, summariesOf} from './loansAsOn';
import {footnote, inSlices, type Book, type Reading} from './reading';

const NEAR_PCT = 85;

function assay(item: Fields<'item'>, rates: Fields<'metalRate'> | undefined) {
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

async function goodsHeld(reading: Reading) {
  const {db, t, to} = reading;
  const rates = (await latestMetalRates(db, 1))[0]?.fields;
  const loans = await inSlices(reading, await idsByStart(loansInSafe(db, reading.branchIds)), async ids => {
    const items = new Map((await loanFiles(db, ids)).map(file => [file.loan.id, file.items]));
    return (await summariesOf(db, ids)).map(({id, number, customerName, customerPhone, standing, state}) => ({
      number,
      customerName,
      customerPhone,
      standing,
      ...figuresOn(state, to),
      goods: (items.get(id) ?? [])
        .filter(item => !state.releasedItemIds.includes(item.id))
        .map(item => assay(item.fields, rates)),
    }));
  });
  const note = rates
    ? t('books.metalRates', {gold: rates.gold, silver: rates.silver, day: rates.date})
    : t('books.noMetalRates');
  return {loans, ratesNote: footnote(note)};
}
type Goods = ReturnType<typeof assay>[];

export const nearValue: Book = {
  asks: 'nothing',
  opensOn: 'today',
  size: 'a4',
  extra: 'valuation',
  async read(reading) {
    const {t} = reading;
    const {loans, ratesNote} = await goodsHeld(reading);
    const atRisk = loans
      .filter(({standing, goods}) => standing === 'open' && goods.some(item => item.metal))
      .map(loan => ({...loan, worth: sum(loan.goods.map(item => item.worth || item.appraised))}))
      .map(loan => ({...loan, share: (loan.settlement * 100) / loan.worth}))
      .filter(({share}) => share >= NEAR_PCT)
      .sort((a, b) => b.share - a.share);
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
    const {loans, ratesNote} = await goodsHeld(reading);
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
