import {useLayoutEffect, useRef, useState} from 'react';

const BETWEEN_LETTERS_MS = 400;

/**
 * Whether a list may turn to the rows beyond those in sight. A new list does as soon as it is painted. After a search
 * or a filter, which changes `contentKey`, it first waits to see whether another follows.
 */
export function useSettled(hasRows: boolean, contentKey: string | undefined) {
  const [settledKey, setSettledKey] = useState<string | undefined | null>(null);
  const firstKey = useRef(contentKey);
  useLayoutEffect(() => {
    const settle = () => setSettledKey(hasRows ? contentKey : null);
    if (contentKey === firstKey.current) {
      const frame = requestAnimationFrame(settle);
      return () => cancelAnimationFrame(frame);
    }
    const timer = setTimeout(settle, BETWEEN_LETTERS_MS);
    return () => clearTimeout(timer);
  }, [hasRows, contentKey]);
  return {settled: settledKey === contentKey, settle: () => setSettledKey(contentKey)};
}
