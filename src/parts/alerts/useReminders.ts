import {requiredContext} from '@/lib/requiredContext';
import type {NotifierPermission} from '@/services';

interface Reminders {
  permission: NotifierPermission | null;
  askPermission(): void;
  /** An alert was tapped, and the due list has not opened for it yet. */
  tapped: boolean;
  settleTap(): void;
}

export const [RemindersProvider, useReminders] = requiredContext<Reminders>('reminders');
