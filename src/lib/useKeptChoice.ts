import {useEffect, useState} from 'react';
import {useServices} from './useServices';

// Lets a screen that opens again start on its choice, with no read in between.
const known = new Map<string, string>();

/** A filter or a sort order that this phone remembers. The first of `allowed` is the default. */
export function useKeptChoice<Value extends string>(name: string, allowed: readonly [Value, ...Value[]]) {
  const {preferences} = useServices();
  const [chosen, setChosen] = useState(known.get(name));
  useEffect(() => {
    void preferences
      .getItem(`choice.${name}`)
      .catch(() => null)
      .then(saved => {
        if (saved !== null && !known.has(name)) {
          known.set(name, saved);
        }
        setChosen(known.get(name));
      });
  }, [name, preferences]);

  function choose(value: Value) {
    known.set(name, value);
    setChosen(value);
    // If it cannot be stored, the choice still holds until the app closes.
    preferences.setItem(`choice.${name}`, value).catch(() => {});
  }
  return [allowed.find(value => value === chosen) ?? allowed[0], choose] as const;
}
