import {answer, cut, isPull, isPush, loginPage, until} from './line';
import {DAY, usingServer} from './phones';

const world = usingServer();

test('a link cut mid-sync leaves one customer, one loan and one payout', async () => {
  const phone = await world.owner();
  const loan = await phone.lend(await phone.register());
  phone.line.meddle = (_, pass) => pass().then(cut);
  await expect(phone.sync()).rejects.toMatchObject({code: 'unreachable'});
  expect(phone.status()).toMatchObject({connection: 'offline', waiting: 2});

  phone.line.meddle = null;
  await phone.sync();
  expect(phone.status()).toMatchObject({connection: 'online', waiting: 0, refused: 0});
  for (const one of [phone, await world.owner(phone.email)]) {
    expect(await one.all('customer')).toHaveLength(1);
    expect(await one.all('loan')).toMatchObject([{id: loan.id, fields: {loanNo: 'MAIN-00001'}}]);
    expect(await one.cash()).toBe(-1_000_000);
  }
});

test.each([
  ['a timeout', cut],
  ['a 500', config => answer(config, 500, '{"error":{"code":"internal","message":""}}')],
  ['a 502 from a proxy', config => answer(config, 502, 'Bad gateway')],
  ['a 429', config => answer(config, 429)],
  ['a Wi-Fi login page that answers 200', loginPage],
  ['a Wi-Fi login page that answers 401', config => answer(config, 401, '<html/>')],
  ['a stranger that answers 410', config => answer(config, 410, 'Gone')],
  ['other JSON', config => answer(config, 200, '{"ok":true}')],
])('%s leaves the queue and the session whole', async (_, meddle) => {
  const phone = await world.owner();
  await phone.register();
  phone.line.meddle = meddle;
  await expect(phone.sync()).rejects.toMatchObject({name: 'ServerError'});
  expect(phone.status()).toMatchObject({connection: 'offline', waiting: 1, refused: 0});
  expect(phone.account.current().access).toBe('signedIn');

  phone.line.meddle = null;
  await phone.sync();
  expect(await (await world.owner(phone.email)).all('customer')).toHaveLength(1);
});

test('a payment reaches a second phone through a held pull, with nobody asking', async () => {
  const {owner, counter, loan} = await world.withLoan();
  owner.shop.sync.start();
  counter.shop.sync.start();
  await until(() => owner.line.requests.some(config => config.params?.wait));
  const payment = await counter.pay(loan, 5000);
  await until(async () => (await owner.find(payment)) && counter.status().waiting === 0);
  expect((await owner.find(payment)).fields.receiptNo).toBe('MAIN-R00001');
  expect((await counter.find(payment)).fields.receiptNo).toBe('MAIN-R00001');
  // Asking does not wait for the held pull to end.
  await owner.sync();
  expect(owner.status().connection).toBe('online');
});

test('work saved in airplane mode goes by itself when the network is back', async () => {
  const phone = await world.owner();
  phone.shop.sync.start();
  phone.services.network.setConnected(false);
  expect(phone.status().connection).toBe('offline');
  await phone.register();
  await until(() => phone.status().waiting === 1);
  phone.services.network.setConnected(true);
  await until(() => phone.status().waiting === 0 && phone.status().connection === 'online');
  expect(await (await world.owner(phone.email)).all('customer')).toHaveLength(1);
});

test('the wait that a 429 asks for is passed on', async () => {
  const phone = await world.owner();
  phone.line.meddle = config => answer(config, 429, '', {'retry-after': '120'});
  await expect(phone.sync()).rejects.toMatchObject({code: 'tooManyRequests', retryAfterMs: 120_000});
});

test('many 401s at once cause one refresh', async () => {
  const phone = await world.owner();
  await phone.register();
  world.server.clock.advance(DAY);
  await Promise.all([phone.sync(), ...Array.from({length: 8}, () => phone.shop.server.devices())]);
  expect(phone.line.requests.filter(config => config.url === '/auth/refresh')).toHaveLength(1);
  expect(phone.status().waiting).toBe(0);
});

test('a refresh whose reply is lost does not end the session', async () => {
  const phone = await world.owner();
  world.server.clock.advance(DAY);
  phone.line.meddle = (config, pass) => (config.url === '/auth/refresh' ? pass().then(cut) : pass());
  await expect(phone.sync()).rejects.toMatchObject({code: 'unreachable'});
  phone.line.meddle = null;
  await phone.restart();
  await phone.sync();
  expect(phone.account.current().access).toBe('signedIn');
});

test('a record edited while its push is in flight stays queued', async () => {
  const phone = await world.owner();
  const customer = await phone.register();
  phone.line.meddle = async (_, pass) => {
    phone.line.meddle = null;
    await phone.edit(customer, {name: 'Ravi K Menon'});
    return pass();
  };
  await phone.sync();
  expect((await (await world.owner(phone.email)).find(customer)).fields.name).toBe('Ravi K Menon');
});

test('an action too large for the server is set aside, and the rest go on', async () => {
  const phone = await world.owner();
  for (const [place, name] of ['Asha', 'Bala', 'Huge', 'Devi', 'Esha'].entries()) {
    await phone.register(name, `900000000${place}`);
  }
  phone.line.meddle = (config, pass) => (isPush(config) && config.data.includes('Huge') ? answer(config, 413) : pass());
  await phone.sync();
  expect(phone.status()).toMatchObject({connection: 'online', waiting: 0, refused: 1});
  expect(await phone.all('customer')).toHaveLength(5);
  expect(await (await world.owner(phone.email)).all('customer')).toHaveLength(4);
});

test('a type, a field and a flag from a newer release are kept, and their loan asks for an update', async () => {
  const {owner, counter, loan, customer} = await world.withLoan();
  const payment = await owner.pay(loan, 5000);
  await owner.edit(customer, {nickname: 'Ravi'});
  await owner.sync();
  counter.line.meddle = async (config, pass) => {
    const reply = await pass();
    return isPull(config)
      ? {...reply, data: reply.data.replace('"type":"payment"', '"type":"rebate","flags":["new"]')}
      : reply;
  };
  await counter.sync();
  expect(await counter.rows('records')).toContainEqual(expect.objectContaining({id: payment.id, type: 'rebate'}));
  expect(await counter.rows('loans')).toMatchObject([{needsUpdate: 1}]);

  await counter.edit(customer, {address: 'Fort Road'});
  await counter.sync();
  await owner.sync();
  expect((await owner.find(customer)).fields).toMatchObject({nickname: 'Ravi', address: 'Fort Road'});
});
