// Every word that a user reads. Nothing here needs React, so actions and documents can use it in Node.
import 'intl-pluralrules';
import {createInstance, type ParseKeys, type TFunction} from 'i18next';
import {createFormat, DEFAULT_STYLE, type FormatSettings, type ShopStyle} from '@/lib/format';
import {en} from './en';
import {hi} from './hi';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

export type TextKey = ParseKeys;
export type Translate = TFunction;
export type ProblemCode = keyof typeof en.problems;

export const languageOf = (tag: string | undefined): FormatSettings['language'] => (tag === 'hi' ? 'hi' : 'en');

function createWords(language: FormatSettings['language'], style: () => ShopStyle) {
  const words = createInstance();
  void words.init({
    lng: language,
    fallbackLng: 'en',
    resources: {en: {translation: en}, hi: {translation: hi}},
    initAsync: false,
    // A name that holds `{{x}}` or `$t(x)` stays as typed. Whatever draws HTML escapes the whole sentence itself.
    interpolation: {escapeValue: false, skipOnVariables: true},
  });
  const format = (tag: string | undefined) => createFormat({...style(), language: languageOf(tag)});
  words.services.formatter?.add('money', (amount: number, tag) => format(tag).money(amount));
  words.services.formatter?.add('day', (day: string, tag) => format(tag).day(day));
  return words;
}

let shopStyle = DEFAULT_STYLE;

/** The app's own words, in the language chosen on this phone. */
export const i18n = createWords('en', () => shopStyle);
export const t: Translate = i18n.t;

/** Sets how `{{amount, money}}` is written in the app's own words. */
export function setShopStyle({currency, grouping}: ShopStyle) {
  shopStyle = {currency, grouping};
}

const translators = new Map<string, Translate>();

/** Words for a receipt or a customer's message, whose language may differ from the phone's. */
export function translator({language, currency, grouping}: FormatSettings): Translate {
  const key = [language, currency, grouping].join();
  const words = translators.get(key) ?? createWords(language, () => ({currency, grouping})).t;
  translators.set(key, words);
  return words;
}

const isProblemCode = (message: string): message is ProblemCode => Object.hasOwn(en.problems, message);

/** A field's error is a code under `problems`, or a sentence that is already translated. */
export function problemText(message: string): string {
  return isProblemCode(message) ? t(`problems.${message}`) : message;
}
