import {expect, type Page} from '@playwright/test';
import axe from 'axe-core';
import {en} from '@/i18n/en';

const UNFILLED = `\\b(${Object.keys(en).join('|')})\\.[a-z]\\w+|{{|\\b(undefined|NaN)\\b`;

/** What is wrong with the words and the controls in sight. */
export const layoutFlaws = (page: Page) =>
  page.evaluate(unfilled => {
    const flaws: string[] = [];
    const inSight = (element: Element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]');
    const inStrip = (element: Element | null): boolean =>
      element !== null && (getComputedStyle(element).overflowX === 'auto' || inStrip(element.parentElement));
    const controls = 'button, input, select, textarea, [role="tab"], [aria-checked]';

    for (const element of [...document.body.querySelectorAll('*')].filter(inSight)) {
      const label = element.getAttribute('aria-label') ?? '';
      // An icon is a character too, but neither a letter nor a digit.
      if (element.matches(controls) && !/[\p{L}\p{N}]/u.test(label || element.textContent!)) {
        flaws.push(`No label: ${element.outerHTML.slice(0, 120)}`);
      }
      if (new RegExp(unfilled).test(label)) {
        flaws.push(`Not put into words: ${label}`);
      }
      for (const text of [...element.childNodes].filter(node => node instanceof Text)) {
        const range = new Range();
        range.selectNode(text);
        const {left, right} = element.getBoundingClientRect();
        if ((left < -1 || right > innerWidth + 1) && !inStrip(element)) {
          flaws.push(`Off the side: ${text.data}`);
        }
        if (new RegExp(unfilled).test(text.data)) {
          flaws.push(`Not put into words: ${text.data}`);
        }
        for (const whole of text.data.matchAll(/[−+]?₹[\d,.]+\d|[\p{L}\p{M}]{4,}/gu)) {
          range.setStart(text, whole.index);
          range.setEnd(text, whole.index + whole[0].length);
          const lines = [...range.getClientRects()];
          if (lines.some(line => line.top > lines[0].top + lines[0].height / 2)) {
            flaws.push(`Broken in two: ${whole[0]}`);
          }
        }
      }
    }
    return flaws;
  }, UNFILLED);

const KEYBOARD_HEIGHT = 270;

/** A browser has no keyboard, so the window gives up its height while the last field has the focus. */
export async function expectFieldAboveKeyboard(page: Page, where: string) {
  const field = page.locator('[role="dialog"], body').last().getByRole('textbox').last();
  const isInSight = () =>
    field.evaluate(input => {
      const {right, top, height} = input.getBoundingClientRect();
      return document.elementFromPoint(right - 8, top + height / 2) === input;
    });
  if (await field.isVisible()) {
    const {width, height} = page.viewportSize()!;
    await field.focus();
    await page.setViewportSize({width, height: height - KEYBOARD_HEIGHT});
    await expect.poll(isInSight, `Under the keyboard: ${where}`).toBe(true);
    await page.setViewportSize({width, height});
  }
}

export async function seriousAxeFindings(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.addScriptTag({content: axe.source});
  }
  const {violations} = await page.evaluate(() =>
    (window as unknown as {axe: typeof axe}).axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
      reporter: 'no-passes',
      preload: false,
    }),
  );
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) => nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`));
}
