import {useTranslation} from 'react-i18next';
import {useFormat} from '@/lib/useFormat';
import {useRoutes, type LoanFilter} from '@/navigation/routes';
import {useCounter, useStoreQuery} from '@/session/hooks';
import {homeFigures} from '@/store';
import {FigureTiles, HeadlineCard, HIDDEN_FIGURE, Loaded, LoadingBlocks, Notice} from '@/ui';

export function HomeFigures({hidden, onToggleHidden}: {hidden: boolean; onToggleHidden(): void}) {
  const {t} = useTranslation();
  const format = useFormat();
  const routes = useRoutes();
  const {branch, today, settings} = useCounter();
  const figures = useStoreQuery(homeFigures, branch.id, today, settings.graceDays);
  const list =
    (filter: LoanFilter, withInterest = false) =>
    () =>
      routes.navigate('Loans', {filter, withInterest});
  const ledger = () => routes.navigate('Ledger', {day: today});
  const cash = (amount: number) => (hidden ? HIDDEN_FIGURE : format.money(amount));
  return (
    <Loaded query={figures} skeleton={<LoadingBlocks heights={[151, 73, 73]} />}>
      {({loans, drawer, customers}) =>
        loans.needsUpdate ? (
          <Notice tone="warning" message={t('home.needsUpdate')} />
        ) : (
          <>
            <HeadlineCard
              label={t('home.principalOut')}
              value={format.money(loans.principal)}
              onPress={list('open')}
              hidden={hidden}
              onToggleHidden={onToggleHidden}
              figures={[
                {label: t('home.interestDue'), value: format.money(loans.interestDue), onPress: list('open', true)},
                {label: t('home.activeLoans'), value: format.count(loans.active), onPress: list('open')},
                {
                  label: t('home.customers'),
                  value: format.count(customers),
                  onPress: () => routes.navigate('Customers'),
                },
              ]}
            />
            <FigureTiles
              figures={[
                {
                  label: t('home.overdue'),
                  value: format.count(loans.overdue),
                  color: loans.overdue > 0 ? 'danger' : 'text',
                  onPress: list('overdue'),
                },
                {label: t('home.dueSoon'), value: format.count(loans.dueSoon), onPress: list('dueSoon')},
                {label: t('home.opening'), value: cash(drawer.opening), onPress: ledger},
                {label: t('home.closing'), value: cash(drawer.closing), onPress: ledger},
              ]}
            />
          </>
        )
      }
    </Loaded>
  );
}
