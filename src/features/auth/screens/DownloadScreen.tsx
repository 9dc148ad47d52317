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
  const {download, replayedPct, connection} = useSyncStatus();
  const signOut = useAttempt<void, void>(() => account.signOut());
  return (
    <OpeningScreen>
      <Text role="heading" variant="title" align="center">
        {t('auth.download.title')}
      </Text>
      {download && download.done < download.total && (
        <>
          <Meter label={t('auth.download.title')} part={download.done} whole={download.total} />
          <Text align="center" tabular>
            {t('auth.download.progress', {done: format.count(download.done), total: format.count(download.total)})}
          </Text>
        </>
      )}
      {download && download.done === download.total && (
        <>
          <Meter label={t('auth.download.workingOut')} part={replayedPct} whole={100} />
          <Text align="center">{t('auth.download.workingOut')}</Text>
        </>
      )}
      <Text color="muted" align="center">
        {t(connection === 'offline' ? 'auth.download.paused' : 'auth.download.once')}
      </Text>
      <Button variant="plain" label={t('auth.signOut')} busy={signOut.busy} onPress={() => signOut.run()} />
    </OpeningScreen>
  );
}
