import {t} from '@/i18n';
import {eraseDrafts} from '@/lib/drafts';
import type {Services} from '@/services';
import {eraseServerAnswers} from '@/session/providers/serverAnswers';
import {toast} from '@/ui';

/** Removes what a deleted business has left on this phone outside its database. */
export async function forgetBusiness(
  services: Services,
  businessId: string,
  {anotherIsOpen}: {anotherIsOpen: boolean},
) {
  await eraseDrafts(services, businessId);
  // The kept answers are then the open shop's, and its staff would take the message to be about theirs.
  if (!anotherIsOpen) {
    await eraseServerAnswers(services);
    toast.info(t('settings.delete.done'));
  }
}
