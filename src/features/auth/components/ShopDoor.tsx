import {useQuery} from '@tanstack/react-query';
import {startTransition, useCallback, useDeferredValue, useState, type ComponentType} from 'react';
import {Keyboard, StyleSheet, View} from 'react-native';
import {FormatProvider} from '@/lib/useFormat';
import {chosenBranchId, holdsBranch, peopleAt} from '@/session';
import {useShop, useStoreQuery, useSyncFact} from '@/session/hooks';
import {OpenCounter} from '@/session/providers/OpenCounter';
import {shopDirectory} from '@/store';
import {Covered} from '@/ui';
import {DownloadScreen} from '../screens/DownloadScreen';
import {OpeningScreen} from '../screens/OpeningScreen';
import {PinScreen} from '../screens/PinScreen';
import {SetUpScreen} from '../screens/seldomSeen';
import {useIdleLock} from '../useIdleLock';

export interface DoorProps {
  /** The screens behind the lock. They are loaded once it is showing, while someone picks their name. */
  loadScreens(): Promise<ComponentType>;
}

function Unlocking({loadScreens}: DoorProps) {
  const shop = useShop();
  const directory = useStoreQuery(shopDirectory).data;
  const chosen = useStoreQuery(chosenBranchId).data;
  const {data: Screens} = useQuery({
    queryKey: ['screens'],
    queryFn: loadScreens,
    enabled: useDeferredValue(directory !== undefined && chosen !== undefined),
    staleTime: Infinity,
    throwOnError: true,
  });
  const [{staffId, locked}, setWorking] = useState({staffId: '', locked: true});
  // Until someone has worked, Home is built behind the lock for whoever is typing their PIN.
  const [expectedId, setExpectedId] = useState('');
  const expect = (id: string) => startTransition(() => setExpectedId(id));
  const unlock = (id: string) => setWorking({staffId: id, locked: false});
  const lock = useCallback(() => {
    Keyboard.dismiss();
    setWorking(working => ({...working, locked: true}));
  }, []);
  const noteUse = useIdleLock(!locked, lock);

  const branchId = chosen && holdsBranch(shop, chosen) ? chosen : shop.identity.branchId;
  const branch = directory?.branches.find(({id}) => id === branchId) ?? directory?.branches[0];
  if (!directory || !branch || chosen === undefined) {
    return <OpeningScreen />;
  }
  const owner = directory.people.find(({id}) => id === shop.identity.ownerId);
  if (owner?.fields.pinHash === '') {
    return <SetUpScreen onDone={() => unlock(owner.id)} />;
  }

  const people = peopleAt(directory, branch.id);
  const person = people.find(({id}) => id === (staffId || expectedId));
  // Someone deactivated or moved in mid-shift must enter their PIN again if they come back.
  if (!person && !locked) {
    setWorking({staffId: '', locked: true});
  }
  const {currency, grouping} = directory.settings;
  return (
    <FormatProvider currency={currency} grouping={grouping} timeZone={branch.fields.timeZone}>
      {person && (
        // Kept mounted behind the lock, so the same person finds a half-filled form as they left it.
        <View
          key={`${person.id} ${person.fields.role} ${branch.id}`}
          style={locked ? styles.hidden : styles.shown}
          onTouchStart={noteUse}
          onPointerDown={noteUse}
          onFocus={noteUse}>
          <Covered.Provider value={locked}>
            <OpenCounter directory={directory} person={person} branch={branch} lock={lock}>
              {Screens ? <Screens /> : <OpeningScreen />}
            </OpenCounter>
          </Covered.Provider>
        </View>
      )}
      {locked && (
        <PinScreen settings={directory.settings} branch={branch} people={people} onPick={expect} onUnlock={unlock} />
      )}
    </FormatProvider>
  );
}

export function ShopDoor(props: DoorProps) {
  return useSyncFact(status => status.ready) ? <Unlocking {...props} /> : <DownloadScreen />;
}

const styles = StyleSheet.create({shown: {flex: 1}, hidden: {display: 'none'}});
