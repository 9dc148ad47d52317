import {expect} from '@playwright/test';
import type {Phone} from './phone';

export async function chooseDay(phone: Phone, label: string, day: string) {
  await phone.tap(new RegExp(`^${label},`));
  await phone.field('Day').fill(day);
  await phone.tap('OK');
}

/** A line of a summary, by its label. */
export const line = (phone: Phone, label: string | RegExp) => phone.text(label).locator('../..');

export const choose = (phone: Phone, name: string) => phone.page.getByRole('radio', {name, exact: true}).click();

export async function fillItem(phone: Phone, description: string, value: string) {
  await expect(phone.field('Description')).toBeEmpty();
  await phone.field('Description').fill(description);
  await phone.field('Appraised value').fill(value);
}

/** From the form's first step to its terms, for Ravi Menon and one chain. */
export async function reachTerms(phone: Phone, value = '20000') {
  await phone.row('Ravi Menon').click();
  await fillItem(phone, 'Gold chain', value);
  await phone.tap('Next');
}
