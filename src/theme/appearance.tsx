import {createContext, useContext, useEffect, useMemo, useState, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {themes, type Theme} from './themes';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

const PREFERENCE = 'appearance';

interface Choice {
  appearance: Appearance;
  setAppearance(next: Appearance): Promise<void>;
}

interface Props {
  storage: {getItem(name: string): Promise<string | null>; setItem(name: string, value: string): Promise<void>};
  children: ReactNode;
}

const CurrentTheme = createContext(themes.light);
const CurrentChoice = createContext<Choice>({appearance: 'system', setAppearance: async () => {}});

/** Shows its children once the saved choice is known, so that a dark phone never flashes light. */
export function AppearanceProvider({storage, children}: Props) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [chosen, setChosen] = useState<Appearance | null>(null);
  useEffect(() => {
    void storage
      .getItem(PREFERENCE)
      .catch(() => null)
      .then(saved => setChosen(APPEARANCES.find(name => name === saved) ?? 'system'));
  }, [storage]);

  const appearance = chosen ?? 'system';
  const choice = useMemo<Choice>(
    () => ({
      appearance,
      setAppearance(next) {
        setChosen(next);
        return storage.setItem(PREFERENCE, next);
      },
    }),
    [appearance, storage],
  );
  return (
    <CurrentChoice.Provider value={choice}>
      <CurrentTheme.Provider value={themes[appearance === 'system' ? system : appearance]}>
        {chosen && children}
      </CurrentTheme.Provider>
    </CurrentChoice.Provider>
  );
}

export const useTheme = (): Theme => useContext(CurrentTheme);
export const useAppearance = () => useContext(CurrentChoice);
