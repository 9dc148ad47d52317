import type {Fields} from './records';

/** A scheme's monthly rate for a loan of this size. */
export function schemeRate(scheme: Pick<Fields<'scheme'>, 'ratePct' | 'rateBands'>, principal: number) {
  const reached = scheme.rateBands.filter(band => principal >= band.from).sort((a, b) => b.from - a.from);
  return (reached[0] ?? scheme).ratePct;
}
