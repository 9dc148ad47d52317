import {shopSettings} from '@/store';
import {cut, isPush} from './line';
import {syncAll, usingServer} from './phones';

const world = usingServer();
const settingsOn = phone => shopSettings(phone.shop.store.db);

function set(phone, changed) {
  world.server.clock.advance(60_000);
  return phone.act(work => work.editSettings(changed));
}

async function twoPhones(settings = {}) {
  const one = await world.owner();
  await set(one, settings);
  await one.sync();
  return [one, await world.owner(one.email)];
}

describe.each([
  ['in the order of their edits', phones => phones],
  ['in the other order', phones => [...phones].reverse()],
])('two phones that edit the settings offline, and sync %s,', (_, inOrder) => {
  async function agreed(phones) {
    await syncAll(...inOrder(phones));
    expect(await settingsOn(phones[0])).toEqual(await settingsOn(phones[1]));
    return settingsOn(phones[0]);
  }

  test('keep both edits, down to a switch, a wording and an entry of a list', async () => {
    const [one, other] = await twoPhones({extras: ['holds'], categories: ['Gold', 'Tools'], wording: {a: 'A', b: 'B'}});
    await set(one, {graceDays: 7, extras: [], categories: ['Gold'], wording: {b: 'B'}});
    await set(other, {name: 'Lotus', extras: ['holds', 'packets'], categories: ['Gold', 'Tools', 'Phones']});
    await set(other, {wording: {a: 'A', b: 'Bee'}});
    const {wording, ...rest} = await agreed([one, other]);
    expect(wording).toEqual({b: 'Bee'});
    expect(rest).toMatchObject({graceDays: 7, name: 'Lotus', extras: ['packets'], categories: ['Gold', 'Phones']});
  });

  test('keep the later of two values for one setting', async () => {
    const [one, other] = await twoPhones();
    await set(one, {defaultRatePct: 3});
    await set(other, {name: 'Lotus'});
    await set(other, {defaultRatePct: 4, graceDays: 2});
    await set(one, {graceDays: 7});
    expect(await agreed([one, other])).toMatchObject({defaultRatePct: 4, graceDays: 7});
  });

  test('do not bring back an edit that was taken back', async () => {
    const [one, other] = await twoPhones();
    await set(one, {graceDays: 7});
    await set(one, {graceDays: 0});
    await set(other, {name: 'Lotus'});
    expect(await agreed([one, other])).toMatchObject({graceDays: 0, name: 'Lotus'});
  });
});

test('an edit that is sent again does not undo a later one', async () => {
  const [one, other] = await twoPhones();
  await set(one, {graceDays: 7});
  await set(other, {name: 'Lotus'});
  await other.sync();
  one.line.meddle = (config, pass) => (isPush(config) ? pass().then(cut) : pass());
  await expect(one.sync()).rejects.toMatchObject({code: 'unreachable'});
  one.line.meddle = null;
  await other.sync();
  expect(await settingsOn(other)).toMatchObject({graceDays: 7, name: 'Lotus'});
  await set(other, {graceDays: 0});
  await syncAll(other, one);
  expect(await settingsOn(one)).toMatchObject({graceDays: 0, name: 'Lotus'});
  expect(one.status()).toMatchObject({waiting: 0, refused: 0});
});
