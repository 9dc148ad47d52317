import {useTranslation} from 'react-i18next';
import {internationalDigits} from '@core/phone';
import type {TextKey} from '@/i18n';
import {useServices} from '@/lib/useServices';
import {useCounter} from '@/session/hooks';
import {toast} from '@/ui';

/** Reaches a customer through another app. Each way gives whether the app opened, and says so if it did not. */
export function useContact(phone: string, noApp: TextKey = 'common.noApp') {
  const {t} = useTranslation();
  const {otherApps, sharing} = useServices();
  const {country} = useCounter().settings;
  function failed() {
    toast.error(t(noApp));
    return false;
  }
  const opened = (opening: Promise<void>) => opening.then(() => true, failed);
  return {
    call: () => opened(otherApps.call(phone)),
    sms: (message: string) => opened(otherApps.sms(phone, message)),
    whatsApp: (message: string) => opened(otherApps.whatsApp(internationalDigits(phone, country), message)),
    share: (message: string) => sharing.text(message).catch(failed),
  };
}
