import {useTranslation} from 'react-i18next';
import {dayAt} from '@core/dates';
import {lineWords} from '@/documents/ledgerWords';
import {signedMoney} from '@/lib/cashWords';
import {present} from '@/lib/present';
import {useFormat} from '@/lib/useFormat';
import {useRoutes} from '@/navigation/routes';
import {useCounter} from '@/session/hooks';
import type {LedgerLine} from '@/store';
import {Pill, Row} from '@/ui';

export function LineRow({line, closedAt}: {line: LedgerLine; closedAt?: string}) {
  const {t} = useTranslation();
  const format = useFormat();
  const routes = useRoutes();
  const {branch, branches, nameOf} = useCounter();
  const {record, loanId, amount, method} = line;
  const {title, about} = lineWords(t, line, branches);
  const madeThatDay = dayAt(Date.parse(record.updatedAt), branch.fields.timeZone) === line.date;
  const when = madeThatDay ? format.time : format.dayAndTime;
  // The server's flag also covers an earlier entry that an offline phone sent late.
  const afterClose = record.flags?.includes('afterClose') || (closedAt !== undefined && record.updatedAt > closedAt);

  function open() {
    if (record.type === 'ledgerEntry') {
      routes.navigate('LedgerEntry', {entryId: record.id});
    } else if (loanId === null) {
      routes.navigate('Transfers');
    } else if (record.type === 'loan' || record.type === 'void') {
      routes.navigate('Loan', {loanId});
    } else {
      routes.navigate('Receipt', {actionId: record.actionId});
    }
  }

  return (
    <Row
      title={title}
      subtitle={present([about, `${when(record.updatedAt)} · ${nameOf(record.staffId)}`]).join('\n')}
      value={signedMoney(format, amount)}
      valueColor={amount > 0 ? 'success' : 'text'}
      trailing={
        <>
          <Pill label={t(`common.method.${method}`)} tone={method === 'cash' ? 'muted' : 'info'} />
          {line.voided === 1 && <Pill label={t('ledger.voided')} tone="danger" />}
          {line.corrected === 1 && <Pill label={t('ledger.corrected')} tone="warning" />}
          {afterClose && <Pill label={t('ledger.afterClose')} tone="warning" />}
        </>
      }
      onPress={open}
    />
  );
}
