import {goodsAreInShop} from '@core/loans';
import {customerLoans, loanFile, loanFiles, loansByNumber, recordsOfAction, storeQuery, type Db} from '@/store';

/** An event, with every loan that its receipt touched. */
export const entryOf = storeQuery('entryOf', ['loans'], async (db: Db, loanId: string, eventId: string) => {
  const event = (await loanFile(db, loanId))?.events.find(({id}) => id === eventId);
  if (!event) {
    return null;
  }
  const together = 'receiptNo' in event.fields ? await recordsOfAction(db, event.actionId) : [];
  const loanIds = together.flatMap(({fields}) => ('receiptNo' in fields ? [fields.loanId] : []));
  const files = await loanFiles(db, [loanId, ...loanIds]);
  return {event, files: files.sort((a, b) => (a.loan.updatedAt < b.loan.updatedAt ? -1 : 1))};
});

/** A customer's loans that still owe in one branch, earliest due first. */
export const owingLoans = storeQuery(
  'owingLoans',
  ['loans', 'customers'],
  async (db: Db, customerId: string, branchId: string) =>
    (await customerLoans(db, customerId, [branchId]))
      .filter(loan => loan.standing === 'open' && !loan.needsUpdate)
      .sort((a, b) => (a.dueDate + a.madeAt < b.dueDate + b.madeAt ? -1 : 1)),
);

/** Another loan whose goods lie in a packet of this number. */
export const packetSharer = storeQuery(
  'packetSharer',
  ['loans', 'customers'],
  async (db: Db, packetNo: string, loanId: string, branchId: string) => {
    const matches = await loansByNumber(db, packetNo, [branchId]);
    const shared = matches.find(
      ({kind, loan}) => (kind === 'packet' || loan.packetNo === packetNo) && loan.id !== loanId && goodsAreInShop(loan),
    );
    return shared?.loan ?? null;
  },
);
