import {useState, type ReactNode} from 'react';
import {useAccess} from '@/session/hooks';
import {ShopQueries} from '@/session/providers/ShopQueries';
import {SignInScreen} from '../screens/SignInScreen';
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
