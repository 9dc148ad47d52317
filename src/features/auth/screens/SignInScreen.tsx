import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useLanguage} from '@/i18n/LanguageProvider';
import {languageOptions} from '@/parts/shopChoices';
import {useAccess} from '@/session/hooks';
import {BrandMark, Button, GlowPage, Inline, Notice, Segments, Stack, Text} from '@/ui';
import {EmailSignIn} from '../components/EmailSignIn';
import {PairingSignIn} from '../components/PairingSignIn';

const WAYS = ['owner', 'counter'] as const;

export function SignInScreen({onCancel}: {onCancel?(): void}) {
  const {t} = useTranslation();
  const {shop, access} = useAccess();
  const {language, setLanguage} = useLanguage();
  const [way, setWay] = useState(shop?.identity.kind ?? 'owner');
  return (
    <GlowPage>
      <Inline justify="space-between">
        <BrandMark />
        {languageOptions
          .filter(({value}) => value !== language)
          .map(({value, label}) => (
            <Button key={value} variant="plain" label={label} onPress={() => setLanguage(value)} />
          ))}
      </Inline>
      <Stack gap="xs">
        <Text role="heading" variant="display">
          {t('auth.signIn')}
        </Text>
        <Text color="muted">{t('auth.tagline')}</Text>
      </Stack>
      {access === 'revoked' && <Notice tone="warning" message={t('auth.revoked')} />}
      <Segments
        label={t('auth.way.label')}
        options={WAYS.map(value => ({value, label: t(`auth.way.${value}`)}))}
        value={way}
        onChange={setWay}
      />
      {way === 'owner' ? <EmailSignIn /> : <PairingSignIn />}
      {onCancel && <Button variant="plain" label={t('auth.notNow')} onPress={onCancel} />}
    </GlowPage>
  );
}
