import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {devProcessAt} from '../../../dev/devState';

/** `npm run dev` on a free port. It serves the build that `npm test` made, or else the source. */
export async function startDevProcess(databaseUrl = '', port = '0') {
  const pages = process.env.PAGES_BUILT ? 'built' : 'fixed';
  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts', `--pages=${pages}`], {
    cwd: join(__dirname, '../../..'),
    env: {...process.env, PORT: port, DATABASE_URL: databaseUrl, SMTP_URL: ''},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  for await (const line of createInterface(child.stdout)) {
    const origin = /http:\/\/[\d.:]+/.exec(line)?.[0];
    if (origin) {
      child.stdout.resume();
      return {...devProcessAt(origin), origin, stop: () => child.kill() && exited};
    }
  }
  throw new Error('The dev process ended before it gave its address.');
}
export type DevProcess = Awaited<ReturnType<typeof startDevProcess>>;
