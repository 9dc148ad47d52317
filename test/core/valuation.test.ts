import {metalValue, mostToLend, netWeightG, parsePurity, purityName} from '@core/valuation';

test.each(['22K', '22 kt', '22ct', '22', '916', '91.6%', '91,6', '0.916'])('%s is 22 carat', typed => {
  expect(parsePurity(typed)).toEqual({value: 9160});
});

test.each(['', 'gold', '25K', '101%', '0', '-22'])('"%s" is no purity', typed => {
  expect(parsePurity(typed)).toEqual({problem: 'badPurity'});
});

test('a grade has one name, which reads back as itself', () => {
  const names = [purityName(9160, 'gold'), purityName(9250, 'silver'), purityName(200, 'silver')];
  expect(names).toEqual(['22K', '925', '2%']);
  expect(names.map(name => parsePurity(name).value)).toEqual([9160, 9250, 200]);
});

test('stones are not paid for, and the most to lend never passes the limit', () => {
  expect(netWeightG(10.3, 0.1)).toBe(10.2);
  expect(netWeightG(1, 2)).toBe(0);
  expect(metalValue({weightG: 12.5, stoneWeightG: 2.5, fineness: 9160}, 7000_00)).toBe(64120_00);
  expect(mostToLend(64120_00, 75)).toBe(48090_00);
  expect(mostToLend(1_01, 75)).toBe(75);
});
