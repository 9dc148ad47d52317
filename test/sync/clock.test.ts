import {addDays, dayAt} from '@core/dates';
import {DAY, syncAll, usingServer} from './phones';

const world = usingServer();
const trueTime = () => world.server.clock.now();
const minutesOff = phone => Math.abs(Math.round((phone.shop.clock.now() - trueTime()) / 60_000));

async function phoneWithClock(error: number, timeZone = 'Asia/Kolkata') {
  const owner = await world.owner();
  const loan = await owner.lend(await owner.register());
  const clock = {
    error,
    asleep: 0,
    switchedOnAt: trueTime(),
    now: () => trueTime() + clock.error,
    elapsed: () => trueTime() - clock.asleep,
    uptime: {milliseconds: () => trueTime() - clock.switchedOnAt, origin: () => String(clock.switchedOnAt)},
    timeZone: () => timeZone,
  };
  const phone = await world.counter(owner, undefined, {clock});
  /** The phone is off for two days, and comes on with this error. */
  async function switchOffAndOn(errorThen: number) {
    await phone.close();
    world.server.clock.advance(2 * DAY);
    Object.assign(clock, {error: errorThen, switchedOnAt: trueTime()});
    await phone.restart();
  }
  return {owner, loan, clock, phone, switchOffAndOn};
}

test('a phone a day ahead dates a payment rightly, tells the owner once, and goes on when put right', async () => {
  const {owner, phone, loan, clock} = await phoneWithClock(DAY);
  const payment = await phone.pay(loan, 5000);
  await syncAll(phone, owner);
  expect(payment.fields.date).toBe(loan.fields.startDate);
  expect(phone.status().clockErrorMs / DAY).toBeCloseTo(1);

  clock.error = 0;
  await phone.pay(loan, 5000);
  await syncAll(phone, owner);
  expect(phone.status()).toMatchObject({clockErrorMs: 0, waiting: 0, refused: 0});
  expect(await owner.stateOf(loan)).toEqual({...(await phone.stateOf(loan)), principal: 990_000});
  expect(await owner.all('incident')).toMatchObject([
    {fields: {kind: 'clockWrong', subjectId: phone.shop.identity.deviceId}},
  ]);
});

describe.each([
  ['stays a year ahead', 365 * DAY, 365 * DAY],
  ['stays a day behind', -DAY, -DAY],
  ['is set forward a day', 0, DAY],
  ['is set forward a year', 0, 365 * DAY],
  ['is set back a month', 0, -30 * DAY],
  ['was a day behind and is put right', -DAY, 0],
  ['was a year ahead and is put right', 365 * DAY, 0],
])('offline, the time is right on a phone whose clock %s', (_, before, after) => {
  test.each(['runs', 'is closed'])('while the app %s', async app => {
    const {phone, clock} = await phoneWithClock(before);
    if (app === 'is closed') {
      await phone.close();
    }
    world.server.clock.advance(2 * DAY);
    Object.assign(clock, {error: after, asleep: DAY});
    if (app === 'is closed') {
      await phone.restart();
    }
    expect(minutesOff(phone)).toBe(0);
    await phone.restart();
    expect(minutesOff(phone)).toBe(0);
    expect(phone.status().clockErrorMs / DAY).toBeCloseTo(after / DAY);
  });
});

test.each([
  ['stays a year ahead', 365 * DAY, 365 * DAY],
  ['stays a day behind', -DAY, -DAY],
  ['was a year ahead and is put right', 365 * DAY, 0],
  ['was a year behind and is put right', -365 * DAY, 0],
])('after it was switched off, the time is right on a phone whose clock %s', async (_, before, after) => {
  const {phone, switchOffAndOn} = await phoneWithClock(before);
  await switchOffAndOn(after);
  expect(minutesOff(phone)).toBe(0);
  await switchOffAndOn(after);
  expect(minutesOff(phone)).toBe(0);
});

test.each([DAY, 365 * DAY, -365 * DAY])(
  'a phone that comes on wrong by %d ms can be put right offline',
  async error => {
    const {phone, clock, switchOffAndOn} = await phoneWithClock(0);
    await switchOffAndOn(error);
    clock.error = 0;
    expect(minutesOff(phone)).toBe(0);
    for (clock.error of [30 * DAY, -30 * DAY]) {
      expect(minutesOff(phone)).toBe(0);
    }
  },
);

test('a leap of a year is taken back when the phone next comes on with a likely time', async () => {
  const {phone, switchOffAndOn} = await phoneWithClock(0);
  await switchOffAndOn(365 * DAY);
  await switchOffAndOn(0);
  expect(minutesOff(phone)).toBe(0);
});

test('a clock set back while the phone is off loses only the time that it was off', async () => {
  const {phone, switchOffAndOn} = await phoneWithClock(0);
  await switchOffAndOn(-30 * DAY);
  expect(minutesOff(phone)).toBe(2 * 24 * 60);
  expect(phone.status().clockErrorMs / DAY).toBeCloseTo(-28);
});

test('a count that runs back moves the time neither way', async () => {
  const {phone, clock} = await phoneWithClock(0);
  world.server.clock.advance(9 * DAY);
  expect(minutesOff(phone)).toBe(0);
  clock.uptime.milliseconds = () => 2 * DAY;
  expect(minutesOff(phone)).toBe(0);
});

test('time passes while the phone sleeps', async () => {
  const {phone, clock} = await phoneWithClock(0);
  world.server.clock.advance(DAY);
  clock.asleep = DAY;
  expect(minutesOff(phone)).toBe(0);
});

test('a payment dated ahead by a phone that came on with a wrong clock counts on the day it arrives', async () => {
  const {owner, phone, loan, switchOffAndOn} = await phoneWithClock(0);
  await switchOffAndOn(365 * DAY);
  const payment = await phone.pay(loan, 5000);
  await syncAll(phone, owner);
  expect(await owner.find(payment)).toMatchObject({
    flags: ['clockWrong'],
    fields: {countsOn: addDays(loan.fields.startDate, 2)},
  });
  expect((await phone.stateOf(loan)).principal).toBe(996_333);
  expect(minutesOff(phone)).toBe(0);
});

test.each(['Pacific/Noumea', 'America/Regina'])("a phone set to %s books on the branch's day", async zone => {
  const {phone, loan} = await phoneWithClock(0, zone);
  for (let quarter = 0; quarter < 6; quarter++) {
    world.server.clock.advance(DAY / 6);
    expect((await phone.pay(loan, 100)).fields.date).toBe(dayAt(trueTime(), 'Asia/Kolkata'));
  }
});
