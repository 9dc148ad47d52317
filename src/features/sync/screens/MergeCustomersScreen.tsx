import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {idTypeName} from '@/lib/idTypes';
import {maskId} from '@/lib/maskId';
import {useFormat} from '@/lib/useFormat';
import type {ScreenProps} from '@/navigation/routes';
import {useAction, useCounter, useStoreQuery} from '@/session/hooks';
import {Breakdown, Button, Card, CheckRow, Confirmation, Loaded, Page, RowGroup, Section, Text, toast} from '@/ui';
import {mergeCustomers, sharePhone} from '../actions';
import {customerPair, type PairedCustomer} from '../queries';

function Particulars({customer: {fields, loans}}: {customer: PairedCustomer}) {
  const {t} = useTranslation();
  const format = useFormat();
  const line = (label: string, value: string) => value.trim() !== '' && {label, value};
  return (
    <Card>
      <Text weight="semibold">{fields.name}</Text>
      <Breakdown
        lines={[
          line(t('sync.merge.phone'), fields.phone),
          line(idTypeName(t, fields.idType) || t('sync.merge.id'), maskId(fields.idNumber)),
          line(t('sync.merge.loans'), format.count(loans)),
          line(t('sync.merge.registered'), fields.createdAt ? format.dayAndTime(fields.createdAt) : ''),
          fields.address !== '' && {label: t('sync.merge.address'), note: fields.address, value: ''},
        ]}
      />
    </Card>
  );
}

export function MergeCustomersScreen({route, navigation}: ScreenProps<'MergeCustomers'>) {
  const {t} = useTranslation();
  const {customerId, otherId} = route.params;
  const pair = useStoreQuery(customerPair, [otherId, customerId], useCounter().visibleBranchIds);
  const [keptPlace, setKeptPlace] = useState(0);
  const [asking, setAsking] = useState(false);
  const kept = pair.data?.[keptPlace];
  const merged = pair.data?.[1 - keptPlace];

  const leaveWith = (message: string) => () => {
    setAsking(false);
    toast.success(message);
    navigation.goBack();
  };
  const merge = useAction(mergeCustomers, {onDone: leaveWith(t('sync.merge.done'))});
  const share = useAction(sharePhone, {onDone: leaveWith(t('sync.merge.shared'))});

  return (
    <Page
      title={t('sync.merge.title')}
      action={kept && {label: t('sync.attention.merge'), icon: 'call-merge', onPress: () => setAsking(true)}}>
      <Loaded query={pair} empty={{icon: 'account-check-outline', title: t('sync.merge.settled')}}>
        {customers => (
          <>
            {customers.map(customer => (
              <Particulars key={customer.id} customer={customer} />
            ))}
            <Section title={t('sync.merge.keep')}>
              <RowGroup>
                {customers.map(({id, fields}, place) => (
                  <CheckRow
                    single
                    key={id}
                    title={fields.name}
                    subtitle={t(place === 0 ? 'sync.merge.first' : 'sync.merge.second')}
                    checked={place === keptPlace}
                    onChange={() => setKeptPlace(place)}
                  />
                ))}
              </RowGroup>
            </Section>
            <Button
              variant="plain"
              label={t('sync.merge.share')}
              busy={share.busy}
              onPress={() => share.run(customerId)}
            />
          </>
        )}
      </Loaded>
      {asking && kept && merged && (
        <Confirmation
          title={t('sync.merge.ask', {merged: merged.fields.name, kept: kept.fields.name})}
          message={t('sync.merge.effect')}
          confirmLabel={t('sync.attention.merge')}
          busy={merge.busy}
          onConfirm={() => merge.run({keptId: kept.id, mergedId: merged.id})}
          onClose={() => setAsking(false)}
        />
      )}
    </Page>
  );
}
