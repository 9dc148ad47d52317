import {useTranslation} from 'react-i18next';
import {namedOptions} from '@/parts/shopChoices';
import {ChoiceBox, Pair, TextBox} from '@/ui';
import {useFollowing, type LoanEntry} from '../form/useLoanEntry';

export function SchemeChoice({entry}: {entry: LoanEntry}) {
  const {t} = useTranslation();
  const {offer, set, shown} = entry;
  const {value, error} = useFollowing(entry, 'schemeId', shown.schemeId);
  return (
    offer.schemes.length > 0 && (
      <ChoiceBox
        label={t('pledge.terms.scheme')}
        options={[{value: '', label: t('pledge.terms.noScheme')}, ...namedOptions(offer.schemes)]}
        value={value}
        error={error}
        onChange={schemeId => {
          set('schemeId', schemeId);
          set('ratePct', null);
          set('termMonths', null);
        }}
      />
    )
  );
}

export function RateAndTerm({entry}: {entry: LoanEntry}) {
  const {t} = useTranslation();
  const {shown, quote} = entry;
  const rate = useFollowing(entry, 'ratePct', shown.ratePct);
  const term = useFollowing(entry, 'termMonths', shown.termMonths);
  const unusual = quote && quote.state.agreedRatePct !== shown.usual.ratePct;
  return (
    <Pair>
      <TextBox
        {...rate}
        label={t('pledge.terms.rate')}
        suffix="%"
        hint={unusual ? t('pledge.terms.usualRate', {rate: shown.usual.ratePct}) : undefined}
        inputMode="decimal"
        selectTextOnFocus
        {...entry.thenTo('termMonths')}
      />
      <TextBox {...term} label={t('pledge.terms.term')} inputMode="numeric" selectTextOnFocus enterKeyHint="done" />
    </Pair>
  );
}
