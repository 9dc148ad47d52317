import {useTranslation} from 'react-i18next';
import {useFormat} from '@/lib/useFormat';

/** "1 loan", "3,000 loans". */
export function useCounted() {
  const {t} = useTranslation();
  const format = useFormat();
  return (what: 'loans' | 'customers' | 'rows' | 'records' | 'photos', count: number) =>
    t(`moving.count.${what}`, {count, n: format.count(count)});
}
