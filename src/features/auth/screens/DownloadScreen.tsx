import {useTranslation} from 'react-i18next';
import {useFormat} from '@/lib/useFormat';
import {useAccount, useAttempt, useSyncStatus} from '@/session/hooks';
import {Button, Meter, Text} from '@/ui';
import {OpeningScreen} from './OpeningScreen';

/** Half a shop's records would give wrong balances, so a new phone waits here for all of them. */
export function DownloadScreen() {
  const {t} = useTranslation();
  const format = useFormat();
  const account = useAccount();
  const {download, connection} = useSyncStatus();
  const signOut = useAttempt<void, void>(() => account.signOut());
  return (
    <OpeningScreen>
      <Text role="heading" variant="title" align="center">
        {t('auth.download.title')}
      </Text>
      {download && (
        <>
          <Meter label={t('auth.download.title')} part={download.done} whole={download.total} />
          <Text align="center" tabular>
            {download.done < download.total
              ? t('auth.download.progress', {done: format.count(download.done), total: format.count(download.total)})
              : t('auth.download.workingOut')}
          </Text>
        </>
      )}
      <Text color="muted" align="center">
        {t(connection === 'offline' ? 'auth.download.paused' : 'auth.download.once')}
      </Text>
      <Button variant="plain" label={t('auth.signOut')} busy={signOut.busy} onPress={() => signOut.run()} />
    </OpeningScreen>
  );
}
