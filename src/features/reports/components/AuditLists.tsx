import {useTranslation} from 'react-i18next';
import {dotted} from '@/lib/present';
import {useFormat} from '@/lib/useFormat';
import {useRoutes} from '@/navigation/routes';
import {useCounter, usePagedQuery, useStoreQuery} from '@/session/hooks';
import {CheckRow, PagedList, Pill, Row} from '@/ui';
import {markPacket} from '../safe/actions';
import {isPacketFound, packetsToCheck, pastAudits} from '../safe/queries';
import {useNotSaved} from '../safe/useNotSaved';

/** It reads its own tick, so that a tick never reloads the pages of a long list. */
function PacketRow({loan}: {loan: Awaited<ReturnType<typeof packetsToCheck>>[number]}) {
  const {t} = useTranslation();
  const {shift} = useCounter();
  const notSaved = useNotSaved();
  return (
    <CheckRow
      title={dotted([loan.packetNo && t('books.safe.packet', {number: loan.packetNo}), loan.number])}
      subtitle={dotted([loan.place, loan.customerName, loan.firstItem])}
      checked={useStoreQuery(isPacketFound, shift.branchId, loan.id).data ?? false}
      onChange={checked => markPacket(shift, loan.id, checked ? 'found' : null).catch(notSaved)}
    />
  );
}

export function PacketList() {
  const {t} = useTranslation();
  return (
    <PagedList
      query={usePagedQuery(packetsToCheck, useCounter().branch.id)}
      keyOf={loan => loan.id}
      empty={{icon: 'safe-square-outline', title: t('books.safe.nothingHeld')}}
      renderRow={loan => <PacketRow loan={loan} />}
    />
  );
}

export function PastAudits() {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useRoutes();
  const {branch, nameOf} = useCounter();
  return (
    <PagedList
      query={usePagedQuery(pastAudits, branch.id)}
      keyOf={audit => audit.id}
      empty={{icon: 'history', title: t('books.safe.noneYet'), message: t('books.safe.noneYetHint')}}
      renderRow={({id, updatedAt, staffId, fields}) => {
        const count = fields.missing.length + fields.unexpected.length;
        return (
          <Row
            title={format.dayAndTime(updatedAt)}
            subtitle={nameOf(staffId)}
            trailing={
              count > 0 ? (
                <Pill tone="danger" label={t('books.safe.differences', {count})} />
              ) : (
                <Pill tone="success" label={t('books.safe.inOrder')} />
              )
            }
            onPress={() => navigation.navigate('SafeAuditReport', {auditId: id})}
          />
        );
      }}
    />
  );
}
