import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {dotted} from '@/lib/present';
import type {ScreenProps} from '@/navigation/routes';
import {OwnerDeviceNotice, useMayManage} from '@/parts/ownerDevice';
import {useAction, useCounter} from '@/session/hooks';
import {Avatar, Confirmation, Empty, Inline, Page, Row, RowGroup, Stack, Text, toast} from '@/ui';
import {saveStaff, whyStaysOwner} from '../actions';
import {ActivePill} from '../components/ActivePill';
import {DayFigures} from '../components/DayFigures';
import {RecentUnlocks} from '../components/RecentUnlocks';
import {ResetPinSheet} from '../components/ResetPinSheet';
import {Rights} from '../components/Rights';
import {usePosting} from '../usePosting';

export function StaffMemberScreen({route, navigation}: ScreenProps<'StaffMember'>) {
  const {t} = useTranslation();
  const {staffId} = route.params;
  const counter = useCounter();
  const mayManage = useMayManage('manageStaff');
  const postingOf = usePosting();
  const [sheet, setSheet] = useState<'pin' | 'deactivate' | null>(null);
  const close = () => setSheet(null);
  const save = useAction(saveStaff, {
    onDone(_, {active}) {
      toast.success(t(active ? 'staff.reactivated' : 'staff.deactivated'));
      close();
    },
  });

  const person = counter.people.find(({id}) => id === staffId);
  if (!person) {
    return (
      <Page title={t('staff.profile')}>
        <Empty icon="account-off-outline" title={t('staff.gone')} />
      </Page>
    );
  }
  const {name, active} = person.fields;
  const staysOwner = whyStaysOwner(counter, person);

  return (
    <Page
      title={t('staff.profile')}
      action={
        mayManage && {
          label: t('common.edit'),
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('StaffForm', {staffId}),
        }
      }>
      <OwnerDeviceNotice />
      <Inline gap="md">
        <Avatar name={name} size={56} />
        <Stack grow gap="xs">
          <Text role="heading" variant="figure">
            {name}
          </Text>
          <Inline wrap>
            <Text variant="small" color="muted" numberOfLines={3}>
              {dotted(postingOf(person.fields))}
            </Text>
            <ActivePill active={active} />
          </Inline>
        </Stack>
      </Inline>
      <DayFigures staffId={staffId} />
      <RowGroup>
        <Row icon="history" title={t('activity.title')} onPress={() => navigation.navigate('Activity', {staffId})} />
        {mayManage && <Row icon="lock-reset" title={t('staff.pin.reset')} onPress={() => setSheet('pin')} />}
      </RowGroup>
      <Rights {...person.fields} />
      <RecentUnlocks staffId={staffId} />
      <RowGroup>
        {mayManage && active && (
          <Row
            icon="account-off-outline"
            title={t('staff.deactivate')}
            subtitle={staysOwner ? t(staysOwner) : undefined}
            color={staysOwner ? 'muted' : 'danger'}
            chevron={false}
            onPress={staysOwner ? undefined : () => setSheet('deactivate')}
          />
        )}
        {mayManage && !active && (
          <Row
            icon="account-check-outline"
            title={t('staff.reactivate')}
            color="accent"
            chevron={false}
            onPress={() => save.run({id: staffId, active: true})}
          />
        )}
      </RowGroup>
      {sheet === 'pin' && <ResetPinSheet person={person} onClose={close} />}
      <Confirmation
        danger
        open={sheet === 'deactivate'}
        title={t('staff.deactivateTitle', {name})}
        message={t('staff.deactivateHint')}
        confirmLabel={t('staff.deactivate')}
        busy={save.busy}
        onConfirm={() => save.run({id: staffId, active: false})}
        onClose={close}
      />
    </Page>
  );
}
