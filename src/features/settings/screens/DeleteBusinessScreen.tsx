import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {latinDigits} from '@core/money';
import {field} from '@core/records';
import {useFormat} from '@/lib/useFormat';
import type {ScreenProps} from '@/navigation/routes';
import {useAccount, useAction, useAttempt, useCounter, useStoreQuery} from '@/session/hooks';
import {
  Breakdown,
  Button,
  Card,
  FormText,
  Loaded,
  Notice,
  Page,
  Row,
  RowGroup,
  Section,
  Sheet,
  Text,
  toast,
} from '@/ui';
import {deleteBusiness} from '../actions';
import {businessSize} from '../queries';

const inputs = z.object({code: field.requiredText(20).transform(text => latinDigits(text).replace(/[\s-]/g, ''))});

export function DeleteBusinessScreen({navigation}: ScreenProps<'DeleteBusiness'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const account = useAccount();
  const {
    settings: {name},
    branches,
    people,
    shift,
  } = useCounter();
  const email = shift.shop.identity.email ?? '';
  const [sent, setSent] = useState(false);
  const form = useForm({resolver: zodResolver(inputs), defaultValues: {code: ''}});
  const send = useAttempt<void, void>(() => account.requestCode(email), {
    onDone() {
      form.reset();
      return sent ? toast.info(t('auth.code.resent')) : setSent(true);
    },
  });
  const erase = useAction(deleteBusiness, {onFailure: message => form.setError('code', {message})});

  return (
    <Page
      title={t('settings.delete.title')}
      action={{label: t('auth.code.send'), variant: 'danger', busy: send.busy, onPress: () => send.run()}}>
      <Notice tone="danger" title={t('settings.delete.final')} message={t('settings.delete.everywhere', {name})} />
      <RowGroup>
        <Row
          icon="tray-arrow-up"
          title={t('moving.export.first')}
          subtitle={t('moving.export.hint')}
          onPress={() => navigation.navigate('Export')}
        />
      </RowGroup>
      <Section title={t('settings.delete.whatGoes')}>
        <Loaded query={useStoreQuery(businessSize)}>
          {({customers, loans, open}) => (
            <Card>
              <Breakdown
                lines={[
                  {label: t('navigation.customers'), value: format.count(customers)},
                  {label: t('navigation.loans'), value: format.count(loans)},
                  open > 0 && {label: t('settings.delete.open'), value: format.count(open), color: 'danger'},
                  {label: t('navigation.branches'), value: format.count(branches.length)},
                  {label: t('navigation.staff'), value: format.count(people.length)},
                ]}
              />
              <Text variant="small" color="muted">
                {t('settings.delete.rest')}
              </Text>
            </Card>
          )}
        </Loaded>
      </Section>
      <Text color="muted">{t('auth.forgot.how', {email})}</Text>
      <Sheet
        open={sent}
        holdOpen
        title={t('settings.delete.ask', {name})}
        onClose={() => setSent(false)}
        action={{
          label: t('settings.delete.confirm'),
          variant: 'danger',
          busy: erase.busy,
          onPress: form.handleSubmit(({code}) => erase.run(code)),
        }}>
        <FormText
          control={form.control}
          name="code"
          label={t('auth.code.label')}
          hint={t('auth.code.sent', {email})}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
        />
        <Button variant="plain" label={t('auth.code.resend')} busy={send.busy} onPress={() => send.run()} />
      </Sheet>
    </Page>
  );
}
