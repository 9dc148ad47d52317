import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useRoutes, type ScreenProps} from '@/navigation/routes';
import {LoanWarnings, WithLoan, type LoanView} from '@/parts/loan';
import {useCounter} from '@/session/hooks';
import {BelowTheFold, Page, Tabs} from '@/ui';
import {BalanceCard} from '../components/BalanceCard';
import {InterestWorking} from '../components/InterestWorking';
import {LoanShortcuts} from '../components/LoanShortcuts';
import {LoanTerms} from '../components/LoanTerms';
import {PledgedItems} from '../components/PledgedItems';
import {RedeemLater} from '../components/RedeemLater';
import {Timeline} from '../components/Timeline';
import {useLoanMenu} from '../components/useLoanMenu';
import {latestReceipt} from '../latestReceipt';

const Warnings = ({loan}: {loan: LoanView}) => <LoanWarnings remedies loan={loan} />;
const Terms = ({loan}: {loan: LoanView}) => (
  <BelowTheFold>
    <LoanTerms loan={loan} />
  </BelowTheFold>
);

const TABS = {
  overview: [Warnings, BalanceCard, LoanShortcuts, PledgedItems, Terms],
  interest: [InterestWorking, RedeemLater],
  history: [Timeline],
};
type Tab = keyof typeof TABS;

function LoanPage({loan}: {loan: LoanView}) {
  const {t} = useTranslation();
  const routes = useRoutes();
  const {isOn} = useCounter();
  const [tab, setTab] = useState<Tab>('overview');
  const {id: loanId, number, standing} = loan.summary;
  const tabs = (Object.keys(TABS) as Tab[]).map(value => ({value, label: t(`loans.tab.${value}`)}));
  const takePayment = {label: t('loans.action.takePayment'), onPress: () => routes.navigate('TakePayment', {loanId})};
  const release = {label: t('loans.action.release'), onPress: () => routes.navigate('Release', {loanId})};
  const receipt = {label: t('loans.action.receipt'), onPress: () => routes.navigate('Receipt', latestReceipt(loan))};
  const sell = {label: t('auctions.sale.title'), onPress: () => routes.navigate('Sale', {loanId})};
  const handOver = standing === 'paid' ? release : standing === 'forfeited' && isOn('auctions') && sell;
  return (
    <Page
      title={number}
      subtitle={loan.summary.oldNo ? t('paper.oldNumber', {number: loan.summary.oldNo}) : undefined}
      menu={useLoanMenu(loan)}
      top={<Tabs label={t('loans.loan')} options={tabs} value={tab} onChange={setTab} />}
      scrollKey={tab}
      secondAction={handOver && receipt}
      action={standing === 'open' ? takePayment : handOver || receipt}>
      {TABS[tab].map((Part, index) => (
        <Part key={index} loan={loan} />
      ))}
    </Page>
  );
}

export function LoanScreen({route}: ScreenProps<'Loan'>) {
  const {t} = useTranslation();
  return (
    <WithLoan loanId={route.params.loanId} title={t('loans.loan')} Frame={Page}>
      {loan => <LoanPage loan={loan} />}
    </WithLoan>
  );
}
