import {randomUUID} from 'node:crypto';
import {addDays, dayAt} from '@core/dates';
import {setUpShop} from '@/features/auth/actions';
import {saveCustomer} from '@/features/customers/actions';
import {createLoan} from '@/features/pledge/actions';
import {perform, workOnLoan, type Shift} from '@/session';
import type {PrintShop} from '../host/printShop';
import {ownerDevice} from '../node';
import {drawPicture, PICTURE_SIZE} from '../pictures';
import {standInServer} from '../standIns';

async function stock(owner: Shift, printShop: PrintShop) {
  const {shop} = owner;
  const style = {currency: '₹', grouping: 'indian', country: 'IN'} as const;
  await setUpShop(shop, randomUUID(), {
    ...style,
    shopName: 'Kaveri Bankers',
    ownerName: 'Meera Nair',
    openingCash: 5_00_000_00,
    pin: '2468',
  });
  await perform(owner, randomUUID(), work =>
    work.editSettings({receiptHeader: '12 Bazaar Street', licenceNo: 'PB/77'}),
  );

  const id = randomUUID();
  const photoKey = await shop.photos.add(
    await printShop.photograph(drawPicture('ring', 1), PICTURE_SIZE),
    'image/jpeg',
  );
  await createLoan(owner, randomUUID(), {
    id,
    customerId: await saveCustomer(owner, randomUUID(), {name: 'Ravi Menon', phone: '9000000001'}),
    principal: 25_000_00,
    startDate: addDays(dayAt(shop.clock.now(), 'UTC'), -45),
    items: [
      {description: 'Gold ring', category: 'Gold', weightG: 8, purity: '22K', appraisedValue: 40_000_00, photoKey},
    ],
  });
  await perform(owner, randomUUID(), async work => (await workOnLoan(work, id)).take(500_00, {method: 'cash'}));
}

/** The shop that samples are made from, on the stand-in server. */
export async function openSampleShop(printShop: PrintShop) {
  const codes = new Map<string, string>();
  const server = await standInServer({now: Date.now, showCode: ({email, code}) => codes.set(email, code)});
  const url = await server.listen({host: '127.0.0.1', port: 0});
  const device = await ownerDevice({url, codeFor: email => codes.get(email) ?? ''}, 'samples@example.com');
  const {ownerId, branchId} = device.shop.identity;
  const owner = {shop: device.shop, staffId: ownerId ?? '', branchId};
  await stock(owner, printShop);
  await device.sync();
  return {owner, close: () => device.close().then(() => server.close())};
}
