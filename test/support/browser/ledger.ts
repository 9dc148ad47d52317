import {expect} from '@playwright/test';
import type {Phone} from './phone';

export async function expectBalances(phone: Phone, opening: string, closing: string) {
  await expect(phone.text('Opening balance').locator('..')).toHaveText(`Opening balance${opening}`);
  await expect(phone.text('Closing balance').locator('..')).toHaveText(`Closing balance${closing}`);
}

export async function pickDay(phone: Phone, opener: RegExp, day: string) {
  await phone.tap(opener);
  await phone.field('Day').fill(day);
  await phone.tap('OK');
}

export const choose = (phone: Phone, name: string) => phone.page.getByRole('radio', {name, exact: true}).click();
