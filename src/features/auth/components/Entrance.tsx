import {useState} from 'react';
import {useAccess} from '@/session/hooks';
import {ShopQueries} from '@/session/providers/ShopQueries';
import {SignInScreen} from '../screens/seldomSeen';
import {ShopDoor, type DoorProps} from './ShopDoor';
import {StatusStrip} from './StatusStrip';

/** All that stands before the counter: sign-in, the first download, set-up and the PIN. */
export function Entrance(props: DoorProps) {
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
        <ShopDoor {...props} />
      </StatusStrip>
    </ShopQueries>
  );
}
