export {ReminderInvitation} from './ReminderInvitation';
export {useAlerts} from './useAlerts';
export {RemindersProvider, useReminders} from './useReminders';
