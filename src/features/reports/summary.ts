import {money, rows, type Stationery} from '@/documents';
import type {Translate} from '@/i18n';
import {partName, periodName, stepFor} from './periods';
import type {Summary} from './queries';
import {amount, column, reportDocument, summed, table} from './table';

/** From the principal out at the start to that at the end. The rarer steps show only when they happened. */
export function principalLines(t: Translate, summary: Summary) {
  const line = (
    name: 'principalAtStart' | 'lent' | 'broughtIn' | 'recovered' | 'forfeited' | 'closedShort',
    sign = 1,
  ) => ({
    label: t(`reports.figure.${name}`),
    amount: 0 + sign * summary[name],
  });
  const ifAny = (...lines: ReturnType<typeof line>[]) => lines.filter(one => one.amount !== 0);
  return [
    line('principalAtStart'),
    line('lent'),
    ...ifAny(line('broughtIn')),
    line('recovered', -1),
    ...ifAny(line('forfeited', -1), line('closedShort', -1)),
  ];
}

export const linesApart = (t: Translate, summary: Summary) =>
  (['fees', 'waived', 'saleInterest', 'saleResult'] as const).map(name => ({
    label: t(`reports.figure.${name}`),
    amount: summary[name],
  }));

export function summaryDocument(paper: Stationery, summary: Summary, where: string) {
  const {t, format} = paper;
  const {scope} = summary;
  const step = stepFor(scope);
  const asOn = t('reports.asOn', {day: scope.to});
  const asRows = (lines: ReturnType<typeof linesApart>) =>
    lines.map(line => ({label: line.label, value: money(line.amount)}));
  return reportDocument(paper, {title: t('reports.document'), when: periodName(format, scope), where}, [
    {kind: 'headline', label: t('reports.figure.interest'), value: money(summary.interest)},
    {
      kind: 'figures',
      figures: [
        {label: t('reports.figure.active'), value: summary.active, note: asOn},
        {label: t('reports.figure.overdue'), value: summary.overdue, note: asOn},
        {label: t('reports.figure.newLoans'), value: summary.newLoans},
        {label: t('reports.figure.newCustomers'), value: summary.newCustomers},
      ],
    },
    rows(t('reports.principal'), [
      ...asRows(principalLines(t, summary)),
      {label: t('reports.figure.principalAtEnd'), value: money(summary.principalAtEnd), strong: true},
    ]),
    rows(t('reports.apart'), asRows(linesApart(t, summary))),
    table(t, summary.parts, {
      title: t(`reports.by.${step}`),
      columns: [
        column('period', part => partName(format, step, part)),
        amount('interestCollected', part => part.interest),
        amount('lent', part => part.lent),
        amount('recovered', part => part.recovered),
      ],
    }),
    table(t, summary.topCustomers, {
      title: t('reports.topCustomers'),
      empty: t('reports.noLoans'),
      columns: [
        column('customer', one => one.name),
        summed('loans', one => one.count),
        amount('borrowed', one => one.borrowed),
      ],
    }),
  ]);
}
