// The demo shop. One device in Node works through its months by the app's own actions, and then syncs.
import {setMetalRates} from '@/features/schemes/actions';
import {findRecord} from '@/store';
import type {Shop} from '@/sync';
import type {MovableClock} from '../host/clock';
import type {PrintShop} from '../host/printShop';
import {clockFollowing, ownerDevice, type KnownServer} from '../node';
import {drawPicture} from '../pictures';
import {planCash} from './cash';
import {DAYS_OPEN, openDiary, TIME_ZONE, type Diary} from './diary';
import {metalRates, SUBJECTS, type PhotoKeys} from './goods';
import {planLending} from './lending';
import {DEMO_EMAIL} from './logins';
import {act, openForBusiness} from './opening';

interface DemoSetting {
  server: KnownServer;
  /** The server's. */
  clock: MovableClock;
  photograph: PrintShop['photograph'];
}

async function takePhotos(shop: Shop, photograph: PrintShop['photograph']) {
  const keys: PhotoKeys = {};
  try {
    for (const [shot, subject] of SUBJECTS.entries()) {
      const jpeg = await photograph(drawPicture(subject, shot), {width: 800, height: 600});
      keys[subject] = await shop.photos.add(jpeg, 'image/jpeg');
    }
  } catch (error) {
    console.warn(`The demo shop lacks its photos. ${error}`);
  }
  return keys;
}

async function trade(shop: Shop, diary: Diary, photograph: PrintShop['photograph']) {
  const [business, photos] = await Promise.all([openForBusiness(shop), takePhotos(shop, photograph)]);
  for (let daysAgo = 0; daysAgo <= DAYS_OPEN; daysAgo += 7) {
    diary.on(daysAgo, () => act(business.counters.main.owner, setMetalRates, metalRates(daysAgo)));
  }
  planLending(business, diary, photos);
  planCash(business, diary);
  await diary.play();
}

/** Gives the owner's device. A demo shop that the server already holds is left as it is. */
export async function openDemoShop({server, clock, photograph}: DemoSetting) {
  const diary = openDiary(clock.now());
  const options = {clock: clockFollowing(diary.now, TIME_ZONE), deviceName: 'Counter tablet'};
  const device = await clock.stoppedAt(diary.now(), () => ownerDevice(server, DEMO_EMAIL, options));
  const {store, identity} = device.shop;
  const business = await findRecord(store.db, 'business', identity.businessId);
  const isNew = business?.fields.name === '' && Date.parse(business.updatedAt) <= diary.now();
  if (isNew) {
    await trade(device.shop, diary, photograph);
    // On a slow machine the server drops the connection that lay idle meanwhile, which costs the first try.
    await device.sync().catch(() => device.sync());
  }
  return {device, isNew};
}
