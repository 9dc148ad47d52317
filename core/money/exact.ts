// Products of an amount and a rate pass 2^53, so they are taken as BigInt and rounded once.

/** A whole number of hundredths: paise, cents. */
export type Money = number;

export const HUNDREDTHS = 100;

/** A rate has four decimals, so this many of its smallest steps make 100%. */
export const WHOLE_RATE = 1_000_000;

export const rateUnits = (ratePct: number) => Math.round(ratePct * (WHOLE_RATE / 100));

/** Rounds half up, away from zero. The divisor is positive. */
export function divideRounded(dividend: bigint, divisor: bigint): number {
  const half = dividend < 0n ? -divisor : divisor;
  return Number((2n * dividend + half) / (2n * divisor));
}

/** amount × part / whole, all whole numbers. */
const proportion = (amount: Money, part: number, whole: number): Money =>
  divideRounded(BigInt(amount) * BigInt(part), BigInt(whole));

export const percentOf = (amount: Money, pct: number): Money => proportion(amount, rateUnits(pct), WHOLE_RATE);

export const sum = (amounts: readonly Money[]): Money => amounts.reduce((total, amount) => total + amount, 0);

/** Divides an amount by weights. No part is more than is left, and the last takes the rest, so they add up. */
export function apportion(amount: Money, weights: readonly number[]): Money[] {
  const whole = sum(weights);
  let left = amount;
  return weights.map((weight, index) => {
    const part = index === weights.length - 1 ? left : Math.min(left, whole && proportion(amount, weight, whole));
    left -= part;
    return part;
  });
}
