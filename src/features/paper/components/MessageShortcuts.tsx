import {useTranslation} from 'react-i18next';
import {useContact} from '@/parts/customer';
import {Shortcut} from '@/ui';

/** Opens the phone's own SMS app or WhatsApp with the message filled in. */
export function MessageShortcuts({phone, message}: {phone: string; message(): string}) {
  const {t} = useTranslation();
  const contact = useContact(phone, 'paper.output.noApp');
  return (
    <>
      <Shortcut icon="message-text-outline" label={t('paper.output.sms')} onPress={() => contact.sms(message())} />
      <Shortcut icon="whatsapp" label={t('paper.output.whatsApp')} onPress={() => contact.whatsApp(message())} />
    </>
  );
}
