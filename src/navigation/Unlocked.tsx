import {CrashGuard} from '@/features/app/CrashGuard';
import {Approvals} from '@/features/auth/components/Approvals';
import {Navigator} from './Navigator';

/** All that is behind the PIN lock. */
export function Unlocked() {
  return (
    <Approvals>
      {/* A screen's crash leads back to Home without asking for the PIN again. */}
      <CrashGuard>
        <Navigator />
      </CrashGuard>
    </Approvals>
  );
}
