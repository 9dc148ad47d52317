import {createContext} from 'react';

/** True around screens that stay mounted behind the PIN lock, whose sheets must not show above it. */
export const Covered = createContext(false);
