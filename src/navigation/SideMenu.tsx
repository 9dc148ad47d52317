import {useDrawerStatus, type DrawerContentComponentProps} from '@react-navigation/drawer';
import {StackActions} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useCounter} from '@/session/hooks';
import {space} from '@/theme';
import {Avatar, Row, RowGroup, Section, Stack} from '@/ui';
import {menu, type MenuRow} from './menu';

type Props = Pick<DrawerContentComponentProps, 'navigation'>;

const SLIDE_MS = 300;

function Rows({navigation}: Props) {
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const {person, branch, may, isOn, lock} = useCounter();
  const isShown = ({permission, extra}: MenuRow) => (!permission || may(permission)) && (!extra || isOn(extra));

  // Each place opens straight over Home, so that Back always leads there.
  function open({route}: MenuRow) {
    navigation.closeDrawer();
    const stack = navigation.getState().routes[0]?.state;
    if (stack?.index) {
      // An action reaches a navigator inside the drawer only if it names it.
      navigation.dispatch({...StackActions.popToTop(), target: stack.key});
    }
    navigation.navigate('Pages', {screen: route});
  }

  function closeAndLock() {
    navigation.closeDrawer();
    lock();
  }

  return (
    <ScrollView role="navigation" aria-label={t('navigation.menu')}>
      <Stack style={{padding: space.md, paddingTop: insets.top + space.md, paddingBottom: insets.bottom + space.lg}}>
        <RowGroup>
          <Row
            leading={<Avatar name={person.fields.name} />}
            title={person.fields.name}
            subtitle={`${t(`auth.role.${person.fields.role}`)} · ${branch.fields.name}`}
          />
          <Row icon="lock-outline" title={t('navigation.lock')} chevron={false} onPress={closeAndLock} />
        </RowGroup>
        {menu.map(({title, rows}) => (
          <Section key={title} title={t(title)}>
            <RowGroup>
              {rows.filter(isShown).map(row => (
                <Row key={row.route} icon={row.icon} title={t(row.label)} onPress={() => open(row)} />
              ))}
            </RowGroup>
          </Section>
        ))}
      </Stack>
    </ScrollView>
  );
}

/** Drawn only while the drawer is in sight, which keeps it out of the app's start and a screen reader's way. */
export function SideMenu({navigation}: Props) {
  const open = useDrawerStatus() === 'open';
  const [wasOpen, setWasOpen] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setWasOpen(open), open ? 0 : SLIDE_MS);
    return () => clearTimeout(timer);
  }, [open]);
  return (open || wasOpen) && <Rows navigation={navigation} />;
}
