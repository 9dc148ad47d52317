// npm run simulate -- [--seed N] [--steps M] [--seeds K] [--jobs J] [--break cursor|repeats|outbox]
import {fork} from 'node:child_process';
import {once} from 'node:events';
import {availableParallelism} from 'node:os';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {openSimulation} from './run';
import {sabotages} from './sabotage';

const BREACHES_SHOWN = 5;
const whole = (least: number, usual: number) => z.coerce.number().int().min(least).default(usual);
const settings = z.object({
  seed: whole(0, 1),
  steps: whole(1, 1000),
  seeds: whole(1, 1),
  jobs: whole(1, availableParallelism()),
  break: z.enum(Object.keys(sabotages)).optional(),
});

const total = counts => Object.values(counts).reduce((sum, count) => sum + count, 0);
const figure = (count: number) => count.toLocaleString('en');

async function work({steps, break: broken}) {
  const simulation = await openSimulation();
  process.on('SIGINT', () => {}).on('disconnect', () => simulation.close().finally(() => process.exit()));
  process.on('message', async seed => {
    const result = await simulation.run(seed, steps, broken);
    process.send(result, () => {});
  });
  process.send({});
}

function printCounts(title: string, tables) {
  const names = [...new Set(tables.flatMap(Object.keys))];
  const rows = names.map(name => [name, total(tables.map(table => table[name] ?? 0))]).sort((a, b) => b[1] - a[1]);
  console.log(`\n${title}: ${figure(total(tables.map(total)))}`);
  rows.forEach(([name, count]) => console.log(`${figure(count).padStart(10)}  ${name}`));
}

function printSeed({seed, actions, faults, fingerprint, breaches}) {
  const verdict = breaches.length === 0 ? 'passed' : `${breaches.length} BREACHES`;
  console.log(
    `seed ${seed}: ${figure(total(actions))} actions, ${figure(total(faults))} faults, run ${fingerprint}, ${verdict}`,
  );
  breaches.slice(0, BREACHES_SHOWN).forEach(breach => console.log(`  ${breach}`));
}

async function direct({seed, seeds, jobs}) {
  const began = Date.now();
  const waiting = Array.from({length: seeds}, (_, place) => seed + place);
  const results = [];
  const workers = Array.from({length: Math.min(jobs, seeds)}, () => {
    const worker = fork(__filename, process.argv.slice(2), {env: {...process.env, SIMULATION_WORKER: '1'}});
    return worker.on('message', result => {
      if (result.breaches) {
        results.push(result);
        printSeed(result);
      }
      return waiting.length > 0 ? worker.send(waiting.shift()) : worker.disconnect();
    });
  });
  await Promise.all(workers.map(worker => once(worker, 'exit')));

  printCounts(
    'Actions',
    results.map(result => result.actions),
  );
  printCounts(
    'Faults',
    results.map(result => result.faults),
  );
  const passed = results.filter(result => result.breaches.length === 0).length;
  console.log(`\n${passed} of ${seeds} seeds passed in ${Math.round((Date.now() - began) / 1000)} s.`);
  process.exitCode = passed === seeds ? 0 : 1;
}

async function main() {
  const options = Object.fromEntries(Object.keys(settings.shape).map(name => [name, {type: 'string'}]));
  const chosen = settings.parse(parseArgs({options}).values);
  await (process.env.SIMULATION_WORKER ? work(chosen) : direct(chosen));
}

main().catch(error => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : error.message);
  process.exit(2);
});
