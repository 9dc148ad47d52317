import {t} from '@/i18n';
import {eraseDrafts} from '@/lib/drafts';
import type {Services} from '@/services';
import {eraseServerAnswers} from '@/session/providers/serverAnswers';
import {toast} from '@/ui';

/** Removes what a deleted business has left on this phone outside its database. */
export async function forgetBusiness(services: Services, businessId: string) {
  await Promise.all([eraseDrafts(services, businessId), eraseServerAnswers(services)]);
  toast.info(t('settings.delete.done'));
}
