import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/navigation/routes';
import {DocumentPage, useStationery} from '@/parts/paper';
import {useCounter, useStoreQuery} from '@/session/hooks';
import {labelDocument} from '../documents/label';
import {packetOf} from '../queries';

export function PacketLabelScreen({route}: ScreenProps<'PacketLabel'>) {
  const {t} = useTranslation();
  const source = useStoreQuery(packetOf, route.params.loanId, useCounter().visibleBranchIds);
  const packet = source.data;
  const paper = useStationery();
  const document = useMemo(() => packet && labelDocument(paper, packet.file, packet.customerName), [paper, packet]);
  return (
    <DocumentPage
      title={t('paper.label')}
      size="label"
      document={document}
      source={source}
      empty={{icon: 'tag-outline', title: t('loans.refusal.notFound')}}
    />
  );
}
