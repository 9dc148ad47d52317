import {readFileSync} from 'node:fs';
import {hi} from '@/i18n/hi';
import {LOGINS} from '../../dev/demo/logins';
import {expect, test} from '../support/browser';
import {leaveConflicts} from '../support/browser/demoShop';
import {expectFieldAboveKeyboard, layoutFlaws, seriousAxeFindings} from '../support/browser/flaws';
import {tourOn} from '../support/browser/tour';
import {WALKS} from '../support/browser/tourStops';

test('the tour stops at every route', () => {
  // Routes is a type, and the screens that it names load only in an app.
  const source = readFileSync(require.resolve('../../src/navigation/routes.ts'), 'utf8');
  const routes = source.match(/(?<=^ {2})[A-Z]\w+(?=:)/gm);
  expect(new Set(Object.values(WALKS).flatMap(stops => stops.map(([route]) => route)))).toEqual(new Set(routes));
});

test('every screen fits a small phone, is put into words, and can be read aloud', async ({dev, world, newPhone}) => {
  test.setTimeout(600_000);
  await dev.openDemo();
  await leaveConflicts(world);
  const {page} = await newPhone({viewport: {width: 360, height: 640}});
  const english = tourOn(page);
  await page.goto(`${dev.origin}/phone.html?device=demo-1`);
  await english.unlock(LOGINS.owner);

  async function walkAll(tour: typeof english, look: (where: string) => Promise<void>) {
    for (const [turn, [name, stops]] of Object.entries(WALKS).entries()) {
      await test.step(name, async () => {
        await page.emulateMedia({colorScheme: turn % 2 ? 'dark' : 'light'});
        await tour.goHome();
        for (const stop of stops) {
          await tour.reach(stop);
          await look(stop.join(' › '));
        }
      });
    }
    await tour.goHome();
  }

  await walkAll(english, async where => {
    expect.soft([...(await layoutFlaws(page)), ...(await seriousAxeFindings(page))], where).toEqual([]);
    await expectFieldAboveKeyboard(page, where);
  });

  // A browser has no text size. This width leaves the words as little room as text that is enlarged by 30%.
  await english.reach(['Settings', 'Open menu', 'Settings', 'हिन्दी']);
  await page.setViewportSize({width: 280, height: 640});
  await walkAll(tourOn(page, hi), async where => {
    expect.soft(await layoutFlaws(page), `In Hindi, with little room: ${where}`).toEqual([]);
  });
});
