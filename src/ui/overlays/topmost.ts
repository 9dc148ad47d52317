import {useEffect, useState} from 'react';

/** Makes a hook for something that every window has a place for. It is true in the place that was mounted last. */
export function topmostHook() {
  const places: ((topmost: boolean) => void)[] = [];
  const rank = () => places.forEach((setTopmost, index) => setTopmost(index === places.length - 1));

  return function useIsTopmost() {
    const [topmost, setTopmost] = useState(false);
    useEffect(() => {
      places.push(setTopmost);
      rank();
      return () => {
        places.splice(places.indexOf(setTopmost), 1);
        rank();
      };
    }, []);
    return topmost;
  };
}
