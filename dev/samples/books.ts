import {addMonths} from '@core/dates';
import {LANGUAGES} from '@core/records';
import {stationeryFor} from '@/documents';
import {bookCover, BOOKS, isBookName} from '@/features/reports/books';
import {presetPeriod} from '@/features/reports/periods';
import {loansInSafe, summaryReport} from '@/features/reports/queries';
import {finishAudit, markPacket} from '@/features/reports/safe/actions';
import {savedAudit} from '@/features/reports/safe/queries';
import {auditReport} from '@/features/reports/safe/report';
import {summaryDocument} from '@/features/reports/summary';
import {reportDocument} from '@/features/reports/table';
import {perform, type Shift} from '@/session';
import {latestMetalRates} from '@/store';
import {sampleOrder, type Sample, type SampleList} from './sample';

const dashed = (name: string) => name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);

/** Two packets are missing, and a released one is still there. */
async function auditSafe(owner: Shift) {
  const {db} = owner.shop.store;
  for (const {id} of (await loansInSafe(db, [owner.branchId]).select('id').execute()).slice(2)) {
    await markPacket(owner, id, 'found');
  }
  const released = await db
    .selectFrom('loans')
    .select('id')
    .where('standing', '=', 'released')
    .executeTakeFirstOrThrow();
  await markPacket(owner, released.id, 'stray');
  return savedAudit(db, await finishAudit(owner, owner.shop.services.crypto.uuid()));
}

/** Brings some debts near the value of their goods. */
async function letGoldFall(owner: Shift) {
  await perform(owner, owner.shop.services.crypto.uuid(), async work => {
    for (const {fields} of await latestMetalRates(work.db, 1)) {
      work.put('metalRate', {...fields, date: work.today, gold: Math.round(fields.gold * 0.75)});
    }
  });
}

export const bookSamples: SampleList = async (owner, today) => {
  const {db} = owner.shop.store;
  const audit = await auditSafe(owner);
  await letGoldFall(owner);
  const samples: Sample[] = [];
  for (const language of LANGUAGES) {
    const order = await sampleOrder(owner, language);
    const paper = stationeryFor({...order, branchId: null});
    const where = paper.t('reports.allBranches');
    const scope = {branchIds: order.branches.map(({id}) => id), from: addMonths(today, -12), to: today};
    const reading = {...order, ...paper, ...scope, db};
    const add = (name: string, document: Sample['document'], size: 'a4' | 'a4Landscape') =>
      samples.push({name: language === 'hi' ? `${name}-hindi` : name, document, forms: [size, 'xlsx']});

    add('report', summaryDocument(paper, await summaryReport(db, scope), where), 'a4');
    for (const name of Object.keys(BOOKS).filter(isBookName)) {
      const {asks, size, read} = BOOKS[name];
      const period = asks === 'year' ? presetPeriod('thisYear', today, order.settings.financialYearStartMonth) : scope;
      add(
        `book-${dashed(name)}`,
        reportDocument(paper, bookCover(paper, name, period, where), await read({...reading, ...period})),
        size,
      );
    }
    if (audit) {
      const cover = {title: paper.t('books.safe.report'), when: paper.format.day(today), where: ''};
      add('safe-audit', reportDocument(stationeryFor(order), cover, await auditReport(reading, audit)), 'a4');
    }
  }
  return samples;
};
