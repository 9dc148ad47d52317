import {sql} from 'kysely';

export const DERIVED = ['loans', 'movements', 'dayTotals', 'dueSpells', 'customers', 'numbers'];

/** Every row that is worked out from the records, as text that begins with its branch. */
export async function derivedRows(db) {
  const tables = {};
  for (const table of DERIVED) {
    const {rows} = await sql`select * from ${sql.table(table)}`.execute(db);
    // A day whose entries have all moved away keeps a row of zeros.
    const telling = rows.filter(row => table !== 'dayTotals' || Object.values(row).some(value => Math.abs(value) > 0));
    tables[table] = telling.map(row => `${row.branchId ?? ''}|${Object.values(row).join('|')}`).sort();
  }
  return tables;
}
