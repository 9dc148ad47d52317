import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useServices} from '@/lib/useServices';
import {useAccount, useAttempt} from '@/session/hooks';
import {themedStyles} from '@/theme';
import {Button, Sheet, Stack, TextBox} from '@/ui';
import {useServerAddress} from '../useServerAddress';

export function PairingSignIn() {
  const styles = useStyles();
  const {t} = useTranslation();
  const {CodeScanner} = useServices();
  const account = useAccount();
  const address = useServerAddress();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [scanning, setScanning] = useState(false);
  const typed = useAttempt((_, text: string) => address.apply().then(() => account.pair(text)), {onFailure: setError});
  // The QR code carries the server's address itself.
  const scanned = useAttempt((_, text: string) => account.pair(text), {onFailure: setError});
  const submit = () => (code.trim() === '' ? setError('required') : typed.run(code));

  return (
    <Stack gap="lg">
      {address.field}
      <TextBox
        label={t('auth.pairing.code')}
        hint={t('auth.pairing.hint')}
        autoCapitalize="characters"
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submit}
        error={error}
      />
      <Button label={t('auth.pairing.pair')} busy={typed.busy} onPress={submit} />
      <Button
        variant="secondary"
        icon="qrcode-scan"
        label={t('auth.pairing.scan')}
        busy={scanned.busy}
        onPress={() => setScanning(true)}
      />
      <Sheet open={scanning} title={t('auth.pairing.scan')} onClose={() => setScanning(false)}>
        <View style={styles.camera}>
          <CodeScanner
            onCode={text => {
              setScanning(false);
              void scanned.run(text);
            }}
            onDenied={() => {
              setScanning(false);
              setError(t('auth.pairing.denied'));
            }}
          />
        </View>
      </Sheet>
    </Stack>
  );
}

const useStyles = themedStyles(({colors, radius}) => ({
  camera: {height: 300, overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.ink},
}));
