import type {ComponentType} from 'react';
import {HomeScreen} from '@/features/home/screens/HomeScreen';
import type {RouteName, ScreenProps} from './routes';

type Screens = {[Name in RouteName]?: ComponentType<ScreenProps<Name>>};

export const pages = {
  Home: HomeScreen,
} satisfies Screens;

/** These slide over the page that opened them. */
export const sheets = {} satisfies Screens;
