import {useTranslation} from 'react-i18next';
import {signedAmountOf} from '@core/cash';
import type {ShopRecord} from '@core/records';
import {kindOfEntry} from '@/documents/ledgerWords';
import {signedMoney} from '@/lib/cashWords';
import {dotted} from '@/lib/present';
import {useFormat} from '@/lib/useFormat';
import {useCounter} from '@/session/hooks';
import {Card, Section, Trail, type TrailEntry} from '@/ui';

/** Every value that an entry has had, newest first. */
export function EntryVersions({versions}: {versions: ShopRecord<'ledgerEntry'>[]}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {nameOf} = useCounter();
  const entries = versions.map(({actionId: id, fields, deleted, updatedAt, staffId, approvedBy}, age): TrailEntry => {
    const who = [nameOf(staffId), approvedBy && t('ledger.entry.approvedBy', {name: nameOf(approvedBy)})];
    const what = deleted ? [] : [kindOfEntry(t, fields), t(`common.method.${fields.method}`)];
    const detail = `${dotted([...what, ...who])}\n${format.dayAndTime(updatedAt)}`;
    if (deleted) {
      return {id, title: t('ledger.entry.removed'), detail, tone: 'danger'};
    }
    return {
      id,
      title: fields.reason,
      detail,
      value: signedMoney(format, signedAmountOf(fields)),
      tone: age === 0 ? 'accent' : 'muted',
      struck: age > 0,
    };
  });
  return (
    <Section title={t('ledger.entry.history')}>
      <Card>
        <Trail entries={entries} />
      </Card>
    </Section>
  );
}
