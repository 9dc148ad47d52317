// `npm run samples -- FOLDER`: every document of the demo shop, in each of its sizes and formats.
import {dayAt} from '@core/dates';
import {findRecord} from '@/store';
import {demoDevice} from './demo/alone';
import {openPrintShop} from './host/printShop';
import {bookSamples} from './samples/books';
import {counterSamples, noticeSamples} from './samples/counterPaper';
import {dayCloseSamples} from './samples/dayClose';
import type {SampleList} from './samples/sample';
import {writeSamples} from './samples/write';

const LISTS: SampleList[] = [counterSamples, noticeSamples, dayCloseSamples, bookSamples];

async function main(folder: string | undefined) {
  if (!folder) {
    throw new Error('Name the folder to write to: npm run samples -- FOLDER');
  }
  const printShop = openPrintShop();
  const device = await demoDevice(printShop.photograph);
  const {ownerId, branchId} = device.shop.identity;
  const owner = {shop: device.shop, staffId: ownerId ?? '', branchId};
  const branch = await findRecord(owner.shop.store.db, 'branch', owner.branchId);
  const today = dayAt(owner.shop.clock.now(), branch?.fields.timeZone ?? 'UTC');
  let files = 0;
  for (const list of LISTS) {
    files += await writeSamples(await list(owner, today), folder, printShop);
  }
  await Promise.all([device.close(), printShop.close()]);
  console.log(`Wrote ${files} files to ${folder}`);
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
