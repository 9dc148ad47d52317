import {useDeferredValue, type ReactNode} from 'react';

/** For what a screen opens with out of sight. It is drawn just after the rest, and gives way to a tap meanwhile. */
export function BelowTheFold({children}: {children: ReactNode}) {
  return useDeferredValue(true, false) && children;
}
