// What only this device knows: its cursor, its clock's error, wrong PINs, the chosen printer.
import type {Db} from './tables';

export async function readFact<Value>(db: Db, name: string): Promise<Value | null> {
  const row = await db.selectFrom('facts').select('value').where('name', '=', name).executeTakeFirst();
  return row ? JSON.parse(row.value) : null;
}

export async function writeFact(db: Db, name: string, value: unknown) {
  await db
    .replaceInto('facts')
    .values({name, value: JSON.stringify(value ?? null)})
    .execute();
}
