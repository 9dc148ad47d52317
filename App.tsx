import {Reminders} from '@/features/alerts/components/Reminders';
import {CrashGuard} from '@/features/app/CrashGuard';
import {Entrance} from '@/features/auth/components/Entrance';
import {OpenAccount} from '@/features/auth/components/OpenAccount';
import {ServicesProvider} from '@/lib/useServices';
import {Navigator} from '@/navigation/Navigator';
import type {Services} from '@/services';
import {KitProvider} from '@/ui';

export function App({services}: {services: Services}) {
  return (
    <ServicesProvider value={services}>
      <KitProvider>
        <CrashGuard>
          <OpenAccount>
            <Reminders>
              <Entrance>
                {/* A screen's crash leads back to Home without asking for the PIN again. */}
                <CrashGuard>
                  <Navigator />
                </CrashGuard>
              </Entrance>
            </Reminders>
          </OpenAccount>
        </CrashGuard>
      </KitProvider>
    </ServicesProvider>
  );
}
