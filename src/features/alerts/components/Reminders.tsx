import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {useCrashReport} from '@/lib/useCrashReport';
import {useServices} from '@/lib/useServices';
import {RemindersProvider} from '@/parts/alerts';
import type {NotifierPermission} from '@/services';
import {useAccess} from '@/session/hooks';
import {cancelReminders, planReminders} from '../planReminders';

// Long enough for a receipt to open first, and for a burst of synced changes to count as one.
const SETTLE_MS = 1000;

/** Keeps the phone's alerts in step with the loans, whether or not anyone has unlocked it. */
export function Reminders({children}: {children: ReactNode}) {
  const {notifier} = useServices();
  const report = useCrashReport();
  const {language} = useTranslation().i18n;
  const {shop, access} = useAccess();
  const [permission, setPermission] = useState<NotifierPermission | null>(null);
  const [tapped, setTapped] = useState(false);

  useEffect(() => notifier.onTap(() => setTapped(true)), [notifier]);

  useEffect(() => {
    if (!shop || access === 'revoked') {
      cancelReminders(notifier).catch(report);
      return;
    }
    let timer: ReturnType<typeof setTimeout>;
    let planning = Promise.resolve();
    const planSoon = () => {
      notifier.permission().then(setPermission, report);
      clearTimeout(timer);
      timer = setTimeout(() => {
        planning = planning.then(() => planReminders(shop, notifier)).catch(report);
      }, SETTLE_MS);
    };
    planSoon();
    const waking = AppState.addEventListener('change', state => state === 'active' && planSoon());
    // Each unlock is an incident, so the plan also rolls forward on a phone that never sleeps.
    const stop = shop.store.onChange(
      changed => (changed.has('loans') || changed.has('business') || changed.has('incident')) && planSoon(),
    );
    return () => {
      clearTimeout(timer);
      waking.remove();
      stop();
    };
  }, [access, language, notifier, permission, report, shop]);

  const reminders = useMemo(
    () => ({
      permission,
      askPermission: () => notifier.askPermission().then(setPermission, report),
      tapped,
      settleTap: () => setTapped(false),
    }),
    [notifier, permission, report, tapped],
  );
  return <RemindersProvider value={reminders}>{children}</RemindersProvider>;
}
