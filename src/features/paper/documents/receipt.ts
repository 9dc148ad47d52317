import {itemsHeld, madeAtOf} from '@core/loans';
import {loanNumber} from '@core/numbers';
import {METHODS, type Method} from '@core/records';
import {money, rows, type Block, type Section, type Stationery} from '@/documents';
import {present} from '@/lib/present';
import type {Customer} from '../queries';
import {customerRows, goods, provisionalLine, servedBy} from './common';
import {eventsOf, loanRows, totalOf, type Act, type LoanPart} from './lines';

/** A receipt is named after the first of these that its action holds. */
const NAMING_ORDER = ['sale', 'release', 'itemRelease', 'renewal', 'topUp', 'refund', 'payment', 'waiver'] as const;

/** What crossed the counter towards the shop. Interest kept back from a top-up never changes hands. */
function netReceived(acts: Act[], method?: Method) {
  const by = (event: {fields: {method: Method}}) => method === undefined || event.fields.method === method;
  return totalOf(eventsOf(acts, 'payment', 'sale').filter(by)) - totalOf(eventsOf(acts, 'topUp', 'refund').filter(by));
}

function headline({t, format}: Stationery, acts: Act[]): Block | null {
  const net = netReceived(acts);
  const used = METHODS.map(method => ({name: t(`common.method.${method}`), amount: netReceived(acts, method)})).filter(
    ({amount}) => amount !== 0,
  );
  const method = used
    .map(({name, amount}) => (used.length > 1 ? `${name} ${format.money(amount * Math.sign(net))}` : name))
    .join(', ');
  const label = t(net > 0 ? 'paper.receivedBy' : 'paper.handedOverBy', {method});
  return net === 0 ? null : {kind: 'headline', label, value: money(Math.abs(net)), note: format.words(Math.abs(net))};
}

function goodsBlocks(paper: Stationery, parts: LoanPart[]) {
  const {t} = paper;
  const held = (part: LoanPart) => itemsHeld(part.file, part.after);
  const closedBy = (type: 'release' | 'sale') => parts.filter(({acts}) => eventsOf(acts, type).length > 0);
  const takenOut = parts.flatMap(({file, acts}) =>
    eventsOf(acts, 'itemRelease').flatMap(({fields}) => file.items.filter(item => item.id === fields.itemId)),
  );
  const running = parts.filter(({acts}) => eventsOf(acts, 'release', 'sale', 'refund').length === 0);
  return [
    goods(paper, t('paper.returned'), [...takenOut, ...closedBy('release').flatMap(held)]),
    goods(paper, t('paper.sold'), closedBy('sale').flatMap(held)),
    goods(paper, t('paper.stillPledged'), running.flatMap(held)),
  ];
}

export function receiptSection(paper: Stationery, parts: LoanPart[], customer: Customer | null): Section | null {
  const {t, format, letterhead} = paper;
  const acts = parts.flatMap(part => part.acts);
  const kind = NAMING_ORDER.find(type => eventsOf(acts, type).length > 0);
  const first = (acts.find(({event}) => event.fields.provisionalNo) ?? acts[0])?.event;
  if (!kind || !first) {
    return null;
  }
  const {receiptNo, provisionalNo, date} = first.fields;
  const [handover] = eventsOf(acts, 'release', 'itemRelease');
  const [sale] = eventsOf(acts, 'sale');
  const voided = acts.filter(act => act.voided).length;
  const signer = sale ? 'buyer' : handover ? 'collector' : 'customer';

  return {
    letterhead,
    title: t(`paper.receipt.${kind}`),
    number: receiptNo ?? provisionalNo ?? undefined,
    lines: present([
      provisionalLine(paper, receiptNo, provisionalNo),
      `${format.day(date)}, ${format.time(madeAtOf(first))}`,
    ]),
    stamp: voided === 0 ? undefined : t(voided === acts.length ? 'paper.void' : 'paper.partlyVoid'),
    code: (parts.length === 1 ? parts[0]?.file.loan.fields.provisionalNo : provisionalNo) ?? undefined,
    blocks: present<Block>([
      headline(paper, acts),
      // A buyer may be handed this, so it does not name the customer.
      sale
        ? sale.fields.buyer && rows(t('paper.buyer'), [{label: t('paper.name'), value: sale.fields.buyer}])
        : customerRows(paper, customer),
      ...parts.map(part =>
        rows(t('paper.loanNumbered', {number: loanNumber(part.file.loan)}), [
          ...loanRows(paper, part),
          {
            label: t('paper.collectedBy'),
            value: eventsOf(part.acts, 'release', 'itemRelease')[0]?.fields.collectedBy ?? null,
          },
        ]),
      ),
      ...goodsBlocks(paper, parts),
      {
        kind: 'signatures',
        labels: present([kind !== 'payment' && kind !== 'waiver' && t(`paper.sign.${signer}`), t('paper.sign.shop')]),
      },
    ]),
    footer: servedBy(paper, first),
  };
}
