import {DEFAULT_SCHEME} from '@core/loans';
import {HUNDREDTHS} from '@core/money';
import type {SchemeTerms} from '@core/records';
import type {Translate} from '@/i18n';
import {present} from '@/lib/present';

/** How a loan's interest is charged, in sentences that a customer can follow. */
export function schemeInWords(t: Translate, ratePct: number, scheme: SchemeTerms | null): string[] {
  const {counting, blockDays, minimumDays, firstMonthInAdvance, rateSteps, roundDownTo} = scheme ?? DEFAULT_SCHEME;
  return present([
    t('paper.scheme.rate', {rate: ratePct}),
    t(`paper.scheme.${counting}`, {days: blockDays}),
    minimumDays > 0 && t('paper.scheme.minimum', {count: minimumDays}),
    firstMonthInAdvance && t('paper.scheme.advance'),
    ...rateSteps.map(({afterDays, ratePct: rate}) =>
      afterDays === null ? t('paper.scheme.stepAtDue', {rate}) : t('paper.scheme.step', {rate, day: afterDays}),
    ),
    roundDownTo > 0 && t('paper.scheme.rounding', {unit: roundDownTo * HUNDREDTHS}),
  ]);
}
