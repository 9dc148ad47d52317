import {dayAt} from '@core/dates';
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
    now: () => trueTime() + clock.error,
    elapsed: () => trueTime() - clock.asleep,
    timeZone: () => timeZone,
  };
  return {owner, loan, clock, phone: await world.counter(owner, undefined, {clock})};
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

test.each([
  ['stays a year ahead over a restart', 365 * DAY, 365 * DAY, true],
  ['stays a day behind over a restart', -DAY, -DAY, true],
  ['is set back a month while the app runs', 0, -30 * DAY, false],
  ['was a day behind and is put right while the app runs', -DAY, 0, false],
  ['was a year ahead and is put right while the app is closed', 365 * DAY, 0, true],
  ['was a year behind and is put right while the app is closed', -365 * DAY, 0, true],
])('offline, the time is right on a phone that %s', async (_, before, after, closed) => {
  const {phone, clock} = await phoneWithClock(before);
  if (closed) {
    await phone.close();
  }
  world.server.clock.advance(2 * DAY);
  clock.error = after;
  if (closed) {
    await phone.restart();
  }
  expect(minutesOff(phone)).toBe(0);
  await phone.restart();
  expect(minutesOff(phone)).toBe(0);
});

test('a clock set back while the app is closed does not turn back the day', async () => {
  const {phone, clock} = await phoneWithClock(0);
  await phone.close();
  clock.error = -30 * DAY;
  await phone.restart();
  expect(minutesOff(phone)).toBe(0);
  expect(phone.status().clockErrorMs / DAY).toBeCloseTo(-30);
});

test('time passes while the phone sleeps', async () => {
  const {phone, clock} = await phoneWithClock(0);
  world.server.clock.advance(DAY);
  clock.asleep = DAY;
  expect(minutesOff(phone)).toBe(0);
});

test('a payment dated ahead by a clock moved forward offline counts on the day it arrives', async () => {
  const {owner, phone, loan, clock} = await phoneWithClock(0);
  clock.error = 365 * DAY;
  const payment = await phone.pay(loan, 5000);
  await syncAll(phone, owner);
  expect(await owner.find(payment)).toMatchObject({flags: ['clockWrong'], fields: {countsOn: loan.fields.startDate}});
  expect((await phone.stateOf(loan)).principal).toBe(995_000);
  expect(minutesOff(phone)).toBe(0);
});

test.each(['Pacific/Noumea', 'America/Regina'])("a phone set to %s books on the branch's day", async zone => {
  const {phone, loan} = await phoneWithClock(0, zone);
  for (let quarter = 0; quarter < 6; quarter++) {
    world.server.clock.advance(DAY / 6);
    expect((await phone.pay(loan, 100)).fields.date).toBe(dayAt(trueTime(), 'Asia/Kolkata'));
  }
});
