import {expect} from '@playwright/test';
import type {Phone} from './phone';

export async function fromMenu(phone: Phone, item: string) {
  await phone.tap('More actions');
  await phone.page.getByRole('dialog').getByRole('button').filter({hasText: item}).click();
}

export const openTab = (phone: Phone, name: string) => phone.page.getByRole('tab', {name}).click();

/** The topmost line of figures with this label ends in this value. */
export const expectLine = (phone: Phone, label: string, value: string) =>
  expect(
    phone.page.getByText(label, {exact: true}).filter({visible: true}).last().locator('xpath=../../*[last()]'),
  ).toHaveText(value);

export async function expectTexts(phone: Phone, ...texts: (string | RegExp)[]) {
  for (const text of texts) {
    await expect(phone.text(text)).toBeVisible();
  }
}

/** Reads the receipt that has just opened, and closes it. */
export async function expectReceipt(phone: Phone, ...texts: (string | RegExp)[]) {
  await expect(phone.button('Done')).toBeVisible();
  await expectTexts(phone, ...texts);
  await phone.tap('Done');
}

export async function giveReason(phone: Phone, reason: string, confirm: string) {
  await phone.field('Reason').fill(reason);
  await phone.page.getByRole('dialog').getByRole('button', {name: confirm, exact: true}).click();
}
