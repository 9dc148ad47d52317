import {useMemo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {languageOf, setShopStyle} from '@/i18n';
import {createFormat, type Format, type FormatSettings} from './format';
import {requiredContext} from './requiredContext';

type Props = Omit<FormatSettings, 'language'> & {children: ReactNode};

const [Provider, useProvided] = requiredContext<Format>('formats');

export function FormatProvider({currency, grouping, timeZone, children}: Props) {
  const language = languageOf(useTranslation().i18n.language);
  const style = useMemo(() => {
    // Not in an effect: the children's first sentences must already carry the shop's currency.
    setShopStyle({currency, grouping});
    return {currency, grouping};
  }, [currency, grouping]);
  const format = useMemo(() => createFormat({...style, timeZone, language}), [style, timeZone, language]);
  return <Provider value={format}>{children}</Provider>;
}

/** Writes amounts, days and weights in the shop's style and the phone's language. */
export const useFormat = useProvided;
