import {useTranslation} from 'react-i18next';
import {Notice} from '@/ui';
import {useReminders} from './useReminders';

/** Says what the permission is for before the phone asks for it. */
export function ReminderInvitation() {
  const {t} = useTranslation();
  const {permission, askPermission} = useReminders();
  return (
    permission === 'unasked' && (
      <Notice
        icon="bell-ring-outline"
        message={t('alerts.invitation')}
        actions={[{label: t('alerts.turnOn'), onPress: askPermission}]}
      />
    )
  );
}
