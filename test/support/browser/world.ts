import {randomUUID} from 'node:crypto';
import {addDays, dayAt, instantAt} from '@core/dates';
import type {FieldsInput} from '@core/records';
import {setUpShop} from '@/features/auth/actions';
import {saveCustomer} from '@/features/customers/actions';
import {createLoan} from '@/features/pledge/actions';
import {hashPin, perform, type Job, type Shift} from '@/session';
import {ownerDevice} from '../../../dev/node';
import type {DevProcess} from './devProcess';
import type {Phone} from './phone';

export const TIME_ZONE = 'Asia/Kolkata';
export const FIRST_DAY = '2027-01-01';
export const OWNER = {name: 'Lakshmi Rao', pin: '2468'};

/** The real server, the open phones, and the clock that they share. Each test starts on FIRST_DAY. */
export async function startWorld(dev: DevProcess) {
  let {clockLead} = await dev.state();
  const phones: Phone[] = [];
  const now = () => Date.now() + clockLead;
  const world = {
    url: `${dev.origin}/api`,
    clock: {now},
    phones,
    codeFor: async (email: string) => (await dev.state()).codes.find(sent => sent.email === email)!.code,
    today: () => dayAt(now(), TIME_ZONE),
    /** Lets time pass. After five minutes the phones lock. */
    async wait(milliseconds: number) {
      ({clockLead} = await dev.moveClock(milliseconds));
      await Promise.all(phones.map(phone => phone.set({clockLead})));
    },
    /** Moves to ten in the morning of that day, and unlocks the phones again. */
    async goTo(day: string) {
      await world.wait(instantAt(day, 10, TIME_ZONE) - now());
      await Promise.all(phones.map(phone => phone.unlock()));
    },
    passDays: (days: number) => world.goTo(addDays(world.today(), days)),
  };
  await world.goTo(FIRST_DAY);
  return world;
}
export type World = Awaited<ReturnType<typeof startWorld>>;

/** A new business on the owner's device in Node, for seeding through the real actions. Each step is synced. */
export async function foundShop(world: World) {
  const email = `${randomUUID()}@example.com`;
  const device = await ownerDevice(world, email);
  const {ownerId, branchId} = device.shop.identity;
  const owner: Shift = {shop: device.shop, staffId: ownerId!, branchId};

  async function act<Input, Result>(
    action: (shift: Shift, id: string, input: Input) => Promise<Result>,
    input: Input,
    as: Partial<Shift> = {},
  ) {
    const result = await action({...owner, ...as}, randomUUID(), input);
    await device.sync();
    return result;
  }
  const write = (run: Job['run'], as?: Partial<Shift>) => act(perform, run, as);
  const customer = (fields: Partial<Parameters<typeof saveCustomer>[2]> = {}) =>
    act(saveCustomer, {name: 'Ravi Menon', phone: '9000000001', ...fields});

  await perform(owner, randomUUID(), work => work.edit(work.branch, {timeZone: TIME_ZONE}));
  const style = {currency: '₹', grouping: 'indian', country: 'IN'} as const;
  await setUpShop(device.shop, randomUUID(), {
    ...style,
    shopName: 'Sample Bankers',
    ownerName: OWNER.name,
    pin: OWNER.pin,
    openingCash: 1_00_000_00,
  });
  await device.sync();

  let usualCustomerId: string | undefined;
  return {
    email,
    device,
    owner,
    branchId,
    db: device.shop.store.db,
    act,
    write,
    customer,
    settings: (changed: Partial<FieldsInput<'business'>>) => write(work => work.editSettings(changed)),
    /** By default 10,000 at 2% for 3 months, to Ravi Menon, on a gold chain. Gives the loan's id. */
    async loan(terms: Partial<Parameters<typeof createLoan>[2]> = {}, as?: Partial<Shift>) {
      const {id = randomUUID(), principal = 10_000_00} = terms;
      const customerId = terms.customerId ?? (usualCustomerId ??= await customer());
      const items = [{description: 'Gold chain', appraisedValue: principal * 2}];
      await act(createLoan, {items, ...terms, id, customerId, principal}, as);
      return id;
    },
    async hire({name = 'Arun Das', pin = '1357', ...fields}: Partial<FieldsInput<'staff'>> & {pin?: string} = {}) {
      const person = {
        role: 'staff' as const,
        branchId,
        name,
        ...(await hashPin(device.services.crypto, pin)),
        ...fields,
      };
      const staffId = randomUUID();
      await write(work => work.put('staff', person, staffId));
      return {name, pin, staffId, branchId: person.branchId};
    },
    async branch(fields: Partial<FieldsInput<'branch'>> = {}) {
      const id = randomUUID();
      await write(work =>
        work.put(
          'branch',
          {name: 'Market Road', code: 'MKT', timeZone: TIME_ZONE, firstLedgerDay: work.today, ...fields},
          id,
        ),
      );
      return id;
    },
  };
}
export type SeededShop = Awaited<ReturnType<typeof foundShop>>;
