import {createContext} from 'react';
import {space} from '@/theme';

/** The room that whatever scrolls must leave at its end, for the floating action and the home bar. */
export const PageFoot = createContext<number>(space.xl);
