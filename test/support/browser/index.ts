import {test as base, expect, type BrowserContextOptions} from '@playwright/test';
import {scratchDatabase} from '../postgres';
import {startDevProcess, type DevProcess} from './devProcess';
import {keychainOf} from './keychain';
import {phoneOn, type Login, type Phone} from './phone';
import {foundShop, OWNER, startWorld, TIME_ZONE, type SeededShop, type World} from './world';

export {expect};
export type {Phone, SeededShop, World};
export {FIRST_DAY, OWNER} from './world';

interface Fixtures {
  world: World;
  shop: SeededShop;
  /** A phone out of its box, at the sign-in screen. */
  newPhone(options?: BrowserContextOptions): Promise<Phone>;
  /** A phone of `shop`, unlocked: the owner's, or a counter phone paired to the branch `pairedTo`. */
  openPhone(options?: BrowserContextOptions & {as?: Login; pairedTo?: string; locked?: boolean}): Promise<Phone>;
}

export const test = base.extend<Fixtures, {dev: DevProcess}>({
  dev: [
    async ({browserName: _}, provide) => {
      const database = await scratchDatabase();
      const dev = await startDevProcess(database.url);
      await provide(dev);
      await dev.stop();
      await database.drop();
    },
    {scope: 'worker', timeout: 120_000},
  ],

  world: async ({dev}, provide) => provide(await startWorld(dev)),

  shop: async ({world}, provide) => {
    const shop = await foundShop(world);
    await provide(shop);
    await shop.device.close();
  },

  // Any error on a page fails the test. A refused or cut request is no such error.
  newPhone: async ({browser, dev, world}, provide) => {
    const errors: string[] = [];
    await provide(async options => {
      const page = await browser.newPage({
        viewport: {width: 390, height: 844},
        timezoneId: TIME_ZONE,
        reducedMotion: 'reduce',
        ...options,
      });
      page.on('pageerror', error => errors.push(error.stack ?? error.message));
      page.on(
        'console',
        line =>
          line.type() === 'error' && !line.text().startsWith('Failed to load resource') && errors.push(line.text()),
      );
      await page.goto(`${dev.origin}/phone.html?device=test`, {timeout: 90_000});
      await page.waitForFunction(() => window.handset);
      world.phones.push(phoneOn(page, OWNER));
      return world.phones.at(-1)!;
    });
    await Promise.all(world.phones.map(({page}) => page.close()));
    expect(errors).toEqual([]);
  },

  openPhone: async ({dev, world, shop, newPhone}, provide) =>
    provide(async ({as = OWNER, pairedTo, locked, ...options} = {}) => {
      const localStorage = [await keychainOf(dev, world, shop, pairedTo)];
      const phone = await newPhone({
        ...options,
        storageState: {cookies: [], origins: [{origin: dev.origin, localStorage}]},
      });
      if (!locked) {
        await phone.unlock(as);
      }
      return phone;
    }),
});
