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
import {devMailer, fingerprint, realServer} from './host/realServer';
import {standInServer} from './standIns';

const KEPT_CODES = 20;

runUntilStopped(async () => {
  const {values} = parseArgs({options: {pages: {type: 'string', default: 'live'}}});
  const source = z.enum(['live', 'fixed', 'built']).parse(values.pages);
  const databaseUrl = process.env.DATABASE_URL;
  const clock = movableClock();
  let codes: SentCode[] = [];
  const showCode = (sent: SentCode) => {
    codes = [sent, ...codes].slice(0, KEPT_CODES);
  };

  const api = databaseUrl
    ? await realServer({databaseUrl, mailer: devMailer(showCode), now: clock.now, limits: NO_RATE_LIMITS})
    : await standInServer({now: clock.now, showCode});
  const backend = databaseUrl ? 'server' : 'stand-ins';
  const dataId = `${backend}-${databaseUrl ? fingerprint(databaseUrl) : randomUUID()}`;
  const state = (): DevState => ({dataId, backend, clockLead: clock.lead(), codes});

  const printShop = openPrintShop();
  async function openDemo(): Promise<void> {
    const server = {url: `${pages.address}api`, codeFor: (email: string) => latestCode(state(), email)};
    const {device, isNew} = await openDemoShop({server, clock, photograph: printShop.photograph});
    // Only the device that did the shop's work stays on the owner's list.
    await (isNew ? device.close() : device.account.signOut());
  }
  const controls = controlRoutes({clock, pdf: printShop, state, openDemo});
  await Promise.all([api.ready(), controls.ready()]);
  const pages = await servePages({
    port: portSetting(),
    source,
    mounts: {'/dev': controls.routing, '/api': api.routing},
  });
  console.log(
    databaseUrl
      ? 'Running on the real server and PostgreSQL.'
      : 'Running on stand-ins for sign-in, sync and photos, which forget everything when stopped. Set DATABASE_URL to run the real server.',
  );
  console.log(`The demo shop's owner is ${LOGINS.owner.name}, with PIN ${LOGINS.owner.pin}.`);
  console.log(`Pledgewell is at ${pages.address}`);
  return () => Promise.all([pages.close(), printShop.close(), api.close()]);
});
