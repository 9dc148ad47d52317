// iOS opens a window over another only from inside that one. So a sheet that can come at any moment has no fixed place.
import {createContext, useContext, type ReactNode} from 'react';
import {Covered} from './covered';
import {topmostHook} from './topmost';

const Waiting = createContext<ReactNode>(null);
const useIsTopmost = topmostHook();

function Place({children}: {children: ReactNode}) {
  return useIsTopmost() && <Waiting.Provider value={null}>{children}</Waiting.Provider>;
}

/** Goes before a window's content, so that the outlets of the windows inside it are mounted later. */
export function InterruptionOutlet() {
  const [sheet, covered] = [useContext(Waiting), useContext(Covered)];
  return sheet && !covered ? <Place>{sheet}</Place> : null;
}

/** Shows `sheet` above its children, and above any sheet that they have open. */
export function Interruption({sheet, children}: {sheet: ReactNode; children: ReactNode}) {
  return (
    <Waiting.Provider value={sheet}>
      <InterruptionOutlet />
      {children}
    </Waiting.Provider>
  );
}
