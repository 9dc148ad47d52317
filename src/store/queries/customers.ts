import {sql, type Expression} from 'kysely';
import {phoneKey} from '@core/phone';
import {storeQuery, type Page} from '../query';
import {compact, fold} from '../searchKeys';
import type {Db} from '../tables';
import {recordNamedBy} from './records';

/** Customers in their own right: those merged into another are left out. */
export const selectCustomers = (db: Db) => db.selectFrom('customers').whereRef('holderId', '=', 'id');

/** All of them less the merged ones, since both counts come from an index. */
export async function countCustomers(db: Db) {
  const {count} = await db
    .selectFrom('customers')
    .select(sql<number>`(select count(*) from customers) - count(*)`.as('count'))
    .where('mergedInto', 'is not', null)
    .whereRef('holderId', '!=', 'id')
    .executeTakeFirstOrThrow();
  return count;
}

const MOST_SEARCH_WORDS = 8;
const LAST_LETTER = '\u{10ffff}';

/**
 * Every typed word must be somewhere in a name, place, phone or ID number; no words match everyone. They come by name,
 * and those whose name begins with the first word lead.
 */
export function selectMatchingCustomers(db: Db, typed: string, page: Page) {
  const holds = (part: string) => sql<boolean>`instr(searchText, ${part}) > 0`;
  const words = fold(typed).split(/\s+/).filter(Boolean).slice(0, MOST_SEARCH_WORDS);
  // A number is often typed with separators, or with the 0 that is dialled before it.
  const bare = (word: string) => compact(word).replace(/^0+(?=\d{4})/, '') || word;
  // Either spelling holds these digits, and one `glob` rules most customers out at half the cost of trying both.
  const digits = /[1-9]\d*/.exec(words.join(' '))?.[0];
  const [first = ''] = words;
  const begins = sql<boolean>`sortName between ${first} and ${first + LAST_LETTER}`;
  const matching = (condition: Expression<boolean>) =>
    db
      .selectFrom(
        selectCustomers(db)
          .select(['id', 'name'])
          .$if(digits !== undefined, query => query.where(sql<boolean>`searchText glob ${`*${digits}*`}`))
          .where(({and, or}) => and(words.map(word => or([...new Set([word, bare(word)])].map(holds)))))
          .where(condition)
          .orderBy('sortName')
          .orderBy('searchText')
          .limit(page.offset + page.limit)
          .as('some'),
      )
      .selectAll();
  // Once the first part has filled the page, SQLite does not run the second, which reads every customer.
  const both = matching(begins).unionAll(matching(sql`not ${begins}`));
  return db.selectFrom(both.limit(page.limit).offset(page.offset).as('matching'));
}

/** Everyone whose own number this is. More than one means that two phones registered it offline. */
export async function customersWithPhone(db: Db, phone: string, country: string) {
  const key = phoneKey(phone, country);
  return key === '' ? [] : selectCustomers(db).selectAll().where('phoneKey', '=', key).execute();
}

/** The customer with this id, or the one that they were merged into. */
export const findCustomer = storeQuery('findCustomer', ['customers'], (db: Db, customerId: string) =>
  recordNamedBy<'customer'>(db, sql`(select holderId from customers where id = ${customerId})`),
);
