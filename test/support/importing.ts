import {randomUUID} from 'node:crypto';
import {unzipSync} from 'fflate';
import {guessLayout, openRegister, readRegister} from '@core/register';
import {importRegister, type ImportInput} from '@/features/moving/actions';
import {exportBusiness} from '@/features/moving/exporting/archive';
import {planImport} from '@/features/moving/importing/plan';
import type {Shift} from '@/session';
import {shop} from './registers';

/** Imports a file's first sheet as the screen does. The file must raise no question. */
export async function importFile(shift: Shift, bytes: Uint8Array, today: string, options: Partial<ImportInput> = {}) {
  const opened = openRegister(bytes);
  const sheet = 'sheets' in opened && opened.sheets[0];
  const reading = sheet ? await readRegister(sheet, guessLayout(sheet), {shop: {...shop, today}}) : opened;
  if (!('register' in reading)) {
    throw new Error(JSON.stringify(reading));
  }
  const plan = await planImport(shift, reading.register, {today});
  const file = {name: 'register.csv', digest: await shift.shop.services.crypto.digest(bytes)};
  const batchId = randomUUID();
  return {plan, batchId, finished: await importRegister(shift, batchId, {plan, file, ...options})};
}

export async function joined(chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>) {
  const parts = [];
  for await (const chunk of chunks) {
    parts.push(chunk);
  }
  return new Uint8Array(Buffer.concat(parts));
}

export async function exportAndUnzip(shift: Shift, today: string) {
  const entries: Record<string, Uint8Array> = {};
  const outcome = await exportBusiness(shift, randomUUID(), {
    today,
    files: {
      async save(_name, _type, chunks) {
        Object.assign(entries, unzipSync(await joined(chunks)));
        return 'Downloads';
      },
    },
  });
  return {outcome, entries};
}
