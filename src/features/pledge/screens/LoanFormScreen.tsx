import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Fields} from '@core/records';
import {categoriesOf} from '@/lib/categories';
import type {Routes, ScreenProps} from '@/navigation/routes';
import {useCounter, useStoreQuery} from '@/session/hooks';
import {LoadedPage} from '@/ui';
import {LoanForm} from '../components/LoanForm';
import {blankItem, copyOf, goodsIn, type LoanValues} from '../form/values';
import {formBasis} from '../queries';

type Origin = NonNullable<Routes['NewLoan']>;

function startFrom({customerId, quoted, weighed}: Origin, settings: Fields<'business'>): Partial<LoanValues> {
  const categories = categoriesOf(settings);
  const category = categories.find(name => goodsIn(name) === weighed?.goods) ?? categories[0];
  return {
    ...quoted,
    ...(weighed && {items: [{...blankItem(category), ...weighed}]}),
    ...(customerId && {customerId, step: 'items'}),
  };
}

/** New loan and Add old loan. */
export function LoanFormScreen({route}: Pick<ScreenProps<'NewLoan' | 'OldLoan'>, 'route'>) {
  const {t} = useTranslation();
  const {settings} = useCounter();
  const params: Origin = route.params ?? {};
  const [{origin, carried, round}, setPage] = useState({origin: params, carried: {} as Partial<LoanValues>, round: 0});
  const query = useStoreQuery(formBasis, origin.copyOfLoanId ?? null);
  const isOld = route.name === 'OldLoan';
  const title = t(isOld ? 'pledge.old.title' : 'pledge.title');
  // A blank form goes on with a loan that was begun elsewhere, and a customer's form with one begun for them.
  const draftSuits = (name: string, values: unknown) =>
    name.startsWith(route.name) &&
    !name.includes('copyOfLoanId') &&
    Object.entries(origin).every(([key, id]) => key === 'customerId' && id === (values as LoanValues).customerId);
  return (
    <LoadedPage title={title} query={query}>
      {basis => (
        <LoanForm
          key={round}
          title={title}
          route={route.name}
          basis={basis}
          start={{
            ...(isOld && {isOldEntry: true, startDate: ''}),
            ...(basis.original ? copyOf(basis.original, settings.grouping) : startFrom(origin, settings)),
            ...carried,
          }}
          // A draft belongs to its origin, so one customer's never replaces a form that was opened for another.
          draftName={route.name + JSON.stringify(origin)}
          draftSuits={draftSuits}
          handedCustomerId={params.customerId}
          onAnother={terms => setPage({origin: {}, carried: terms, round: round + 1})}
        />
      )}
    </LoadedPage>
  );
}
