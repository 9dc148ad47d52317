import {readFileSync} from 'node:fs';
import {LOGINS} from '../../dev/demo/logins';
import {expect, test} from '../support/browser';
import {leaveConflicts} from '../support/browser/demoShop';
import {layoutFlaws, seriousAxeFindings} from '../support/browser/flaws';
import {tourOn} from '../support/browser/tour';
import {WALKS} from '../support/browser/tourStops';

test('the tour stops at every route', () => {
  // Routes is a type, and the screens that it names load only in an app.
  const source = readFileSync(require.resolve('../../src/navigation/routes.ts'), 'utf8');
  const routes = source.match(/(?<=^ {2})[A-Z]\w+(?=:)/gm);
  expect(new Set(Object.values(WALKS).flatMap(stops => stops.map(([route]) => route)))).toEqual(new Set(routes));
});

test('every screen fits a small phone, is put into words, and can be read aloud', async ({dev, world, newPhone}) => {
  test.slow();
  await dev.openDemo();
  await leaveConflicts(world);
  const {page} = await newPhone({viewport: {width: 360, height: 640}});
  const tour = tourOn(page);
  await page.goto(`${dev.origin}/phone.html?device=demo-1`);
  await tour.unlock(LOGINS.owner);

  for (const [turn, [name, stops]] of Object.entries(WALKS).entries()) {
    await test.step(name, async () => {
      await page.emulateMedia({colorScheme: turn % 2 ? 'dark' : 'light'});
      await tour.goHome();
      for (const stop of stops) {
        await tour.reach(stop);
        expect.soft([...(await layoutFlaws(page)), ...(await seriousAxeFindings(page))], stop.join(' › ')).toEqual([]);
      }
    });
  }
});
