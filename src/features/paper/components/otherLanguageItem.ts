import type {Language} from '@core/records';
import {t} from '@/i18n';
import type {MenuItem} from '@/ui';

/** Offers the document in the other language, in that language's own words. */
export function otherLanguageItem(shown: Language, choose: (language: Language) => void): MenuItem {
  const other = shown === 'en' ? 'hi' : 'en';
  return {label: t('paper.inThisLanguage', {lng: other}), icon: 'translate', onPress: () => choose(other)};
}
