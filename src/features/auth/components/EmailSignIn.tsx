import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {codeRequest} from '@core/protocol';
import {useAccount, useAttempt} from '@/session/hooks';
import {Button, CodeEntry, FormText, Inline, Stack, Text, toast} from '@/ui';
import {useServerAddress} from '../useServerAddress';

const CODE_LENGTH = 6;

function CodeStep({email, onBack}: {email: string; onBack(): void}) {
  const {t} = useTranslation();
  const account = useAccount();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const signIn = useAttempt((_, filled: string) => account.signIn(email, filled), {
    onFailure(message) {
      setError(message);
      setCode('');
    },
  });
  const resend = useAttempt<void, void>(() => account.requestCode(email), {
    onDone: () => toast.success(t('auth.code.resent')),
  });
  return (
    <Stack gap="lg">
      <Text color="muted">{t('auth.code.sent', {email})}</Text>
      <CodeEntry
        kind="digits"
        label={t('auth.code.label')}
        length={CODE_LENGTH}
        value={code}
        onChange={setCode}
        onFilled={signIn.run}
        error={error}
      />
      <Inline wrap justify="space-between">
        <Button variant="plain" label={t('auth.code.otherEmail')} disabled={signIn.busy} onPress={onBack} />
        <Button
          variant="plain"
          label={t('auth.code.resend')}
          busy={resend.busy || signIn.busy}
          onPress={() => resend.run()}
        />
      </Inline>
    </Stack>
  );
}

export function EmailSignIn() {
  const {t} = useTranslation();
  const account = useAccount();
  const address = useServerAddress();
  const [sentTo, setSentTo] = useState<string | null>(null);
  const form = useForm({resolver: zodResolver(codeRequest), defaultValues: {email: ''}});
  const send = useAttempt((_, email: string) => address.apply().then(() => account.requestCode(email)), {
    onDone: (_, email) => setSentTo(email),
    onFailure: message => form.setError('email', {message}),
  });
  const submit = form.handleSubmit(({email}) => send.run(email));

  if (sentTo) {
    return <CodeStep email={sentTo} onBack={() => setSentTo(null)} />;
  }
  return (
    <Stack gap="lg">
      {address.field}
      <FormText
        control={form.control}
        name="email"
        label={t('auth.email')}
        hint={t('auth.emailHint')}
        icon="email-outline"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        onSubmitEditing={() => submit()}
      />
      <Button label={t('auth.code.send')} busy={send.busy} onPress={submit} />
    </Stack>
  );
}
