import {randomUUID} from 'node:crypto';
import {resetOwnerPin} from '@/features/auth/actions';
import {checkPin, hashPin, lockoutLeft} from '@/session';
import {findRecord, recordsOfType} from '@/store';
import {OWNER_PIN, testShops} from '../support/shop';

const openShop = testShops();
const MINUTE = 60_000;

async function lockScreen() {
  const made = await openShop();
  const person = async () => (await findRecord(made.db, 'staff', made.owner.staffId))!;
  /** The app as just started, with a wall clock and a monotonic one that move apart. */
  const start = () => {
    const time = {wall: made.server.clock.now(), elapsed: 0};
    const clock = {now: () => time.wall, elapsed: () => time.elapsed, timeZone: () => 'UTC'};
    const shop = {...made.device.shop, clock, services: {...made.device.services, clock}};
    const enter = async (pin: string) => checkPin(shop, {person: await person(), branchId: made.branchId, pin});
    const lockOut = async () => {
      for (let tries = 0; tries < 5; tries++) {
        await enter('0000');
      }
    };
    return {time, enter, lockOut, left: async () => lockoutLeft(shop, await person())};
  };
  return {made, person, start};
}

test('a PIN is stored only as a salted hash', async () => {
  const {made, person} = await lockScreen();
  const {pinHash, pinSalt} = (await person()).fields;
  const again = await hashPin(made.device.services.crypto, OWNER_PIN);
  expect(pinHash).toMatch(/^120000:[0-9a-f]{64}$/);
  expect([again.pinHash === pinHash, again.pinSalt === pinSalt]).toEqual([false, false]);
  await expect(hashPin(made.device.services.crypto, '123')).rejects.toMatchObject({field: 'pin'});
});

test('five wrong PINs lock the person for five minutes, and the owner is told', async () => {
  const {made, start} = await lockScreen();
  const {time, enter} = start();
  for (const triesLeft of [4, 3, 2, 1]) {
    expect(await enter('0000')).toEqual({status: 'wrong', triesLeft});
  }
  expect(await enter('0000')).toEqual({status: 'locked', waitMs: 5 * MINUTE});
  time.elapsed += 4 * MINUTE;
  expect(await enter(OWNER_PIN)).toEqual({status: 'locked', waitMs: MINUTE});
  time.elapsed += MINUTE;
  expect(await enter(OWNER_PIN)).toEqual({status: 'right'});
  expect((await recordsOfType(made.db, 'incident')).map(({fields}) => fields.kind)).toEqual(['pinLockout']);
});

test('guesses made at the same moment are all counted', async () => {
  const {enter} = (await lockScreen()).start();
  const outcomes = await Promise.all(['1111', '2222', '3333', '4444', '5555', OWNER_PIN].map(enter));
  expect(outcomes.map(({status}) => status)).toEqual(['wrong', 'wrong', 'wrong', 'wrong', 'locked', 'locked']);
});

test('neither a restart nor setting the clock forward shortens a lockout', async () => {
  const {start} = await lockScreen();
  const first = start();
  await first.lockOut();
  first.time.elapsed += 2 * MINUTE;
  expect(await first.left()).toBe(3 * MINUTE);

  const second = start();
  second.time.wall += 24 * 60 * MINUTE;
  expect(await second.enter(OWNER_PIN)).toEqual({status: 'locked', waitMs: 3 * MINUTE});
});

test('time that the server vouches for ends a lockout, even with the app closed', async () => {
  const {made, start} = await lockScreen();
  await start().lockOut();
  made.server.clock.advance(6 * MINUTE);
  await made.device.sync();
  expect(await start().enter(OWNER_PIN)).toEqual({status: 'right'});
});

test('a forgotten owner PIN is reset by an e-mailed code, and only by the right one', async () => {
  const {made, start} = await lockScreen();
  const {enter, lockOut} = start();
  await lockOut();
  await made.device.account.requestCode(made.email);
  const code = made.server.codeFor(made.email);
  const wrong = code === '000000' ? '000001' : '000000';
  const reset = (typed: string) => resetOwnerPin(made.device.shop, randomUUID(), {code: typed, pin: '135790'});
  await expect(reset(wrong)).rejects.toMatchObject({code: 'wrongCode'});
  await reset(code);
  expect(await enter('135790')).toEqual({status: 'right'});
});
