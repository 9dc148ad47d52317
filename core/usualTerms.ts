import {percentOf, type Money} from './money';
import type {Fields} from './records';
import {schemeRate} from './schemeRate';

type Defaults = Pick<Fields<'business'>, 'defaultRatePct' | 'defaultTermMonths'>;

/** What the shop charges on a loan of this size, under a scheme or without one. */
export function usualTerms(settings: Defaults, scheme: Fields<'scheme'> | undefined, principal: Money) {
  if (!scheme) {
    return {ratePct: settings.defaultRatePct, termMonths: settings.defaultTermMonths, fee: 0, scheme: null};
  }
  return {
    ratePct: schemeRate(scheme, principal),
    termMonths: scheme.termMonths,
    fee: scheme.feeAmount + percentOf(principal, scheme.feePct),
    scheme: scheme.terms,
  };
}
