import {createDrawerNavigator, type DrawerContentComponentProps} from '@react-navigation/drawer';
import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo, type ComponentType} from 'react';
import {useWindowDimensions} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '@/theme';
import type {RouteName, Routes} from './routes';
import {pages, sheets} from './screens';
import {SideMenu} from './SideMenu';

const Drawer = createDrawerNavigator();
const Stack = createNativeStackNavigator<Routes>();

const listed = (screens: object) =>
  (Object.entries(screens) as [RouteName, ComponentType][]).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component} />
  ));

function Pages() {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator initialRouteName="Home" screenOptions={{headerShown: false, animation}}>
      {listed(pages)}
      <Stack.Group screenOptions={{presentation: 'containedTransparentModal', animation: 'none'}}>
        {listed(sheets)}
      </Stack.Group>
    </Stack.Navigator>
  );
}

const drawMenu = ({navigation}: DrawerContentComponentProps) => <SideMenu navigation={navigation} />;

export function Navigator() {
  const {dark, colors, space} = useTheme();
  const {width, fontScale} = useWindowDimensions();
  const theme = useMemo(() => {
    const {accent: primary, page, text, border, danger: notification} = colors;
    return {...DefaultTheme, dark, colors: {primary, background: page, card: page, text, border, notification}};
  }, [colors, dark]);
  return (
    <NavigationContainer theme={theme}>
      <Drawer.Navigator
        drawerContent={drawMenu}
        screenOptions={{
          headerShown: false,
          drawerType: 'front',
          drawerStyle: {width: Math.min(320 * Math.max(fontScale, 1), width - space.xl)},
          swipeEdgeWidth: 0,
        }}>
        <Drawer.Screen name="Pages" component={Pages} />
      </Drawer.Navigator>
    </NavigationContainer>
  );
}
