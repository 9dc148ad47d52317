import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {ShopRecord} from '@core/records';
import type {ScreenProps} from '@/navigation/routes';
import {DocumentPage, useStationery} from '@/parts/paper';
import {useStoreQuery} from '@/session/hooks';
import {LoadedPage} from '@/ui';
import {savedAudit} from '../safe/queries';
import {auditReport} from '../safe/report';
import {reportDocument} from '../table';
import {useBook} from '../useBook';

function AuditReport({audit, title}: {audit: ShopRecord<'safeAudit'>; title: string}) {
  const {branchId, date} = audit.fields;
  const paper = useStationery({branchId});
  const scope = {branchIds: [branchId], from: date, to: date};
  const {query} = useBook({name: audit.id, scope, paper, read: reading => auditReport(reading, audit)});
  const document = useMemo(
    () => query.data && reportDocument(paper, {title, when: paper.format.day(date), where: ''}, query.data),
    [query.data, paper, title, date],
  );
  return <DocumentPage inHouse excel title={title} size="a4" document={document} source={query} />;
}

export function SafeAuditReportScreen({route}: ScreenProps<'SafeAuditReport'>) {
  const title = useTranslation().t('books.safe.report');
  return (
    <LoadedPage title={title} query={useStoreQuery(savedAudit, route.params.auditId)}>
      {audit => <AuditReport audit={audit} title={title} />}
    </LoadedPage>
  );
}
