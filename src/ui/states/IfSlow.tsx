import {useEffect, useState, type ReactNode} from 'react';
import {View} from 'react-native';

export const SLOW_MS = 250;

/** Most reads answer before a skeleton could be seen, and drawing one would only hold them up. */
export function IfSlow({children}: {children: ReactNode}) {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_MS);
    return () => clearTimeout(timer);
  }, []);
  return slow ? children : <View aria-busy />;
}
