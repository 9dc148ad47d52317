import {cellText, type PaperDocument, type Section, type Stationery} from '@/documents';
import {fillWording, wordingOf} from '@/documents/wording';
import {dotted, present} from '@/lib/present';
import type {Dealing} from '@/parts/paper';
import {loanPart} from './lines';
import {receiptSection} from './receipt';
import {ticketSection} from './ticket';

/** The loans that this action made. One entered and released at once needs no ticket. */
const ticketedLoans = ({actionId, files}: Dealing) =>
  files.filter(
    file =>
      file.loan.actionId === actionId &&
      !file.events.some(event => event.actionId === actionId && event.type === 'release'),
  );

/** Only a ticket shows the goods' photos. */
export const ticketPhotoKeys = (dealing: Dealing) =>
  ticketedLoans(dealing).flatMap(file => file.items.map(item => item.fields.photoKey));

/** A sale's paper is for the buyer and the books. */
export const isForCustomer = ({actionId, files}: Dealing) =>
  !files.some(({events}) => events.some(event => event.actionId === actionId && event.type === 'sale'));

function sectionsOf(paper: Stationery, dealing: Dealing): Section[] {
  const {actionId, files, customer} = dealing;
  const parts = present(files.map(file => loanPart(file, actionId)));
  return present([
    ...ticketedLoans(dealing).map(file => ticketSection(paper, file, customer)),
    receiptSection(paper, parts, customer),
  ]);
}

/** The ticket of an action that made a loan, and the receipt of any other. */
export function dealingDocument(paper: Stationery, dealing: Dealing, duplicate: boolean): PaperDocument {
  const sections = sectionsOf(paper, dealing).map(section => ({
    ...section,
    stamp: dotted([section.stamp, duplicate && paper.t('paper.duplicate')]) || undefined,
  }));
  return {name: present([sections[0]?.title, sections[0]?.number]).join(' '), style: paper.style, sections};
}

/** The paper's main figures, short enough for an SMS. */
export function dealingMessage(paper: Stationery, dealing: Dealing) {
  const {settings, style, format} = paper;
  const lines = sectionsOf(paper, {...dealing, customer: null}).flatMap(({title, number, stamp, blocks}) => [
    present([title, number, stamp]).join(' '),
    ...blocks.flatMap(block => {
      const main =
        block.kind === 'headline' ? [block] : block.kind === 'rows' ? block.rows.filter(row => row.strong) : [];
      const figures = main.map(({label, value}) => `${label}: ${cellText(value, format)}`);
      return block.kind === 'rows' && block.title !== paper.t('paper.loan') ? [block.title, ...figures] : figures;
    }),
  ]);
  return fillWording('receipt', wordingOf(settings, 'receipt', style.language), {
    name: dealing.customer?.fields.name ?? '',
    details: present(lines).join('\n'),
    shop: settings.name,
  });
}
