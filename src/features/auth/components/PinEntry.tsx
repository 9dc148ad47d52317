import {useQuery} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import type {ShopRecord} from '@core/records';
import {useServices} from '@/lib/useServices';
import {checkPin, lockoutLeft} from '@/session';
import {useAttempt, useShop} from '@/session/hooks';
import {CodeEntry, Notice} from '@/ui';

interface Props {
  person: ShopRecord<'staff'>;
  branchId: string;
  onRight(): void;
}

function minutesAndSeconds(ms: number) {
  const seconds = Math.ceil(ms / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Asks for one person's PIN, and counts down while they are locked out. */
export function PinEntry({person, branchId, onRight}: Props) {
  const {t} = useTranslation();
  const shop = useShop();
  const {haptics} = useServices();
  const [pin, setPin] = useState('');
  const [triesLeft, setTriesLeft] = useState<number | null>(null);
  const lockout = useQuery({
    queryKey: ['lockout', person.id, person.fields.pinSalt],
    queryFn: () => lockoutLeft(shop, person),
    refetchInterval: query => (query.state.data ? 1000 : false),
    gcTime: 0,
  });
  const check = useAttempt(
    (_, guess: {pin: string; triesLeft: number | null}) => checkPin(shop, {person, branchId, pin: guess.pin}),
    {
      onDone(outcome) {
        setTriesLeft(outcome.status === 'wrong' ? outcome.triesLeft : null);
        if (outcome.status === 'right') {
          onRight();
        } else {
          haptics.failure();
          void lockout.refetch();
        }
      },
    },
  );
  // Above another sheet, the focus can be had only once this one's window is open.
  const cells = useRef<TextInput>(null);
  useEffect(() => {
    const frame = requestAnimationFrame(() => cells.current?.focus());
    return () => cancelAnimationFrame(frame);
  }, []);

  if (lockout.data) {
    const values = {name: person.fields.name, wait: minutesAndSeconds(lockout.data)};
    return <Notice tone="danger" message={t('auth.pin.lockedOut', values)} />;
  }
  return (
    <CodeEntry
      ref={cells}
      label={t('auth.pin.label')}
      length={person.fields.pinLength}
      value={pin}
      onChange={setPin}
      onFilled={filled => check.run({pin: filled, triesLeft}).then(() => setPin(''))}
      error={triesLeft === null ? undefined : t('auth.pin.wrong', {count: triesLeft})}
    />
  );
}
