import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {field} from '@core/records';
import {NewPinFields, newPinInputs} from '@/parts/NewPinFields';
import {useAccount, useAttempt, useShop} from '@/session/hooks';
import {BrandMark, Button, FormText, GlowPage, Inline, Stack, Text} from '@/ui';
import {resetOwnerPin} from '../actions';

const inputs = newPinInputs.safeExtend({code: field.requiredText(20)});

// Staff can reach this screen, so it gives away only enough for the owner to know the inbox.
const masked = (email: string) => email.replace(/^(.).*(?=@)/, '$1•••');

export function ForgotPinScreen({onDone, onCancel}: {onDone(): void; onCancel(): void}) {
  const {t} = useTranslation();
  const shop = useShop();
  const account = useAccount();
  const email = shop.identity.email ?? '';
  const [sent, setSent] = useState(false);
  const form = useForm({resolver: zodResolver(inputs), defaultValues: {code: '', pin: '', pinAgain: ''}});
  const send = useAttempt<void, void>(() => account.requestCode(email), {onDone: () => setSent(true)});
  const reset = useAttempt((actionId, input: z.output<typeof inputs>) => resetOwnerPin(shop, actionId, input), {
    onDone,
    onFailure: message => form.setError('code', {message}),
  });
  const submit = form.handleSubmit(reset.run);
  return (
    <GlowPage>
      <BrandMark />
      <Stack gap="xs">
        <Text role="heading" variant="headline">
          {t('auth.forgot.title')}
        </Text>
        <Text color="muted">{t(sent ? 'auth.code.sent' : 'auth.forgot.how', {email: masked(email)})}</Text>
      </Stack>
      {sent && (
        <Stack>
          <FormText
            control={form.control}
            name="code"
            label={t('auth.code.label')}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
          <NewPinFields control={form.control} onSubmit={submit} />
        </Stack>
      )}
      <Inline justify="space-between">
        <Button variant="plain" label={t('common.back')} onPress={onCancel} />
        {sent ? (
          <Button label={t('auth.forgot.save')} busy={reset.busy} onPress={submit} />
        ) : (
          <Button label={t('auth.code.send')} busy={send.busy} onPress={() => send.run()} />
        )}
      </Inline>
    </GlowPage>
  );
}
