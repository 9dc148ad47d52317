import {straySources} from '../../scripts/straySources';

const root = '/home/dev/pledgewell';
const at = (...files) => files.map(file => `${root}/${file}`);

test('a phone bundle may hold nothing from the tooling or the server', () => {
  const strays = ['dev/node/crypto.ts', 'test/support/server.ts', 'bench/main.ts', 'server/app.ts'];
  expect(straySources(at('index.js', 'src/services.ts', ...strays), root)).toEqual(strays);
});

test('folders that only share a name with the tooling pass', () => {
  const sources = ['__prelude__', ...at('index.js', 'device/pdf.ts', 'node_modules/some-library/dev/index.js')];
  expect(straySources(sources, root)).toEqual([]);
});

test('a source map that cannot be read does not pass as clean', () => {
  expect(() => straySources(['/index.js', '/dev/start.ts'], root)).toThrow('entry file');
});
