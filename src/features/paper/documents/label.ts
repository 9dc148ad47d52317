import {loanNumber} from '@core/numbers';
import {type PaperDocument, type Stationery} from '@/documents';
import {dotted, present} from '@/lib/present';
import type {LoanFile} from '@/store';
import {totalWeightG} from './common';

/** Goes on the packet in the safe. It carries the ticket's code. */
export function labelDocument(
  {t, format, style}: Stationery,
  {loan, items, packet}: LoanFile,
  customerName: string,
): PaperDocument {
  const {packetNo, place} = packet?.fields ?? {};
  const {principal, startDate, provisionalNo, loanNo} = loan.fields;
  const weight = totalWeightG(items);
  const section = {
    title: dotted([packetNo && `${t('paper.packet')} ${packetNo}`, place]) || t('paper.loan'),
    number: loanNumber(loan),
    code: provisionalNo,
    lines: present([
      customerName,
      format.money(principal),
      format.day(startDate),
      dotted([t('paper.itemCount', {count: items.length}), weight > 0 && format.weight(weight)]),
      loanNo && provisionalNo,
    ]),
    blocks: [],
  };
  return {name: `${t('paper.label')} ${section.number}`, style, sections: [section]};
}
