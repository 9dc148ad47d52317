import {inspect} from 'node:util';
import {AxiosError} from 'axios';
import Database from 'better-sqlite3';
import {withoutUserData} from '@core/crashReport';

const planted = ['Ravi Menon', 'रवि', '482913', '5551 2340 9876', 'ABCDE1234F', 'eyJhbGciOi.eyJzdWIi.c2ln'];

function thrownBy(work) {
  try {
    work();
  } catch (error) {
    return error;
  }
  throw new Error('Nothing was thrown.');
}

const carriers = {
  message: secret => new TypeError(`Cannot save ${secret}`),
  'message shaped like a stack': secret => new Error(`Bad note\n    at ${secret} (home:10:30)`),
  cause: secret => new Error('Failed', {cause: new Error(secret)}),
  'name and code': secret => Object.assign(new Error(), {name: secret, code: secret}),
  request: secret => new AxiosError('Refused', 'ERR_BAD_REQUEST', {data: secret, headers: {Authorization: secret}}),
  query: secret => thrownBy(() => new Database(':memory:').prepare(`select * from "${secret}"`)),
  'thrown text': secret => secret,
  'thrown record': secret => ({name: secret}),
};

test.each(Object.keys(carriers))('no name, PIN, ID number or token reaches a crash report through a %s', carrier => {
  for (const secret of planted) {
    const thrown = carriers[carrier](secret);
    expect(inspect(thrown, {depth: null, showHidden: true})).toContain(secret);
    expect(inspect(withoutUserData(thrown), {depth: null, showHidden: true})).not.toContain(secret);
  }
});

test('a crash report keeps the kind of error, its code and where it was thrown', () => {
  function takePayment() {
    throw Object.assign(new RangeError('Ravi Menon'), {code: 'SQLITE_FULL'});
  }
  const report = withoutUserData(thrownBy(takePayment));
  expect(report.message).toBe('RangeError SQLITE_FULL');
  expect(report.stack.split('\n')[1]).toMatch(/at takePayment .*crashReport\.test\.ts:\d+/);
});
