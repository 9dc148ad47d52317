import {useDrawerStatus, type DrawerContentComponentProps} from '@react-navigation/drawer';
import {StackActions} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useCounter} from '@/session/hooks';
import {PINNED_GROWTH, space, themedStyles} from '@/theme';
import {Avatar, Button, Card, Icon, IconButton, Inline, Section, Stack, Tap, Text, useHasRoom} from '@/ui';
import {menu, type MenuRow} from './menu';

type Props = Pick<DrawerContentComponentProps, 'navigation'>;

const SLIDE_MS = 300;

/** Two share a line, so that the owner's whole menu fits a small phone. */
function Place({row, current, onPress}: {row: MenuRow; current: boolean; onPress(): void}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const paired = useHasRoom();
  const color = current ? 'accent' : 'text';
  return (
    <Tap onPress={onPress} style={[styles.place, paired && styles.half, current && styles.current]}>
      <Icon name={row.icon} color={color} />
      <Text variant="small" weight="medium" color={color} style={styles.fill}>
        {t(row.label)}
      </Text>
    </Tap>
  );
}

function Places({navigation}: Props) {
  const styles = useStyles();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const LockButton = useHasRoom() ? Button : IconButton;
  const {person, branch, may, isOn, lock} = useCounter();
  const isShown = ({permission, extra}: MenuRow) => (!permission || may(permission)) && (!extra || isOn(extra));
  const stack = navigation.getState().routes[0]?.state;
  const current = stack?.routes.at(-1)?.name ?? 'Home';

  // Each place opens straight over Home, so that Back always leads there.
  function open({route}: MenuRow) {
    navigation.closeDrawer();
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
    <View role="navigation" aria-label={t('navigation.menu')} style={[styles.fill, {paddingTop: insets.top}]}>
      <Inline style={styles.person}>
        <Avatar name={person.fields.name} />
        <View style={styles.fill}>
          <Text weight="semibold" numberOfLines={1} maxFontSizeMultiplier={PINNED_GROWTH}>
            {person.fields.name}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={PINNED_GROWTH}>
            {`${branch.fields.name} · ${t(`auth.role.${person.fields.role}`)}`}
          </Text>
        </View>
        <LockButton variant="tonal" icon="lock-outline" label={t('navigation.lock')} onPress={closeAndLock} />
      </Inline>
      <ScrollView>
        <Stack gap="xs" style={{paddingHorizontal: space.md, paddingBottom: insets.bottom + space.sm}}>
          {menu.map(({title, rows}) => (
            <Section key={title} title={t(title)}>
              <Card style={styles.places}>
                {rows.filter(isShown).map(row => (
                  <Place key={row.route} row={row} current={row.route === current} onPress={() => open(row)} />
                ))}
              </Card>
            </Section>
          ))}
        </Stack>
      </ScrollView>
    </View>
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
  return (open || wasOpen) && <Places navigation={navigation} />;
}

const useStyles = themedStyles(({size, radius, tint}) => ({
  fill: {flex: 1},
  person: {padding: space.md, paddingBottom: space.xs},
  places: {flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: space.xs},
  place: {
    width: '100%',
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    borderRadius: radius.md,
  },
  half: {width: '50%'},
  current: {backgroundColor: tint('accent')},
}));
