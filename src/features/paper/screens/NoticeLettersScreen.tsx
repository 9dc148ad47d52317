import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {laterOf} from '@core/dates';
import type {ScreenProps} from '@/navigation/routes';
import {DocumentPage, useStationeryOrder} from '@/parts/paper';
import {useAction, useCounter, useStoreQuery} from '@/session/hooks';
import {overdueBefore} from '@/store';
import {Notice} from '@/ui';
import {earliestLastDay, recordNotices} from '../actions';
import {noticesDocument} from '../documents/notices';
import {addresseesOf} from '../queries';

export function NoticeLettersScreen({route}: ScreenProps<'NoticeLetters'>) {
  const {kind, loanIds} = route.params;
  const {t} = useTranslation();
  const {settings, today} = useCounter();
  const order = useStationeryOrder();
  const [recorded, setRecorded] = useState(false);
  const record = useAction(recordNotices, {onDone: () => setRecorded(true)});

  const lastDay = laterOf(route.params.lastDay, earliestLastDay(today, settings));
  const source = useStoreQuery(addresseesOf, loanIds, {kind, dueBefore: overdueBefore(today, settings.graceDays)});
  const addressees = source.data;
  const document = useMemo(
    () => addressees && (addressees.length > 0 ? noticesDocument(order, {kind, today, lastDay}, addressees) : null),
    [addressees, order, kind, today, lastDay],
  );
  const written = addressees?.map(({loan}) => loan.id) ?? [];

  return (
    <DocumentPage
      title={t(`paper.wording.${kind}Notice`)}
      size="a4"
      document={document}
      source={source}
      empty={{icon: 'email-check-outline', title: t('paper.notices.none')}}
      // A notice starts the clock towards a forfeit, so it counts only once it is on paper.
      onIssued={() => recorded || record.run({kind, lastDay, loanIds: written})}>
      {document && (
        <Notice
          tone={recorded ? 'success' : 'info'}
          message={t(recorded ? 'paper.notices.recorded' : 'paper.notices.notYetRecorded', {count: written.length})}
        />
      )}
    </DocumentPage>
  );
}
