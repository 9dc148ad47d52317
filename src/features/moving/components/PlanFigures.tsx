import {useTranslation} from 'react-i18next';
import {useFormat} from '@/lib/useFormat';
import {HeadlineCard} from '@/ui';
import type {ImportPlan} from '../importing/plan';

/** The figures to hold against the old books. */
export function PlanFigures({plan: {open}}: {plan: ImportPlan}) {
  const {t} = useTranslation();
  const format = useFormat();
  return (
    open.count > 0 && (
      <HeadlineCard
        label={t('moving.columns.principalOwed')}
        value={format.money(open.principal)}
        figures={[
          {label: t('moving.sheet.interestDue'), value: format.money(open.interestDue)},
          {label: t('moving.preview.open'), value: format.count(open.count)},
        ]}
      />
    )
  );
}
