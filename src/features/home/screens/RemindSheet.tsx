import {useTranslation} from 'react-i18next';
import {customerMessage} from '@/documents';
import {useLanguage} from '@/i18n/LanguageProvider';
import {useRoutes, type ScreenProps} from '@/navigation/routes';
import {useContact} from '@/parts/customer';
import {useAction, useCounter, useStoreQuery} from '@/session/hooks';
import {findCustomer, loanSummary, type LoanSummary} from '@/store';
import {Card, Inline, Loaded, Notice, SheetPage, Shortcut, Text} from '@/ui';
import {recordReminder, type SentReminder} from '../actions';

function Message({loan}: {loan: LoanSummary}) {
  const {t} = useTranslation();
  const {settings, today} = useCounter();
  const routes = useRoutes();
  const phoneLanguage = useLanguage().language;
  const language = useStoreQuery(findCustomer, loan.customerId).data?.fields.language ?? phoneLanguage;
  const record = useAction(recordReminder, {onDone: () => routes.goBack()});
  const kind = today > loan.dueDate ? 'overdue' : 'upcoming';
  const message = customerMessage(kind, {settings, loan, language, today});
  const phone = loan.customerPhone;
  const contact = useContact(phone);

  async function send(channel: SentReminder['channel']) {
    if (await contact[channel](message)) {
      await record.run({loanId: loan.id, kind, channel});
    }
  }

  return (
    <>
      <Card inset>
        <Text>{message}</Text>
      </Card>
      <Inline align="flex-start">
        {phone !== '' && (
          <Shortcut icon="message-text-outline" label={t('home.remind.sms')} onPress={() => send('sms')} />
        )}
        {phone !== '' && (
          <Shortcut icon="whatsapp" label={t('home.remind.whatsApp')} onPress={() => send('whatsApp')} />
        )}
        <Shortcut icon="share-variant-outline" label={t('common.share')} onPress={() => send('share')} />
      </Inline>
    </>
  );
}

export function RemindSheet({route}: ScreenProps<'Remind'>) {
  const {t} = useTranslation();
  const query = useStoreQuery(loanSummary, route.params.loanId);
  return (
    <SheetPage title={t('home.remind.title')} subtitle={query.data?.customerName}>
      <Loaded query={query}>
        {loan =>
          loan.needsUpdate ? <Notice tone="warning" message={t('home.needsUpdate')} /> : <Message loan={loan} />
        }
      </Loaded>
    </SheetPage>
  );
}
