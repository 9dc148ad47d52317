import {sql} from 'kysely';
import {sum, type Money} from '@core/money';
import {present} from '@/lib/present';
import {anyOf, groupBy} from '@/store';
import {splitInto, type Period} from '../periods';
import {periodFigures} from '../queries';
import {amount, column, summed, table} from '../table';
import {chosenBranches, footnote, inSlices, personName, type Book, type Reading} from './reading';

// A void takes its figures away from whoever made the mistake, not from whoever put it right.
const author = sql<string>`iif(kind = 'void', coalesce((select target.staffId from records as voiding
  join records as target on target.id = voiding.fields ->> 'targetId' where voiding.id = recordId), staffId), staffId)`;

const FIGURES = ['lent', 'recovered', 'interest', 'fees', 'waived'] as const;

const workIn = ({db, branchIds}: Reading, {from, to}: Period) =>
  db
    .selectFrom('movements')
    .select(author.as('author'))
    .select(FIGURES.map(figure => sql<Money>`sum(${sql.ref(figure)})`.as(figure)))
    .where('branchId', 'in', anyOf(branchIds))
    .where('date', '>=', from)
    .where('date', '<=', to)
    .where('loanId', 'is not', null)
    .groupBy('author')
    .execute();

export const sideBySide: Book = {
  asks: 'range',
  opensOn: 'thisMonth',
  size: 'a4Landscape',
  comparesBranches: true,
  async read(reading) {
    const {db, t, from, to} = reading;
    const branches = await inSlices(reading, chosenBranches(reading), async ({id, fields}) => [
      {name: fields.name, ...(await periodFigures(db, {branchIds: [id], from, to}))},
    ]);
    const work = await inSlices(reading, splitInto('month', reading), month => workIn(reading, month));
    const staff = [...groupBy(work, month => month.author)]
      .map(([staffId, months]) => ({
        name: personName(reading, staffId),
        total: (figure: (typeof FIGURES)[number]) => sum(months.map(month => month[figure])),
      }))
      .sort((a, b) => b.total('interest') - a.total('interest'));
    return present([
      table(t, branches, {
        title: t('navigation.branches'),
        columns: [
          column('branch', branch => branch.name),
          summed('newLoans', branch => branch.newLoans),
          summed('newCustomers', branch => branch.newCustomers),
          amount('lent', branch => branch.lent),
          amount('recovered', branch => branch.recovered),
          amount('interestCollected', branch => branch.interest),
          amount('principalOut', branch => branch.principalAtEnd),
          summed('active', branch => branch.active),
          summed('overdue', branch => branch.overdue),
        ],
      }),
      table(t, staff, {
        title: t('navigation.staff'),
        columns: [
          column('person', person => person.name),
          amount('lent', person => person.total('lent')),
          amount('recovered', person => person.total('recovered')),
          amount('interestCollected', person => person.total('interest')),
          amount('fees', person => person.total('fees')),
          amount('waived', person => person.total('waived')),
        ],
      }),
      staff.length > 0 && footnote(t('books.sideBySide.note')),
    ]);
  },
};
