import {useTranslation} from 'react-i18next';
import {METHODS} from '@core/records';
import {namedOptions} from '@/parts/shopChoices';
import {useCounter} from '@/session/hooks';
import {ChoiceBox, PickerBox, Sheet} from '@/ui';
import type {PaymentFilter} from '../queries';

export type Narrowing = Pick<PaymentFilter, 'method' | 'staffId'>;

interface Props {
  value: Narrowing;
  onChange(value: Narrowing): void;
  onClose(): void;
}

export function NarrowingSheet({value, onChange, onClose}: Props) {
  const {t} = useTranslation();
  const {people, visibleBranchIds} = useCounter();
  const staff = people.filter(({fields}) => fields.role === 'owner' || visibleBranchIds.includes(fields.branchId));
  const all = {value: 'all', label: t('common.all')} as const;
  return (
    <Sheet title={t('payments.filter')} action={{label: t('common.done'), onPress: onClose}} onClose={onClose}>
      <ChoiceBox
        label={t('payments.method')}
        options={[all, ...METHODS.map(method => ({value: method, label: t(`common.method.${method}`)}))]}
        value={value.method ?? all.value}
        onChange={method => onChange({...value, method: method === all.value ? undefined : method})}
      />
      <PickerBox
        label={t('payments.takenBy')}
        options={[all, ...namedOptions(staff)]}
        value={value.staffId ?? all.value}
        onChange={staffId => onChange({...value, staffId: staffId === all.value ? undefined : staffId})}
      />
    </Sheet>
  );
}
