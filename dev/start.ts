// `npm run dev`: the app in a browser, with a backend behind it.
import {randomUUID} from 'node:crypto';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {NO_RATE_LIMITS} from '../server/limits';
import {openDemoShop} from './demo';
import {LOGINS} from './demo/logins';
import {latestCode, type DevState, type SentCode} from './devState';
import {movableClock} from './host/clock';
import {controlRoutes} from './host/controls';
import {servePages} from './host/pages';
import {openPrintShop} from './host/printShop';
import {portSetting, runUntilStopped} from './host/program';
import {standInServer} from './standIns';

const KEPT_CODES = 20;

async function openBackend(now: () => number, showCode: (sent: SentCode) => void) {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) {
    return {backend: 'stand-ins', dataName: randomUUID(), api: await standInServer({now, showCode})} as const;
  }
  // Its libraries are slow to load, and the stand-ins need none of them.
  const {devMailer, fingerprint, realServer} = await import('./host/realServer');
  const api = await realServer({databaseUrl, mailer: devMailer(showCode), now, limits: NO_RATE_LIMITS});
  return {backend: 'server', dataName: fingerprint(databaseUrl), api} as const;
}

runUntilStopped(async () => {
  const {values} = parseArgs({options: {pages: {type: 'string', default: 'live'}}});
  const source = z.enum(['live', 'fixed', 'built']).parse(values.pages);
  const clock = movableClock();
  let codes: SentCode[] = [];
  const showCode = (sent: SentCode) => {
    codes = [sent, ...codes].slice(0, KEPT_CODES);
  };

  const {backend, dataName, api} = await openBackend(clock.now, showCode);
  const dataId = `${backend}-${dataName}`;
  const state = (): DevState => ({dataId, backend, clockLead: clock.lead(), codes});

  const printShop = openPrintShop();
  async function buildDemo(): Promise<void> {
    const server = {url: `${pages.address}api`, codeFor: (email: string) => latestCode(state(), email)};
    const {device, isNew} = await openDemoShop({server, clock, photograph: printShop.photograph});
    // Only the device that did the shop's work stays on the owner's list.
    await (isNew ? device.close() : device.account.signOut());
  }
  let demo: Promise<void> | undefined;
  const openDemo = () => (demo ??= buildDemo());
  const controls = controlRoutes({clock, pdf: printShop, state, openDemo});
  await Promise.all([api.ready(), controls.ready()]);
  const pages = await servePages({
    port: portSetting(),
    source,
    mounts: {'/dev': controls.routing, '/api': api.routing},
  });
  console.log(
    backend === 'server'
      ? 'Running on the real server and PostgreSQL.'
      : 'Running on stand-ins for sign-in, sync and photos, which forget everything when stopped. Set DATABASE_URL to run the real server.',
  );
  console.log(`The demo shop's owner is ${LOGINS.owner.name}, with PIN ${LOGINS.owner.pin}.`);
  console.log(`Pledgewell is at ${pages.address}`);
  if (source === 'live') {
    // It is ready by the time the page has been opened. A phone that asks for it is told of any failure.
    void Promise.allSettled([openDemo()]);
  }
  return () => Promise.all([pages.close(), printShop.close(), api.close()]);
});
