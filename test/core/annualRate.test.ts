import {annualPercentageRate} from '@core/annualRate';

test.each([
  ['255 days', 108000, '1978-01-03', '1978-09-15', 11.45],
  ['six whole months', 104400, '1978-07-15', '1979-01-15', 8.8],
  ['a month that ends early', 120000, '2027-01-31', '2027-02-28', 240],
  ['a year and a half', 113519, '1978-07-17', '1980-01-17', 8.76],
  ['two years', 124000, '1978-01-03', '1980-01-03', 11.36],
  ['no charge', 100000, '2027-01-01', '2029-03-01', 0],
])('the APR of 1,000 over %s', (_, repaid, startDate, dueDate, rate) => {
  expect(annualPercentageRate({financed: 100000, repaid, startDate, dueDate})).toBe(rate);
});

test('there is no APR when nothing was handed over', () => {
  expect(annualPercentageRate({financed: 0, repaid: 100, startDate: '2027-01-01', dueDate: '2027-02-01'})).toBeNull();
});
