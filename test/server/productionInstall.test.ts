import {spawnSync} from 'node:child_process';
import {cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join, resolve} from 'node:path';

test('the server loads without the development packages', () => {
  const folder = mkdtempSync(join(tmpdir(), 'pledgewell-production-'));
  for (const path of ['core', 'server', 'package.json', 'tsconfig.json', 'tsconfig.server.json']) {
    cpSync(path, join(folder, path), {recursive: true});
  }
  const {packages} = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  const installed = Object.keys(packages).filter(path => path.lastIndexOf('node_modules') === 0 && !packages[path].dev);
  for (const path of [...installed, 'node_modules/.bin']) {
    mkdirSync(dirname(join(folder, path)), {recursive: true});
    symlinkSync(resolve(path), join(folder, path));
  }
  const {stderr} = spawnSync('npm', ['run', '-s', 'server'], {
    cwd: folder,
    env: {PATH: process.env.PATH},
    encoding: 'utf8',
  });
  rmSync(folder, {recursive: true});
  expect(stderr).toMatch('DATABASE_URL is missing');
});
