import {useTranslation} from 'react-i18next';
import {signedMoney} from '@/lib/cashWords';
import {useFormat} from '@/lib/useFormat';
import type {LedgerDay} from '@/store';
import {Breakdown, Card, HeadlineCard} from '@/ui';

export function DayFigures({figures}: {figures: LedgerDay}) {
  const {t} = useTranslation();
  const format = useFormat();
  const {opening, cashIn, cashOut, closing, otherMethods} = figures;
  return (
    <>
      <HeadlineCard
        label={t('ledger.closing')}
        value={format.money(closing)}
        figures={[
          {label: t('ledger.opening'), value: format.money(opening)},
          {label: t('ledger.cashIn'), value: format.money(cashIn)},
          {label: t('ledger.cashOut'), value: format.money(cashOut)},
        ]}
      />
      {otherMethods.length > 0 && (
        <Card>
          <Breakdown
            lines={otherMethods.map(({method, cameIn, wentOut}) => ({
              label: t('ledger.notInDrawer', {method: t(`common.method.${method}`)}),
              note: cameIn > 0 && wentOut > 0 ? t('ledger.inAndOut', {cameIn, wentOut}) : undefined,
              value: signedMoney(format, cameIn - wentOut),
            }))}
          />
        </Card>
      )}
    </>
  );
}
