import {useTranslation} from 'react-i18next';
import {internationalDigits} from '@core/phone';
import {useServices} from '@/lib/useServices';
import {useCounter} from '@/session/hooks';
import {Shortcut, toast} from '@/ui';

/** Opens the phone's own SMS app or WhatsApp with the message filled in. */
export function MessageShortcuts({phone, message}: {phone: string; message(): string}) {
  const {t} = useTranslation();
  const {otherApps} = useServices();
  const {country} = useCounter().settings;
  const noApp = () => toast.error(t('paper.output.noApp'));
  return (
    <>
      <Shortcut
        icon="message-text-outline"
        label={t('paper.output.sms')}
        onPress={() => otherApps.sms(phone, message()).catch(noApp)}
      />
      <Shortcut
        icon="whatsapp"
        label={t('paper.output.whatsApp')}
        onPress={() => otherApps.whatsApp(internationalDigits(phone, country), message()).catch(noApp)}
      />
    </>
  );
}
