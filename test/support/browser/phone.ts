import {expect, type Page} from '@playwright/test';
import type {HandsetState, Output} from '../../../dev/browser/handset';

export interface Login {
  name: string;
  pin: string;
}

/** A pretend phone in a page of its own. Its finders match only what is in sight, and whole words unless given a pattern. */
export function phoneOn(page: Page, login: Login) {
  const seen = {visible: true};
  const button = (name: string | RegExp) => page.getByRole('button', {name, exact: true});
  const field = (label: string | RegExp) => page.getByLabel(label, {exact: true}).filter(seen);
  const set = (change: Partial<HandsetState>) => page.evaluate(next => window.handset!.set(next), change);
  const outputs = (kind: Output['kind']) =>
    page.evaluate(wanted => window.handset!.state().outputs.filter(output => output.kind === wanted), kind);

  const phone = {
    page,
    button,
    field,
    set,
    outputs,
    text: (text: string | RegExp) => page.getByText(text, {exact: true}).filter(seen).first(),
    heading: (name: string | RegExp) => page.getByRole('heading', {name, exact: true}).first(),
    /** A row or a card that can be tapped, by a part of its words. */
    row: (words: string | RegExp) => page.getByRole('button').filter({hasText: words}).first(),
    tap: (name: string | RegExp) => button(name).last().click(),
    airplaneMode: (airplaneMode: boolean) => set({airplaneMode}),

    async unlock({name, pin} = login) {
      login = {name, pin};
      await expect(phone.heading('Who is at the counter?')).toBeVisible({timeout: 60_000});
      await phone.row(name).click();
      await field('PIN').fill(pin);
      await expect(page.getByText('Enter your PIN', {exact: true})).toBeHidden();
    },
    async restart() {
      await page.reload();
      await phone.unlock();
    },
    /** From a screen that has the menu button. */
    async open(menuRow: string) {
      await phone.tap('Open menu');
      await page.getByRole('navigation').getByRole('button', {name: menuRow, exact: true}).click();
      await expect(page.getByRole('navigation')).toBeHidden();
    },
    /** From Home: searches, and opens the result that holds `words`. */
    async find(typed: string, words: string | RegExp = typed) {
      await phone.tap(/^Search/);
      await page.getByRole('searchbox').fill(typed);
      await phone.row(words).click();
    },
    /** The newest file that was saved, shared or printed. */
    async lastFile(kind: Output['kind'] = 'saved') {
      await expect.poll(async () => (await outputs(kind)).length, {timeout: 60_000}).toBeGreaterThan(0);
      const [{file}] = await outputs(kind);
      const bytes = await page.evaluate(async url => new Uint8Array(await (await fetch(url)).arrayBuffer()), file!.url);
      return {...file!, bytes};
    },
  };
  return phone;
}
export type Phone = ReturnType<typeof phoneOn>;
