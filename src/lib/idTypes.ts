import type {Translate} from '@/i18n';
import words from '@/i18n/en/customers.json';

const IN_INDIA = ['aadhaar', 'pan', 'voter', 'ration', 'licence', 'passport', 'other'] as const;
const ELSEWHERE = ['national', 'licence', 'passport', 'other'] as const;

/** A type is stored by its English name. One that came from an import is shown as it is. */
export function idTypeName(t: Translate, stored: string) {
  const type = stored && [...IN_INDIA, ...ELSEWHERE].find(known => words.idTypes[known] === stored);
  return type ? t(`customers.idTypes.${type}`) : stored;
}

export function idTypeOptions(t: Translate, country: string, stored: string) {
  const usual = (country === 'IN' ? IN_INDIA : ELSEWHERE).map(type => ({
    value: words.idTypes[type],
    label: t(`customers.idTypes.${type}`),
  }));
  const options = [{value: '', label: t('common.none')}, ...usual];
  return options.some(({value}) => value === stored) ? options : [...options, {value: stored, label: stored}];
}
