import {createContext, useContext, useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {languageOf, setShopStyle} from '@/i18n';
import {createFormat, DEFAULT_STYLE, type Format, type FormatSettings} from './format';

type ShopSettings = Omit<FormatSettings, 'language'>;

const Settings = createContext<ShopSettings>(DEFAULT_STYLE);

export function FormatProvider({currency, grouping, timeZone, children}: ShopSettings & {children: ReactNode}) {
  const settings = useMemo(() => {
    // Not in an effect: the children's first sentences must already carry the shop's currency.
    setShopStyle({currency, grouping});
    return {currency, grouping, timeZone};
  }, [currency, grouping, timeZone]);
  return <Settings.Provider value={settings}>{children}</Settings.Provider>;
}

/** Writes amounts, days and weights in the shop's style and the phone's language. */
export function useFormat(): Format {
  const settings = useContext(Settings);
  const language = languageOf(useTranslation().i18n.language);
  return useMemo(() => createFormat({...settings, language}), [settings, language]);
}
