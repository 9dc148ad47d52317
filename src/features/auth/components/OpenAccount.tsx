import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCrashReport} from '@/lib/useCrashReport';
import {useServices} from '@/lib/useServices';
import {AccountProvider} from '@/session/hooks';
import {NewerFormatError} from '@/store';
import {openAccount, type Account} from '@/sync';
import {Empty, GlowPage} from '@/ui';
import {forgetBusiness} from '../forgetBusiness';
import {OpeningScreen} from '../screens/OpeningScreen';

/** Opens the records of the business that this phone is signed in to, if there is one. */
export function OpenAccount({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const services = useServices();
  const report = useCrashReport();
  const [account, setAccount] = useState<Account | null>(null);
  const [trouble, setTrouble] = useState<'newerFormat' | 'storage' | null>(null);

  useEffect(() => {
    if (trouble) {
      return;
    }
    const opening = openAccount(services, (...erased) => forgetBusiness(services, ...erased)).catch(
      (error: unknown) => {
        report(error);
        setTrouble(error instanceof NewerFormatError ? 'newerFormat' : 'storage');
        return null;
      },
    );
    void opening.then(setAccount);
    return () => {
      void opening.then(opened => opened?.close());
    };
  }, [report, services, trouble]);

  if (trouble) {
    return (
      <GlowPage centred>
        <Empty
          icon="database-alert-outline"
          title={t('auth.notOpened.title')}
          message={t(`auth.notOpened.${trouble}`)}
          action={{label: t('common.retry'), onPress: () => setTrouble(null)}}
        />
      </GlowPage>
    );
  }
  return account ? <AccountProvider value={account}>{children}</AccountProvider> : <OpeningScreen />;
}
