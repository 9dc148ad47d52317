import {useEffect, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {withoutUserData} from '@core/crashReport';
import {useServices} from '@/lib/useServices';
import {AccountProvider, useAccess} from '@/session/hooks';
import {ShopQueries} from '@/session/providers/ShopQueries';
import {NewerFormatError} from '@/store';
import {openAccount, type Account} from '@/sync';
import {Empty, GlowPage} from '@/ui';
import {SignInScreen} from '../screens/SignInScreen';
import {OpeningScreen} from '../screens/OpeningScreen';
import {ShopDoor} from './ShopDoor';
import {StatusStrip} from './StatusStrip';

/** All that stands before the counter: sign-in, the first download, set-up and the PIN. */
export function Entrance({children}: {children: ReactNode}) {
  const {shop, access} = useAccess();
  const [signingInAgain, setSigningInAgain] = useState(false);
  if (signingInAgain && access !== 'sessionLost') {
    setSigningInAgain(false);
  }
  if (!shop || access === 'revoked' || signingInAgain) {
    return <SignInScreen onCancel={signingInAgain ? () => setSigningInAgain(false) : undefined} />;
  }
  return (
    <ShopQueries key={shop.identity.deviceId} shop={shop}>
      <StatusStrip onSignIn={() => setSigningInAgain(true)}>
        <ShopDoor>{children}</ShopDoor>
      </StatusStrip>
    </ShopQueries>
  );
}

/** Opens the records of the business that this phone is signed in to, if there is one. */
export function OpenAccount({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const services = useServices();
  const [account, setAccount] = useState<Account | null>(null);
  const [trouble, setTrouble] = useState<'newerFormat' | 'storage' | null>(null);

  useEffect(() => {
    if (trouble) {
      return;
    }
    const opening = openAccount(services).catch((error: unknown) => {
      services.crashes.record(withoutUserData(error));
      setTrouble(error instanceof NewerFormatError ? 'newerFormat' : 'storage');
      return null;
    });
    void opening.then(setAccount);
    return () => {
      void opening.then(opened => opened?.close());
    };
  }, [services, trouble]);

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
