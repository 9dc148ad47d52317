import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRoutes, type ScreenProps} from '@/navigation/routes';
import {useSaved} from '@/parts/useSaved';
import {useAction, useCounter, useStoreQuery} from '@/session/hooks';
import {Breakdown, Card, Confirmation, Loaded, Notice, Page, Row, RowGroup, Section, Text} from '@/ui';
import {deleteCustomer} from '../actions';
import {IdProof} from '../components/IdProof';
import {LoanHistory, RedeemingRecord} from '../components/LoanHistory';
import {ProfileCard} from '../components/ProfileCard';
import {customerProfile, type CustomerProfile} from '../queries';

function Profile({profile, onEdit, onDelete}: {profile: CustomerProfile; onEdit(): void; onDelete(): void}) {
  const {t} = useTranslation();
  const navigation = useRoutes();
  const detailed = useCounter().isOn('customerDetails');
  const {customer, loans, deletable, samePhoneAs: twin} = profile;
  const {phone, contactPhone, address, relativeName, place, warning, language} = customer.fields;
  return (
    <>
      <ProfileCard {...profile} />
      {detailed && warning !== '' && <Notice tone="danger" title={t('customers.warned')} message={warning} />}
      {!phone && !contactPhone && (
        <Notice
          tone="warning"
          title={t('customers.incomplete')}
          message={t('customers.incompleteHint')}
          actions={[{label: t('customers.addPhone'), onPress: onEdit}]}
        />
      )}
      {twin && (
        <Notice
          tone="warning"
          message={t('customers.samePhone', {name: twin.fields.name})}
          actions={[
            {
              label: t('customers.open', {name: twin.fields.name}),
              onPress: () => navigation.push('Customer', {customerId: twin.id}),
            },
          ]}
        />
      )}
      <LoanHistory loans={loans} />
      <Section title={t('customers.details')}>
        <Card>
          <Breakdown
            lines={[
              (phone || !contactPhone) && {label: t('customers.phone'), value: phone || t('common.none')},
              contactPhone && {label: t('customers.contactPhone'), value: contactPhone},
              address && {label: t('customers.address'), value: address},
              detailed && relativeName && {label: t('customers.relativeName'), value: relativeName},
              detailed && place && {label: t('customers.place'), value: place},
              detailed && language && {label: t('customers.language'), value: t(`customers.languages.${language}`)},
            ]}
          />
        </Card>
      </Section>
      <IdProof key={customer.id} customer={customer} onAdd={onEdit} />
      <RedeemingRecord loans={loans} />
      {deletable ? (
        <RowGroup>
          <Row
            icon="trash-can-outline"
            color="danger"
            title={t('customers.delete')}
            chevron={false}
            onPress={onDelete}
          />
        </RowGroup>
      ) : (
        <Text variant="small" color="muted" align="center">
          {t('customers.hasLoans')}
        </Text>
      )}
    </>
  );
}

export function CustomerScreen({route, navigation}: ScreenProps<'Customer'>) {
  const {t} = useTranslation();
  const {branch, visibleBranchIds} = useCounter();
  const profile = useStoreQuery(customerProfile, route.params.customerId, visibleBranchIds);
  const owingHere = profile.data?.loans.filter(loan => loan.standing === 'open' && loan.branchId === branch.id) ?? [];
  const customer = profile.data?.customer;
  const customerId = customer?.id ?? route.params.customerId;
  const [asking, setAsking] = useState(false);
  const removal = useAction(deleteCustomer, {onDone: useSaved('customers.deleted')});
  const edit = () => navigation.navigate('CustomerForm', {customerId});
  return (
    <Page
      band
      title={t('customers.one')}
      buttons={[customer && {icon: 'pencil-outline', label: t('common.edit'), onPress: edit}]}
      menu={[
        owingHere.length > 1 && {
          icon: 'cash-multiple',
          label: t('events.spread.title'),
          onPress: () => navigation.navigate('PaySeveral', {customerId}),
        },
        Boolean(profile.data?.loans.length) && {
          icon: 'file-document-outline',
          label: t('customers.statement'),
          onPress: () => navigation.navigate('Statement', {customerId}),
        },
        customer && {
          icon: 'history',
          label: t('activity.title'),
          onPress: () => navigation.navigate('Activity', {customerId: customer.id}),
        },
      ]}
      action={
        customer && {
          label: t('customers.newLoan'),
          icon: 'plus',
          onPress: () => navigation.navigate('NewLoan', {customerId}),
        }
      }>
      <Loaded query={profile} empty={{icon: 'account-off-outline', title: t('customers.gone')}}>
        {found => <Profile profile={found} onEdit={edit} onDelete={() => setAsking(true)} />}
      </Loaded>
      {asking && customer && (
        <Confirmation
          danger
          title={t('customers.deleteTitle', {name: customer.fields.name})}
          message={t('customers.deleteHint')}
          confirmLabel={t('common.delete')}
          busy={removal.busy}
          onConfirm={() => removal.run({customerId})}
          onClose={() => setAsking(false)}
        />
      )}
    </Page>
  );
}
