import {useTranslation} from 'react-i18next';
import {Pill} from '@/ui';

export function ActivePill({active}: {active: boolean}) {
  const {t} = useTranslation();
  return <Pill label={t(active ? 'staff.active' : 'staff.inactive')} tone={active ? 'success' : 'muted'} />;
}
