import type {ShopRecord} from '@core/records';
import {money, rows, type PaperDocument, type Stationery} from '@/documents';
import {differenceOf} from '@/lib/cashWords';
import {amountText} from '@/lib/inputs';
import {dotted, present} from '@/lib/present';
import type {LedgerDay} from '@/store';
import {countedIn} from './actions';

/** On one line, so that thirty kinds of note and coin still leave the summary on one page. */
function piecesText({t, format}: Stationery, {pieces, counted}: ShopRecord<'dayClose'>['fields']) {
  const loose = counted - countedIn({pieces});
  return dotted([
    ...pieces.map(
      ({value, count}) => `${format.currency}${amountText(value, format.grouping)}\u00a0×\u00a0${format.count(count)}`,
    ),
    loose > 0 && `${t('cash.close.loose')} ${format.money(loose)}`,
  ]);
}

/** A closed day on one page. Null until the drawer has been counted. */
export function daySummaryDocument(paper: Stationery, figures: LedgerDay): PaperDocument | null {
  const {t, format, style, letterhead, staffName} = paper;
  const {day, opening, cashIn, cashOut, closing, close, cashFlows, otherMethods} = figures;
  if (!close) {
    return null;
  }
  const {counted, expected, reason, pieces} = close.fields;
  const title = t('cash.summary.title');
  const inAndOut = [{title: t('cash.summary.in')}, {title: t('cash.summary.out')}];
  const countedBy = dotted([staffName(close.staffId), format.dayAndTime(close.updatedAt)]);
  const changed = expected === closing ? undefined : t('cash.summary.whenCounted', {expected});
  const side = (heading: string, way: 'cameIn' | 'wentOut', total: number) =>
    rows(heading, [
      ...cashFlows.map(flow => flow[way] > 0 && {label: t(`ledger.kind.${flow.kind}`), value: money(flow[way])}),
      {label: t('common.total'), value: money(total), strong: true},
    ]);
  return {
    name: `${title} ${day}`,
    style,
    sections: [
      {
        letterhead,
        title,
        lines: [format.longDay(day), `${t('cash.summary.countedBy')} ${countedBy}`],
        blocks: present([
          {
            kind: 'headline',
            label: t('cash.summary.counted'),
            value: money(counted),
            note: differenceOf(t, counted, closing).label,
          },
          {
            kind: 'figures',
            figures: [
              {label: t('ledger.opening'), value: money(opening)},
              {label: t('ledger.cashIn'), value: money(cashIn)},
              {label: t('ledger.cashOut'), value: money(cashOut)},
              {label: t('ledger.closing'), value: money(closing), strong: true, note: changed},
            ],
          },
          reason && {kind: 'text', small: true, title: t('common.reason'), text: reason},
          pieces.length > 0 && {
            kind: 'text',
            small: true,
            title: t('cash.close.pieces'),
            text: piecesText(paper, close.fields),
          },
          side(t('ledger.cashIn'), 'cameIn', cashIn),
          side(t('ledger.cashOut'), 'wentOut', cashOut),
          otherMethods.length > 0 && {
            kind: 'table',
            columns: [{title: t('cash.summary.otherMethods')}, ...inAndOut],
            rows: otherMethods.map(({method, cameIn, wentOut}) => [
              t(`common.method.${method}`),
              money(cameIn),
              money(wentOut),
            ]),
          },
          {kind: 'signatures', labels: [t('cash.summary.countedBy'), t('cash.summary.checkedBy')]},
        ]),
      },
    ],
  };
}
