// Builds the Android and iOS release bundles the way Gradle and Xcode do, which needs neither SDK.
import {spawnSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {straySources} from './straySources';

const ROOT = resolve(__dirname, '..');
const OUTPUT = join(ROOT, 'build/bundles');
const REACT_NATIVE = join(ROOT, 'node_modules/react-native/cli.js');

const HERMESC_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function fail(message: string): never {
  console.error(message);
  process.exit(1);
}

function run(step: string, command: string, args: string[]): void {
  const {status, error} = spawnSync(command, args, {
    cwd: ROOT,
    stdio: 'inherit',
    env: {...process.env, NODE_ENV: 'production'},
  });
  if (status !== 0) {
    fail(`${step} failed. ${error?.message ?? ''}`);
  }
}

function build(platform: 'android' | 'ios', hermesc: string): void {
  const folder = join(OUTPUT, platform);
  const script = join(folder, 'index.js');
  const sourceMap = `${script}.map`;
  const bytecode = join(folder, 'index.hbc');
  mkdirSync(folder, {recursive: true});

  run(`Bundling for ${platform}`, process.execPath, [
    REACT_NATIVE,
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--sourcemap-output=${sourceMap}`,
    `--assets-dest=${folder}`,
  ]);

  const {sources} = JSON.parse(readFileSync(sourceMap, 'utf8')) as {sources: string[]};
  const strays = straySources(sources, ROOT);
  if (strays.length > 0) {
    fail(`The ${platform} bundle holds files that must not ship:\n${strays.join('\n')}`);
  }

  run(`Compiling for ${platform}`, hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, script]);
  console.log(`${platform}: ${sources.length} files, ${(statSync(bytecode).size / 1e6).toFixed(1)} MB of bytecode`);
}

const compiler = HERMESC_BY_HOST[process.platform] ?? fail(`Hermes has no compiler for ${process.platform}.`);
rmSync(OUTPUT, {recursive: true, force: true});
for (const platform of ['android', 'ios'] as const) {
  build(platform, join(ROOT, 'node_modules/hermes-compiler/hermesc', compiler));
}
