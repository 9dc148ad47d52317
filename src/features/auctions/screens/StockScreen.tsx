import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {dotted, present} from '@/lib/present';
import {useFormat} from '@/lib/useFormat';
import type {ScreenProps} from '@/navigation/routes';
import {useCounter, usePagedQuery, useStoreQuery} from '@/session/hooks';
import {FigureTiles, FilterChips, Page, PagedList, Pill, Row} from '@/ui';
import {STOCK_FILTERS, stockPage, stockTotals, type Lot, type StockFilter} from '../queries';

export function StockScreen({navigation}: ScreenProps<'Stock'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const {branch} = useCounter();
  const [filter, setFilter] = useState<StockFilter>('inStock');
  const totals = useStoreQuery(stockTotals, branch.id).data;
  const lots = usePagedQuery(stockPage, branch.id, filter);
  const total = totals?.get(filter);

  function rowOf({id, number, customerName, items, packetNo, place, closedOn, figure, state: {sale, onHold}}: Lot) {
    const result =
      sale?.surplus &&
      t(`loans.history.${sale.surplus < 0 ? 'shortfall' : 'surplus'}`, {amount: Math.abs(sale.surplus)});
    const lines = sale
      ? [t('auctions.stock.soldOn', {day: sale.on}), result || null]
      : [t('auctions.stock.forfeitedOn', {day: closedOn}), dotted([packetNo, place])];
    return (
      <Row
        title={items.length > 2 ? t('loans.row.moreItems', {item: items[0], more: items.length - 1}) : items.join(', ')}
        subtitle={present([`${number} · ${customerName}`, ...lines]).join('\n')}
        value={format.money(figure)}
        trailing={onHold && <Pill tone="danger" label={t('auctions.stock.held')} />}
        chevron={false}
        onPress={() => navigation.navigate('Loan', {loanId: id})}
      />
    );
  }

  const filters = STOCK_FILTERS.map(value => ({
    value,
    label: t(`auctions.stock.${value}.label`),
    count: totals?.get(value)?.count,
  }));
  return (
    <Page
      root
      title={t('auctions.stock.title')}
      scroll={false}
      top={<FilterChips label={t('loans.filter.label')} options={filters} value={filter} onChange={setFilter} />}>
      <PagedList
        query={lots}
        keyOf={lot => lot.id}
        renderRow={rowOf}
        scrollKey={filter}
        header={
          total &&
          total.count > 0 && (
            <FigureTiles figures={[{label: t(`auctions.stock.${filter}.total`), value: format.money(total.amount)}]} />
          )
        }
        empty={{
          icon: 'package-variant-closed',
          title: t(`auctions.stock.${filter}.none`),
          message: t(`auctions.stock.${filter}.noneHint`),
        }}
      />
    </Page>
  );
}
