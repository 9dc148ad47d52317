// `npm test`: Jest, then the browser tests against one production build.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, mkdirSync, readFileSync, rmSync} from 'node:fs';
import {delimiter} from 'node:path';
import {findChromium} from '../dev/host/chromium';
import {buildPages} from '../dev/host/pages';
import {ensureDatabaseUrl, postgresFolderWith} from './support/cluster';
import {scratchDatabase} from './support/postgres';

const REPORT = '.cache/test-report.json';

async function checkPrerequisites() {
  findChromium();
  process.env.PATH += delimiter + postgresFolderWith('pg_dump');
  await ensureDatabaseUrl();
  const trial = await scratchDatabase().catch(error => {
    throw new Error(`The tests could not make a scratch database through DATABASE_URL: ${error.message || error.code}`);
  });
  await trial.drop();
}

/** Gives the runner's JSON report, if it got as far as writing one. */
async function runSuite(script: string, args: string[], env: NodeJS.ProcessEnv) {
  rmSync(REPORT, {force: true});
  const [code] = await once(
    spawn(process.execPath, [require.resolve(script), ...args], {stdio: 'inherit', env: {...process.env, ...env}}),
    'exit',
  );
  if (code !== 0) {
    process.exitCode = 1;
  }
  return existsSync(REPORT) ? JSON.parse(readFileSync(REPORT, 'utf8')) : {};
}

async function main() {
  await checkPrerequisites();
  mkdirSync('.cache', {recursive: true});
  const {
    numPassedTests = 0,
    numFailedTests = 0,
    numRuntimeErrorTestSuites = 1,
  } = await runSuite('jest/bin/jest', ['--json', `--outputFile=${REPORT}`], {NODE_ENV: 'test'});
  await buildPages();
  const {stats = {expected: 0, unexpected: 1}} = await runSuite(
    '@playwright/test/cli',
    ['test', '--reporter=list,json'],
    {PAGES_BUILT: '1', PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT},
  );
  console.log(
    `${numPassedTests + stats.expected} passed, ${numFailedTests + numRuntimeErrorTestSuites + stats.unexpected} failed`,
  );
}

main().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
