// A real device on a real server, with short ways to put records in it and to read its paper back.
import {randomUUID} from 'node:crypto';
import {pdfFile, stationeryFor, type PaperDocument, type PaperSize} from '@/documents';
import {dealingDocument} from '@/features/paper/documents/dealing';
import {dealingOf} from '@/parts/paper/queries';
import {perform, workOnLoan, type Work} from '@/session';
import {shopDirectory} from '@/store';
import {openPrintShop} from '../../dev/host/printShop';
import {ownerDevice} from '../../dev/node';
import {missingFrom, readPdf} from '../support/pdf';
import {startServer} from '../support/server';

export async function openPaperShop() {
  const server = await startServer();
  server.clock.set(Date.parse('2027-06-15T10:00:00Z'));
  const device = await ownerDevice(server, 'owner@example.com');
  const printShop = openPrintShop();
  const {shop} = device;
  const {db} = shop.store;
  const {branchId} = shop.identity;
  const shift = {shop, branchId, staffId: shop.identity.ownerId};
  const act = (run: (work: Work) => unknown) => perform(shift, randomUUID(), run);
  const configure = settings => act(work => work.editSettings(settings));
  const order = async (language = 'en') => ({...(await shopDirectory(db)), branchId, language});
  const stationery = async (language?) => stationeryFor(await order(language));
  const pdfOf = async (document: PaperDocument, size: PaperSize = 'a4') => {
    const {bytes} = await pdfFile(document, size, printShop);
    return {bytes, ...(await readPdf(bytes))};
  };

  await configure({name: 'Kaveri Bankers', licenceNo: 'PB/77'});
  await act(work => work.edit(work.person, {name: 'Meera Nair'}));

  return {
    device,
    db,
    shift,
    act,
    configure,
    order,
    stationery,
    pdfOf,

    /** 10,000 at 2% for three months, lent 30 days ago. */
    async lend({terms = {}, customer = {}, items = [{}]} = {}) {
      const [loanId, customerId] = [randomUUID(), terms.customerId ?? randomUUID()];
      const actionId = await act(async work => {
        if (!terms.customerId) {
          work.put('customer', {name: 'Ravi Menon', phone: '9000000001', ...customer}, customerId);
        }
        const usual = {principal: 10_000_00, ratePct: 2, startDate: '2027-05-16', termMonths: 3, splitMode: 'value'};
        work.put(
          'loan',
          {...usual, branchId, customerId, provisionalNo: await work.number('loanNo'), ...terms},
          loanId,
        );
        items.forEach((item, position) =>
          work.put('item', {
            loanId,
            position,
            description: 'Gold chain',
            category: 'Gold',
            appraisedValue: 20_000_00,
            ...item,
          }),
        );
      });
      return {actionId, loanId, customerId};
    },

    /** One action of these `[type, details]`. */
    deal: (...events) =>
      act(async work => {
        const loans = {};
        for (const [type, {loanId, ...details}] of events) {
          loans[loanId] ??= await workOnLoan(work, loanId);
          await loans[loanId].add(type, type === 'payment' ? {method: 'cash', ...details} : details);
        }
      }),

    async receipt(actionId: string, {size = 'a4', duplicate = false, language = 'en'} = {}) {
      return pdfOf(
        dealingDocument(await stationery(language), await dealingOf(db, actionId, [branchId]), duplicate),
        size,
      );
    },

    async close() {
      await Promise.all([device.close(), printShop.close()]);
      await server.stop();
    },
  };
}

export const expectAll = (text: string, ...parts: string[]) => expect(missingFrom(text, parts)).toEqual([]);
