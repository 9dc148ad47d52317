import type {Services} from '@/services';
import {openAccount} from '@/sync';
import {DEMO_EMAIL} from '../demo/logins';
import {latestCode} from '../devState';
import {devProcess} from './devProcess';

/** Signs a phone in to the demo shop as its owner would. Phones take turns, since a new code cancels the last. */
export const signInToDemo = (services: Services) =>
  navigator.locks.request('demo sign-in', async () => {
    await devProcess.openDemo();
    const account = await openAccount(services);
    await account.requestCode(DEMO_EMAIL);
    await account.signIn(DEMO_EMAIL, latestCode(await devProcess.state(), DEMO_EMAIL));
    await account.close();
    await services.notifier.askPermission();
  });
