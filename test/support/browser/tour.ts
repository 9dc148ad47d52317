import {expect, type Page} from '@playwright/test';
import {en} from '@/i18n/en';
import type {Login} from './phone';
import type {Move, Stop} from './tourStops';

const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'switch'] as const;

const sentences = (words: object, path = ''): [key: string, sentence: string][] =>
  Object.entries(words).flatMap(([name, value]) =>
    typeof value === 'string' ? [[path + name, value.replace(/{{.*?}}/g, '*')]] : sentences(value, `${path}${name}.`),
  );
const ENGLISH = sentences(en);
const asPattern = (text: string) => text.replace(/[.+?^$()|[\]\\]/g, '\\$&').replaceAll('*', '.+');

/** Moves through the app as a person would, in the language whose `words` are given. */
export function tourOn(page: Page, words: object = en) {
  const translated = new Map(sentences(words));
  const menu = page.getByRole('navigation');
  const front = page.locator('[role="dialog"], body').last();

  function named(english: string) {
    const wordings = ENGLISH.filter(([, sentence]) => sentence === english).map(([key]) => translated.get(key)!);
    return new RegExp(wordings.length > 0 ? `^(${wordings.map(asPattern).join('|')})($|[ ,:])` : asPattern(english));
  }

  const loaded = () => expect(page.getByLabel(named('Loading')).filter({visible: true})).toHaveCount(0);

  async function make(move: Move) {
    if (typeof move === 'string') {
      const matches = CONTROLS.map(role => front.getByRole(role, {name: named(move)}));
      await matches
        .reduce((any, match) => any.or(match))
        .first()
        .click();
    } else {
      const box = front.getByLabel(named(move[0])).and(page.locator('input:visible, textarea:visible'));
      await box.first().fill(move[1]);
    }
    await (move === 'Open menu' ? expect(menu).toBeInViewport({ratio: 0.99}) : expect(menu).toBeHidden());
    await loaded();
  }

  return {
    async unlock({name, pin}: Login) {
      await page.getByRole('button', {name}).click({timeout: 90_000});
      await make(['PIN', pin]);
      await page.getByRole('button', {name: named('Open menu')}).waitFor();
    },
    async goHome() {
      while ((await page.title()) !== 'Home' || (await menu.isVisible())) {
        if (await page.getByRole('dialog').isVisible()) {
          await make('Close');
        } else if (await menu.isVisible()) {
          await make('Home');
        } else {
          await make((await page.getByRole('button', {name: named('Open menu')}).isVisible()) ? 'Open menu' : 'Back');
        }
      }
    },
    /** In a browser, React Navigation makes the route's name the page's title. */
    async reach([route, ...moves]: Stop) {
      for (const move of moves) {
        await make(move);
      }
      await expect(page).toHaveTitle(route);
      await loaded();
    },
  };
}
