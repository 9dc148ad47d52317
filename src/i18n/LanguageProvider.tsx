import {useEffect, useState, type ReactNode} from 'react';
import {I18nextProvider, useTranslation} from 'react-i18next';
import type {Language} from '@core/records';
import {useServices} from '@/lib/useServices';
import {i18n, languageOf} from './index';

const PREFERENCE = 'language';

/** Shows its children once the language chosen on this phone is known. */
export function LanguageProvider({children}: {children: ReactNode}) {
  const {preferences} = useServices();
  const [known, setKnown] = useState(false);
  useEffect(() => {
    void preferences
      .getItem(PREFERENCE)
      .catch(() => null)
      .then(saved => i18n.changeLanguage(languageOf(saved ?? undefined)))
      .finally(() => setKnown(true));
  }, [preferences]);
  return <I18nextProvider i18n={i18n}>{known && children}</I18nextProvider>;
}

export function useLanguage() {
  const {preferences} = useServices();
  const language = languageOf(useTranslation().i18n.language);
  async function setLanguage(next: Language) {
    await i18n.changeLanguage(next);
    await preferences.setItem(PREFERENCE, next);
  }
  return {language, setLanguage};
}
