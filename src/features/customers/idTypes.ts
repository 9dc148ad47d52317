import type {Translate} from '@/i18n';

const IN_INDIA = ['aadhaar', 'pan', 'voter', 'ration', 'licence', 'passport', 'other'] as const;
const ELSEWHERE = ['national', 'licence', 'passport', 'other'] as const;

/** A type is stored by its English name. One that came from an import joins the list as it is. */
export function idTypeOptions(t: Translate, country: string, stored: string) {
  const usual = (country === 'IN' ? IN_INDIA : ELSEWHERE).map(type => ({
    value: t(`customers.idTypes.${type}`, {lng: 'en'}),
    label: t(`customers.idTypes.${type}`),
  }));
  const options = [{value: '', label: t('common.none')}, ...usual];
  return options.some(({value}) => value === stored) ? options : [...options, {value: stored, label: stored}];
}
