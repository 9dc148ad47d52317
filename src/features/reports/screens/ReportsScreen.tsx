import {useTranslation} from 'react-i18next';
import {useDocumentOutput, useStationery, type Outlet} from '@/parts/paper';
import {useStoreQuery} from '@/session/hooks';
import {Loaded, Page} from '@/ui';
import {BranchChips, RangeFields} from '../components/ScopeFields';
import {SummaryView} from '../components/SummaryView';
import {summaryReport} from '../queries';
import {summaryDocument} from '../summary';
import {useScope} from '../useScope';

export function ReportsScreen() {
  const {t} = useTranslation();
  const choice = useScope('thisMonth');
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
      menu={[
        {label: t('paper.output.share'), icon: 'share-variant-outline', ...outlet('share')},
        {label: t('paper.output.print'), icon: 'printer-outline', ...outlet('print')},
      ]}
      action={{label: t('reports.pdf'), icon: 'tray-arrow-down', ...outlet('pdf')}}
      secondAction={{label: t('reports.excel'), icon: 'table-large', ...outlet('excel')}}>
      <BranchChips {...choice} />
      <RangeFields {...choice} />
      <Loaded query={report}>{summary => <SummaryView summary={summary} />}</Loaded>
      {overlay}
    </Page>
  );
}
