import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ScreenProps} from '@/navigation/routes';
import {useSaved} from '@/parts/useSaved';
import {useAction, useCounter, useStoreQuery} from '@/session/hooks';
import {Confirmation, LoadedPage, Page} from '@/ui';
import {removeEntry} from '../actions';
import {EntryForm} from '../components/EntryForm';
import {EntryVersions} from '../components/EntryVersions';
import {entryHistory} from '../queries';

export function NewEntryScreen({route}: ScreenProps<'NewEntry'>) {
  return <EntryForm day={route.params?.day} />;
}

export function LedgerEntryScreen({route}: ScreenProps<'LedgerEntry'>) {
  const {t} = useTranslation();
  const {branch} = useCounter();
  const {entryId} = route.params;
  const history = useStoreQuery(entryHistory, entryId, branch.id);
  const [removing, setRemoving] = useState(false);
  const remove = useAction(removeEntry, {onDone: useSaved('ledger.entry.removed')});
  const title = t('ledger.entry.title');
  const removal = t('ledger.entry.remove');
  return (
    <LoadedPage title={title} query={history} empty={{icon: 'book-open-outline', title: t('ledger.entry.notFound')}}>
      {({entry, versions}) =>
        entry.deleted ? (
          <Page title={title}>
            <EntryVersions versions={versions} />
          </Page>
        ) : (
          <EntryForm
            key={entry.actionId}
            entry={entry}
            day={entry.fields.countsOn ?? entry.fields.date}
            menu={[{label: removal, icon: 'trash-can-outline', danger: true, onPress: () => setRemoving(true)}]}>
            <EntryVersions versions={versions} />
            <Confirmation
              open={removing}
              danger
              title={t('ledger.entry.removeQuestion')}
              message={t('ledger.entry.removeHint', {reason: entry.fields.reason, amount: entry.fields.amount})}
              confirmLabel={removal}
              onConfirm={() => {
                setRemoving(false);
                return remove.run({entryId});
              }}
              onClose={() => setRemoving(false)}
            />
          </EntryForm>
        )
      }
    </LoadedPage>
  );
}
