import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useDocumentOutput, useStationery, type Outlet} from '@/parts/paper';
import {useCounter, useStoreQuery} from '@/session/hooks';
import {Empty, Loaded, Page, Segments, Stack} from '@/ui';
import {BookList} from '../components/BookList';
import {BranchChips, RangeFields} from '../components/ScopeFields';
import {SummaryView} from '../components/SummaryView';
import {summaryReport} from '../queries';
import {summaryDocument} from '../summary';
import {useScope, type ScopeChoice} from '../useScope';

const VIEWS = ['summary', 'books'] as const;

function SummaryPage({top, choice}: {top: ReactNode; choice: ScopeChoice}) {
  const {t} = useTranslation();
  const report = useStoreQuery(summaryReport, choice.scope);
  const paper = useStationery({branchId: choice.branchId});
  const {send, busy, overlay} = useDocumentOutput({size: 'a4'});
  const outlet = (name: Outlet) => ({
    busy: busy === name,
    disabled: !report.data,
    onPress: () => report.data && send(name, summaryDocument(paper, report.data, choice.where)),
  });

  return (
    <Page
      root
      title={t('navigation.reports')}
      top={top}
      menu={[
        {label: t('paper.output.share'), icon: 'share-variant-outline', ...outlet('share')},
        {label: t('paper.output.print'), icon: 'printer-outline', ...outlet('print')},
      ]}
      action={{label: t('reports.pdf'), icon: 'tray-arrow-down', ...outlet('pdf')}}
      secondAction={{label: t('reports.excel'), icon: 'table-large', ...outlet('excel')}}>
      <Stack gap="xs">
        <BranchChips {...choice} />
        <RangeFields {...choice} />
      </Stack>
      <Loaded query={report}>{summary => <SummaryView summary={summary} />}</Loaded>
      {overlay}
    </Page>
  );
}

export function ReportsScreen() {
  const {t} = useTranslation();
  const allowed = useCounter().may('reports');
  const choice = useScope('thisMonth');
  const [view, setView] = useState<(typeof VIEWS)[number]>('summary');
  const options = VIEWS.map(value => ({value, label: t(`reports.${value}`)}));
  const top = allowed && <Segments label={t('navigation.reports')} options={options} value={view} onChange={setView} />;

  return allowed && view === 'summary' ? (
    <SummaryPage top={top} choice={choice} />
  ) : (
    <Page root title={t('navigation.reports')} top={top}>
      {allowed ? <BookList /> : <Empty icon="lock-outline" title={t('reports.notAllowed')} />}
    </Page>
  );
}
