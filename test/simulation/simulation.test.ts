import {openSimulation} from './run';

let simulation;
beforeAll(async () => {
  simulation = await openSimulation();
});
afterAll(() => simulation.close());

test.each([1, 2, 3])('seed %i loses nothing', async seed => {
  const {breaches, faults} = await simulation.run(seed, 250);
  expect(breaches).toEqual([]);
  expect(Object.keys(faults).length).toBeGreaterThan(5);
});

test('a seed repeats its run', async () => {
  const first = await simulation.run(4, 80);
  expect(await simulation.run(4, 80)).toEqual(first);
});

test.each([
  ['cursor', /lacks/],
  ['repeats', /saved \d+ records, and the server holds/],
  ['outbox', /which the server does not give it/],
])('with its %s broken, sync is caught', async (broken, symptom) => {
  let breaches = [];
  for (let seed = 1; seed <= 10 && breaches.length === 0; seed++) {
    ({breaches} = await simulation.run(seed, 120, broken));
  }
  expect(breaches).toContainEqual(expect.stringMatching(symptom));
});
