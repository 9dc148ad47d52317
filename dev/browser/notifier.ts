import type {Clock, Notifier, NotifierPermission, Reminder} from '@/services';
import type {Handset} from './handset';

export function recordingNotifier(handset: Handset, clock: Clock): Notifier {
  const without = (reminders: Reminder[], ids: string[]) => reminders.filter(({id}) => !ids.includes(id));

  function permission(): NotifierPermission {
    const {notificationsAllowed, notificationsAsked} = handset.state();
    if (!notificationsAllowed) return 'denied';
    return notificationsAsked ? 'granted' : 'unasked';
  }

  function showDue() {
    const {scheduled, shown} = handset.state();
    const due = scheduled.filter(reminder => reminder.at <= clock.now()).sort((a, b) => b.at - a.at);
    if (due.length === 0) return;
    const ids = due.map(({id}) => id);
    handset.set({
      scheduled: without(scheduled, ids),
      shown: permission() === 'granted' ? [...due, ...without(shown, ids)] : shown,
    });
  }
  setInterval(showDue, 1000);
  handset.watch('clockLead', showDue);

  return {
    async schedule(reminder) {
      handset.set({scheduled: [...without(handset.state().scheduled, [reminder.id]), reminder]});
      showDue();
    },
    cancel: async id => handset.set({scheduled: without(handset.state().scheduled, [id])}),
    permission: async () => permission(),
    async askPermission() {
      handset.set({notificationsAsked: true});
      return permission();
    },
    scheduledIds: async () => handset.state().scheduled.map(({id}) => id),
    onTap: listener => handset.watch('taps', () => listener()),
  };
}
