import {useTranslation} from 'react-i18next';
import {useFormat} from '@/lib/useFormat';
import {useCounter, useStoreQuery} from '@/session/hooks';
import {FigureTiles, Loaded} from '@/ui';
import {staffDay} from '../queries';

export function DayFigures({staffId}: {staffId: string}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {visibleBranchIds, today} = useCounter();
  return (
    <Loaded query={useStoreQuery(staffDay, staffId, visibleBranchIds, today)}>
      {({lent, loans, collected, payments, waived, voids}) => (
        <FigureTiles
          figures={[
            {label: t('staff.today.lent'), value: format.money(lent), note: t('staff.today.loans', {count: loans})},
            {
              label: t('staff.today.collected'),
              value: format.money(collected),
              note: t('staff.today.payments', {count: payments}),
            },
            waived > 0 && {label: t('staff.today.waived'), value: format.money(waived), color: 'warning'},
            voids > 0 && {label: t('staff.today.voids'), value: format.count(voids), color: 'warning'},
          ]}
        />
      )}
    </Loaded>
  );
}
