import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {withoutUserData} from '@core/crashReport';
import type {Fields, ShopRecord} from '@core/records';
import {noteIncident} from '@/session';
import {useShop, useStoreQuery} from '@/session/hooks';
import {useToday} from '@/session/providers/useToday';
import {homeFigures} from '@/store';
import {Button, GlowPage, Avatar, Stack, Text, BrandMark} from '@/ui';
import {PeopleList} from '../components/PeopleList';
import {PinEntry} from '../components/PinEntry';
import {ForgotPinScreen} from './seldomSeen';

interface Props {
  settings: Fields<'business'>;
  branch: ShopRecord<'branch'>;
  people: ShopRecord<'staff'>[];
  onPick(staffId: string): void;
  onUnlock(staffId: string): void;
}

/** Adds up the open loans while the PIN is being typed, so that Home opens with its figures. */
function ReadAhead({settings, branch}: Pick<Props, 'settings' | 'branch'>) {
  useStoreQuery(homeFigures, branch.id, useToday(branch.fields.timeZone), settings.graceDays);
  return null;
}

export function PinScreen({settings, branch, people, onPick, onUnlock}: Props) {
  const {t} = useTranslation();
  const shop = useShop();
  const [pickedId, pick] = useState<string | null>(null);
  const [forgot, setForgot] = useState(false);
  const person = people.find(({id}) => id === pickedId);

  if (!person) {
    return (
      <GlowPage>
        <BrandMark />
        <Stack gap="xs">
          <Text role="heading" variant="headline">
            {t('auth.pin.who')}
          </Text>
          <Text color="muted" numberOfLines={2}>{`${settings.name} · ${branch.fields.name}`}</Text>
        </Stack>
        <PeopleList
          people={people}
          onPick={id => {
            pick(id);
            onPick(id);
          }}
        />
      </GlowPage>
    );
  }

  const unlock = () => {
    onUnlock(person.id);
    noteIncident({shop, staffId: person.id, branchId: branch.id}, {kind: 'unlock', subjectId: person.id}).catch(
      (error: unknown) => shop.services.crashes.record(withoutUserData(error)),
    );
  };
  if (forgot) {
    return <ForgotPinScreen onDone={unlock} onCancel={() => setForgot(false)} />;
  }
  return (
    <GlowPage centred>
      <Stack align="center" gap="sm">
        <Avatar name={person.fields.name} size={80} />
        <Text role="heading" variant="headline" align="center" numberOfLines={2}>
          {t('auth.pin.greeting', {name: person.fields.name})}
        </Text>
        <Text color="muted">{t('auth.pin.enter')}</Text>
      </Stack>
      <ReadAhead settings={settings} branch={branch} />
      <PinEntry key={person.id} person={person} branchId={branch.id} onRight={unlock} />
      <Stack gap="xs" align="center">
        <Button variant="plain" label={t('auth.pin.someoneElse')} onPress={() => pick(null)} />
        {person.id === shop.identity.ownerId ? (
          <Button variant="plain" label={t('auth.forgot.link')} onPress={() => setForgot(true)} />
        ) : (
          <Text variant="small" color="muted" align="center">
            {t('auth.forgot.askOwner')}
          </Text>
        )}
      </Stack>
    </GlowPage>
  );
}
