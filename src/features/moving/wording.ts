// The register reader's codes, as sentences.
import type {Problem, Question, Refusal} from '@core/register';
import {t} from '@/i18n';

export function refusalText(refusal: Refusal): string {
  switch (refusal.code) {
    case 'wrongKind':
      return t('moving.refusals.wrongKind', {kind: t(`moving.kinds.${refusal.kind}`)});
    case 'missingColumn':
      return t('moving.refusals.missingColumn', {column: t(`moving.columns.${refusal.column}`)});
    default:
      return t(`moving.refusals.${refusal.code}`, refusal);
  }
}

export const problemSentence = ({code, value, otherRow}: Problem): string =>
  t(`moving.problems.${code}`, {value, otherRow});

export const questionText = ({code, row, column, value}: Question): string =>
  t(`moving.questions.${code}`, {row, column, value});
