import {Suspense} from 'react';
import {Reminders} from '@/features/alerts/components/Reminders';
import {CrashGuard} from '@/features/app/CrashGuard';
import {Entrance} from '@/features/auth/components/Entrance';
import {OpenAccount} from '@/features/auth/components/OpenAccount';
import {OpeningScreen} from '@/features/auth/screens/OpeningScreen';
import {ServicesProvider} from '@/lib/useServices';
import type {Services} from '@/services';
import {KitProvider} from '@/ui';

const loadScreens = async () => (await import('@/navigation/Unlocked')).Unlocked;

export function App({services}: {services: Services}) {
  return (
    <ServicesProvider value={services}>
      <KitProvider>
        <CrashGuard>
          <OpenAccount>
            <Reminders>
              <Suspense fallback={<OpeningScreen />}>
                <Entrance loadScreens={loadScreens} />
              </Suspense>
            </Reminders>
          </OpenAccount>
        </CrashGuard>
      </KitProvider>
    </ServicesProvider>
  );
}
