import {eventRules} from '@core/records';
import {openSimulation} from './run';

jest.setTimeout(180_000);

let simulation;
beforeAll(async () => {
  simulation = await openSimulation();
});
afterAll(() => simulation.close());

test('a few seeds lose nothing, and between them play every kind of event', async () => {
  let unplayed = Object.keys(eventRules);
  for (let seed = 1; seed <= 3 || (unplayed.length > 0 && seed <= 8); seed++) {
    const {breaches, faults, types} = await simulation.run(seed, 250);
    expect({seed, breaches}).toEqual({seed, breaches: []});
    expect(Object.keys(faults).length).toBeGreaterThan(5);
    unplayed = unplayed.filter(type => !types[type]);
  }
  expect(unplayed).toEqual([]);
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
  for (let seed = 1; seed <= 20 && !breaches.some(breach => symptom.test(breach)); seed++) {
    ({breaches} = await simulation.run(seed, 120, broken));
  }
  expect(breaches).toContainEqual(expect.stringMatching(symptom));
});
