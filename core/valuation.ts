// What gold and silver are worth, and how much may be lent on goods.
import {divideRounded, parseDecimal, rateUnits, WHOLE_RATE, type Money} from './money';

/** Parts of pure metal in 10,000, so that 91.6% is 9160. */
type Fineness = number;
export const PURE = 10_000;

/** A carat grade is worth its hallmark: 22K is stamped 916, though 22/24 is a little more. */
const HALLMARKS = new Map([
  [24, 9990],
  [23, 9580],
  [22, 9160],
  [21, 8750],
  [20, 8330],
  [18, 7500],
  [14, 5850],
  [10, 4170],
  [9, 3750],
]);

export const USUAL_PURITIES = {
  gold: ['24K', '22K', '20K', '18K', '14K'],
  silver: ['999', '925', '900', '800'],
} as const;

type Read = {value: Fineness; problem?: undefined} | {value?: undefined; problem: 'badPurity'};

/** Reads 22K, 22 ct, 916, 0.916 and 91.6% as one grade. A bare number up to 24 is carats. */
export function parsePurity(text: string): Read {
  const [, number = '', unit] = /^(.*?)\s*(%|k|kt|ct|[ck]arats?)?$/i.exec(text.trim()) ?? [];
  const {value = 0} = parseDecimal(number, 4);
  const inCarats = unit ? unit !== '%' : value > 1 && value <= 24;
  const scale = unit === '%' ? 100 : ([1, 100, 1000].find(whole => value <= whole) ?? PURE);
  const fineness = inCarats
    ? (HALLMARKS.get(value) ?? Math.round((value * PURE) / 24))
    : Math.round((value * PURE) / scale);
  return fineness > 0 && fineness <= PURE ? {value: fineness} : {problem: 'badPurity'};
}

/** One spelling for a grade: 22K for gold, 925 for silver. */
export function purityName(fineness: Fineness, metal: 'gold' | 'silver') {
  const [carats] = [...HALLMARKS].find(([, hallmark]) => hallmark === fineness) ?? [];
  if (carats && metal === 'gold') {
    return `${carats}K`;
  }
  return fineness > 1000 ? String(fineness / 10) : `${fineness / 100}%`;
}

const milligrams = (grams: number) => Math.round(grams * 1000);

export const netWeightG = (grossG: number, stoneG: number | null) =>
  Math.max(0, milligrams(grossG) - milligrams(stoneG ?? 0)) / 1000;

interface Metal {
  weightG: number;
  stoneWeightG: number | null;
  fineness: Fineness;
}

/** `ratePerGram` is the price of pure metal. */
export function metalValue({weightG, stoneWeightG, fineness}: Metal, ratePerGram: Money): Money {
  const net = milligrams(netWeightG(weightG, stoneWeightG));
  return divideRounded(BigInt(net) * BigInt(fineness) * BigInt(ratePerGram), BigInt(1000 * PURE));
}

/** Rounded down, so that it never passes the owner's limit. */
export const mostToLend = (value: Money, loanToValuePct: number): Money =>
  Number((BigInt(value) * BigInt(rateUnits(loanToValuePct))) / BigInt(WHOLE_RATE));
