// Corrections of items and moves of the packet are edits, not events, so they are read from the records' versions.
import {isNewer, type Provenance, type ShopRecord} from '@core/records';
import type {Translate} from '@/i18n';
import {dotted} from '@/lib/present';
import {anyOf, groupBy, storeQuery, toRecord, type Db} from '@/store';

type Goods = ShopRecord<'item'> | ShopRecord<'packet'>;

interface GoodsEdit {
  before?: Goods;
  after: Goods;
}

/** Oldest first. A packet that was first given after the loan was made has nothing before it. */
export const goodsEdits = storeQuery(
  'goodsEdits',
  ['item', 'packet', 'history'],
  async (db: Db, loanId: string, madeBy: Provenance['actionId']): Promise<GoodsEdit[]> => {
    const current = await db
      .selectFrom('records')
      .selectAll()
      .where('loanId', '=', loanId)
      .execute()
      .then(rows => rows.filter(({type}) => type === 'item' || type === 'packet'));
    const earlier = await db
      .selectFrom('history')
      .selectAll()
      .where('id', 'in', anyOf(current.map(({id}) => id)))
      .execute();
    const versions = [...earlier, ...current]
      .map(row => toRecord<'item' | 'packet'>(row))
      .sort((one, other) => (isNewer(one, other) ? 1 : -1));
    const lives = groupBy(versions, ({id}) => id);
    return versions
      .filter(({actionId}) => actionId !== madeBy)
      .map(after => {
        const life = lives.get(after.id) ?? [];
        return {before: life[life.indexOf(after) - 1], after};
      });
  },
);

export function tellGoodsEdit(t: Translate, {before, after}: GoodsEdit) {
  const summed = ({type, fields}: Goods) =>
    type === 'item'
      ? fields.description
      : dotted([fields.packetNo && t('loans.history.packet', {number: fields.packetNo}), fields.place]) ||
        t('common.none');
  const [from, to] = [before && summed(before), summed(after)];
  const newPhoto = after.type === 'item' && before?.type === 'item' && after.fields.photoKey !== before.fields.photoKey;
  return {
    title: t(`loans.history.edited.${after.type}`),
    facts: [to, from && from !== to && t('loans.history.was', {value: from}), newPhoto && t('loans.history.newPhoto')],
  };
}
