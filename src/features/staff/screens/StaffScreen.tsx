import {useTranslation} from 'react-i18next';
import {useKeptChoice} from '@/lib/useKeptChoice';
import type {ScreenProps} from '@/navigation/routes';
import {OwnerDeviceNotice, useMayManage} from '@/parts/ownerDevice';
import {useCounter} from '@/session/hooks';
import {Avatar, Empty, FilterChips, Page, Row, RowGroup} from '@/ui';
import {ActivePill} from '../components/ActivePill';
import {usePosting} from '../usePosting';

const FILTERS = ['all', 'active', 'inactive'] as const;

export function StaffScreen({navigation}: ScreenProps<'Staff'>) {
  const {t} = useTranslation();
  const {people} = useCounter();
  const mayManage = useMayManage('manageStaff');
  const postingOf = usePosting();
  const [filter, setFilter] = useKeptChoice('staff', FILTERS);
  const lists = {
    all: people,
    active: people.filter(({fields}) => fields.active),
    inactive: people.filter(({fields}) => !fields.active),
  };
  const options = FILTERS.map(value => ({value, label: t(`staff.${value}`), count: lists[value].length}));

  return (
    <Page
      root
      title={t('navigation.staff')}
      top={<FilterChips label={t('staff.show')} options={options} value={filter} onChange={setFilter} />}
      action={
        mayManage && {
          label: t('staff.add'),
          icon: 'account-plus-outline',
          onPress: () => navigation.navigate('StaffForm'),
        }
      }>
      <OwnerDeviceNotice />
      {lists[filter].length === 0 && (
        <Empty icon="account-check-outline" title={t('staff.noneInactive')} message={t('staff.noneInactiveHint')} />
      )}
      <RowGroup>
        {lists[filter].map(({id, fields}) => (
          <Row
            key={id}
            leading={<Avatar name={fields.name} />}
            title={fields.name}
            subtitle={postingOf(fields).join('\n')}
            trailing={<ActivePill active={fields.active} />}
            onPress={() => navigation.navigate('StaffMember', {staffId: id})}
          />
        ))}
      </RowGroup>
    </Page>
  );
}
