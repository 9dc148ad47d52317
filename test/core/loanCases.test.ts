import {spawnSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {figuresOfCase, loanCase} from '../../dev/loanCase';

const linesOf = (name: string) => readFileSync(`test/cases/${name}.jsonl`, 'utf8').trim().split('\n');

describe.each(['loans-default', 'loans-schemes'])('%s', name => {
  test.each(linesOf(name).map((line, index) => [index + 1, JSON.parse(line)]))('line %i', (_, worked) => {
    expect(figuresOfCase(loanCase.parse(worked))).toMatchObject(worked.expect);
  });
});

test('the replay command answers line for line, and says what is wrong with a bad one', () => {
  const {expect: figures, ...good} = JSON.parse(linesOf('loans-default')[2]);
  const input = [JSON.stringify({...good, on: '2027-02-30'}), '', '{"loan":', JSON.stringify(good)].join('\r\n');
  const {stdout, status} = spawnSync('npm', ['run', '-s', 'replay'], {input, encoding: 'utf8'});
  expect(
    stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toEqual([
    {error: 'Line 1: on must be a date that exists, written YYYY-MM-DD'},
    {error: expect.stringContaining('Line 3: not one whole JSON history')},
    figures,
  ]);
  expect(status).toBe(1);
});
