// The texts that a shop sends its customers. The owner may rewrite each, in each language.
import type {Fields, Language} from '@core/records';
import {t} from '@/i18n';

const LOAN_BLANKS = ['name', 'loan', 'items', 'dueDate', 'interest', 'total', 'shop'] as const;

/** The blanks that each text may hold, written in it as {name}. */
export const WORDING_BLANKS = {
  upcoming: LOAN_BLANKS,
  overdue: LOAN_BLANKS,
  receipt: ['name', 'details', 'shop'],
  overdueNotice: [...LOAN_BLANKS, 'lastDay'],
  auctionNotice: [...LOAN_BLANKS, 'lastDay'],
} as const;

export type WordingKind = keyof typeof WORDING_BLANKS;
export type Blank<Kind extends WordingKind = WordingKind> = (typeof WORDING_BLANKS)[Kind][number];
export const WORDING_KINDS = Object.keys(WORDING_BLANKS) as WordingKind[];

const BLANK = /\{([^{}]*)\}/g;

const blankNamed = (kind: WordingKind, typed: string): Blank | undefined =>
  WORDING_BLANKS[kind].find(blank => blank.toLowerCase() === typed.replace(/\s/g, '').toLowerCase());

export const wordingKey = (kind: WordingKind, language: Language) => `${kind}.${language}`;

export const standardWording = (kind: WordingKind, language: Language) =>
  t(`paper.standardWording.${kind}`, {lng: language});

export function wordingOf(settings: Pick<Fields<'business'>, 'wording'>, kind: WordingKind, language: Language) {
  return settings.wording[wordingKey(kind, language)]?.trim() || standardWording(kind, language);
}

/** What looks like a blank but would be sent as typed. */
export function unknownBlanks(kind: WordingKind, wording: string) {
  return [...wording.matchAll(BLANK)].filter(([, typed = '']) => !blankNamed(kind, typed)).map(([whole]) => whole);
}

/** One pass, so a customer called "{total}" keeps that name. */
export function fillWording<Kind extends WordingKind>(
  kind: Kind,
  wording: string,
  values: Record<Blank<Kind>, string>,
) {
  const known: Partial<Record<Blank, string>> = values;
  return wording.replace(BLANK, (whole, typed: string) => {
    const blank = blankNamed(kind, typed);
    return (blank && known[blank]) ?? whole;
  });
}
