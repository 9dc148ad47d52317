import {useQuery} from '@tanstack/react-query';
import {useState} from 'react';
import {devProcess} from '../browser/devProcess';
import {TIME_ZONE} from '../demo/diary';
import {LOGINS} from '../demo/logins';
import {DatePanel} from './DatePanel';
import {DemoLogins} from './DemoLogins';
import {Panel, Switch} from './parts';
import {Phone} from './Phone';

const SHOPS = {demo: 'Demo shop', empty: 'Empty business'};
const BACKENDS = {
  server: 'Running on the real server and PostgreSQL.',
  'stand-ins':
    'Running on stand-ins, which forget everything when stopped. Pairing, the device list and deleting a business need the real server: set DATABASE_URL.',
};

/** A choice that is kept in the page's address, so that it survives a reload. */
function useChoice(name: string) {
  const [value, setValue] = useState(new URLSearchParams(location.search).get(name));
  function choose(next: string) {
    const address = new URL(location.href);
    address.searchParams.set(name, next);
    history.replaceState(null, '', address);
    setValue(next);
  }
  return [value, choose] as const;
}

export function DevPage() {
  const {data: state, isError} = useQuery({queryKey: ['state'], queryFn: devProcess.state, refetchInterval: 1000});
  const [chosenShop, chooseShop] = useChoice('shop');
  const [phones, choosePhones] = useChoice('phones');
  const [panels, setPanels] = useState<HTMLElement | null>(null);
  const shop = chosenShop === 'empty' ? 'empty' : 'demo';
  const titles = phones === '2' ? ['First phone', 'Second phone'] : ['First phone'];
  const stopped = <p role="alert">The dev process is not answering. Start it again with npm run dev.</p>;
  if (!state) return isError ? stopped : null;
  const [latest] = state.codes;

  return (
    <div className={`desk phones-${titles.length}`}>
      <main>
        <p className="pointer">
          {shop === 'demo'
            ? `${LOGINS.owner.name}’s PIN is ${LOGINS.owner.pin}`
            : `Sign-in code: ${latest?.code ?? 'none yet'}`}
          <a href="#controls">Controls</a>
        </p>
        {titles.map((title, index) => (
          <Phone
            key={`${state.dataId}-${shop}-${index}`}
            title={title}
            device={`${shop}-${index + 1}`}
            clockLead={state.clockLead}
            panels={panels}
          />
        ))}
      </main>

      <div id="controls" className="controls">
        <aside className="shop" aria-label="Shop">
          <header>
            <h1>
              Pledgewell <span>dev page</span>
            </h1>
            {isError ? stopped : <p>{BACKENDS[state.backend]}</p>}
          </header>
          <Panel title="Business">
            <div className="row">
              {Object.entries(SHOPS).map(([name, label]) => (
                <button key={name} aria-pressed={name === shop} onClick={() => chooseShop(name)}>
                  {label}
                </button>
              ))}
            </div>
            {shop === 'demo' ? (
              <DemoLogins />
            ) : (
              <p>Sign in with any e-mail address. Unless SMTP_URL is set, the code appears below.</p>
            )}
            <Switch label="Second device" on={phones === '2'} onChange={on => choosePhones(on ? '2' : '1')} />
          </Panel>
          <Panel title="Latest sign-in code">
            {latest ? (
              <p>
                <output className="figure">{latest.code}</output> for {latest.email}
              </p>
            ) : (
              <p>None has been asked for yet.</p>
            )}
          </Panel>
          <DatePanel clockLead={state.clockLead} timeZone={shop === 'demo' ? TIME_ZONE : undefined} />
        </aside>
        <aside className="hardware" aria-label="Phones" ref={setPanels} />
      </div>
    </div>
  );
}
