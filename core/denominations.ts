import type {Country} from './countries';
import type {Money} from './money';
import type {Fields} from './records';

/** The notes and coins that a drawer commonly holds, in whole units. */
const USUAL: Record<string, number[] | undefined> & Record<Country, number[]> = {
  IN: [500, 200, 100, 50, 20, 10, 5, 2, 1],
  AU: [100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1, 0.05],
  BD: [1000, 500, 200, 100, 50, 20, 10, 5, 2, 1],
  CA: [100, 50, 20, 10, 5, 2, 1, 0.25, 0.1, 0.05],
  DE: [200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1, 0.05, 0.02, 0.01],
  ID: [100_000, 50_000, 20_000, 10_000, 5000, 2000, 1000, 500, 200, 100],
  KE: [1000, 500, 200, 100, 50, 20, 10, 5, 1],
  MY: [100, 50, 20, 10, 5, 1, 0.5, 0.2, 0.1, 0.05],
  MX: [1000, 500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5],
  NP: [1000, 500, 100, 50, 20, 10, 5, 2, 1],
  NG: [1000, 500, 200, 100, 50, 20, 10, 5],
  PK: [5000, 1000, 500, 100, 50, 20, 10, 5, 2, 1],
  PH: [1000, 500, 200, 100, 50, 20, 10, 5, 1, 0.25],
  SG: [100, 50, 10, 5, 2, 1, 0.5, 0.2, 0.1, 0.05],
  ZA: [200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1],
  LK: [5000, 1000, 500, 100, 50, 20, 10, 5, 2, 1],
  TH: [1000, 500, 100, 50, 20, 10, 5, 2, 1],
  GB: [50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1, 0.05, 0.02, 0.01],
  US: [100, 50, 20, 10, 5, 1, 0.25, 0.1, 0.05, 0.01],
  ZZ: [1000, 500, 200, 100, 50, 20, 10, 5, 2, 1],
};

/** The owner's notes and coins, or the country's until the owner lists any. Largest first. */
export function denominationsOf({
  denominations,
  country,
}: Pick<Fields<'business'>, 'denominations' | 'country'>): Money[] {
  const usual = (USUAL[country] ?? USUAL.ZZ).map(units => Math.round(units * 100));
  return [...new Set(denominations.length > 0 ? denominations : usual)].sort((a, b) => b - a);
}
