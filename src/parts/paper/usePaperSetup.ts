import type {ReceiptSize, Roll} from '@/documents';
import type {PairedPrinter} from '@/services';
import {useAttempt, useShop, useStoreQuery} from '@/session/hooks';
import {readFact, storeQuery, writeFact, type Db} from '@/store';

/** Each phone has its own, since each counter has its own printer. */
interface PaperSetup {
  /** Of a ticket's or a receipt's PDF. */
  size: ReceiptSize;
  printer: PairedPrinter | null;
  roll: Roll;
}

const AT_FIRST: PaperSetup = {size: 'a4', printer: null, roll: 'roll58'};

export const paperSetup = storeQuery('paperSetup', ['facts'], async (db: Db) => ({
  ...AT_FIRST,
  ...(await readFact<PaperSetup>(db, 'paper')),
}));

export function usePaperSetup() {
  const {store} = useShop();
  const {data: setup = AT_FIRST} = useStoreQuery(paperSetup);
  const {run: change} = useAttempt((_, changed: Partial<PaperSetup>) =>
    store.transact(async tx => writeFact(tx, 'paper', {...(await paperSetup(tx)), ...changed})),
  );
  return {setup, change};
}
