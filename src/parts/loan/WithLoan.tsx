import {useEffect, type ComponentType, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {goodsAreInShop, type LoanState} from '@core/loans';
import {qrShape} from '@/lib/qr';
import {IfSlow, Loaded, Notice, SLOW_MS} from '@/ui';
import {loanCaption, useLoan, type LoanView} from './useLoan';

const CONDITIONS = {
  open: (state: LoanState) => state.closedOn !== null && ('loanClosed' as const),
  owing: (state: LoanState) => state.standing === 'paid' && ('nothingOwed' as const),
  inShop: (state: LoanState) => !goodsAreInShop(state) && ('goodsGone' as const),
  notHeld: (state: LoanState) => state.onHold && ('onHold' as const),
};

interface Props {
  loanId: string;
  title: string;
  /** `Page` or `SheetPage`, whichever the screen itself is. */
  Frame: ComponentType<{title: string; subtitle?: string; children: ReactNode}>;
  mustBe?: (keyof typeof CONDITIONS)[];
  children(loan: LoanView): ReactNode;
}

/** Every receipt of a loan carries the same QR code, so it is worked out while the clerk reads the screen. */
function useCodeAhead(code: string | undefined) {
  useEffect(() => {
    const timer = setTimeout(() => code && qrShape(code), SLOW_MS);
    return () => clearTimeout(timer);
  }, [code]);
}

/** Draws a screen about one loan, or says why it cannot: before anything is typed, and not after. */
export function WithLoan({loanId, title, Frame, mustBe = [], children}: Props) {
  const {t} = useTranslation();
  const query = useLoan(loanId);
  const loan = query.data;
  useCodeAhead(loan?.summary.provisionalNo);
  const unmet = loan && mustBe.map(condition => CONDITIONS[condition](loan.state)).find(Boolean);
  const obstacle = loan?.summary.needsUpdate ? 'needsUpdate' : unmet;
  if (loan && !obstacle) {
    return children(loan);
  }
  const frame = (
    <Frame title={title} subtitle={loan ? loanCaption(loan) : undefined}>
      <Loaded query={query} empty={{icon: 'file-search-outline', title: t('loans.refusal.notFound')}}>
        {() => obstacle && <Notice tone="warning" message={t(`loans.refusal.${obstacle}`)} />}
      </Loaded>
    </Frame>
  );
  return loan === undefined ? <IfSlow>{frame}</IfSlow> : frame;
}
