import {problemsOf, read, registerWith} from '../support/registers';

const loansWith = async (columns, answers = {}) => (await read(registerWith(columns), answers)).loans;
const rates = (heading, values, answers = {}) => read(registerWith({[heading]: values}, ['Rate p.m.']), answers);

describe('dates', () => {
  test.each([
    '05-Jan-26',
    '5th January 2026',
    'Jan 5, 2026',
    'Mon, 5 Jan 2026',
    '2026/1/5',
    '20260105',
    '46027',
    '2026-01-05 23:30:00',
    '५ जनवरी २०२६',
  ])('%s is 5 January 2026', async date =>
    expect(await loansWith({Date: [date]})).toMatchObject([{startDate: '2026-01-05'}]),
  );

  test.each([
    [{Date: ['02/03/26', '17/03/26']}, '2026-03-02'],
    [{Date: ['02/03/26', '3/17/26 4:05 PM']}, '2026-02-03'],
    [{Date: ['02/03/26'], 'Due date': ['30/06/26']}, '2026-03-02'],
    [{'Loan date (mm/dd/yyyy)': ['02/03/2026']}, '2026-02-03'],
  ])('the file settles day and month: %j', async (columns, startDate) => {
    expect((await loansWith(columns))[0].startDate).toBe(startDate);
  });

  test('asks where the file cannot settle them', async () => {
    const {questions} = await read(registerWith({Date: ['01/01/2026', '02/03/2026']}));
    expect(questions).toMatchObject([{id: 'dateOrder:startDate', row: 3, column: 'Date', value: '02/03/2026'}]);
    expect(await loansWith({Date: ['02/03/2026']}, {[questions[0].id]: 'monthFirst'})).toMatchObject([
      {startDate: '2026-02-03'},
    ]);
  });

  test('asks about a column written both ways, and reports the dates that then do not fit', async () => {
    const file = registerWith({Date: ['17/03/2026', '03/17/2026']});
    expect((await read(file)).questions).toMatchObject([{code: 'dateOrder'}]);
    expect(problemsOf(await read(file, {dateOrder: 'dayFirst'}))).toEqual([[3, 'Date', 'badDate']]);
  });
});

describe('numbers', () => {
  test.each([
    ['Rs. 1,00,000/-', 10000000],
    ['Rs.500', 50000],
    ['1.234,50', 123450],
    ['1 234,5', 123450],
    ['50,000', 5000000],
    ['५०००', 500000],
    ['1.25E+05', 12500000],
  ])('the amount %s', async (amount, principal) => {
    expect(await loansWith({Amount: [amount]})).toMatchObject([{principal}]);
  });

  test.each([
    [{Wt: ['12.5 g']}, 12.5],
    [{Wt: ['1.2kg']}, 1200],
    [{'Weight (kg)': ['0.0125']}, 12.5],
    [{Wt: ['31,250', '4,5']}, 31.25],
    [{Wt: ['1,250', '4.5']}, 1250],
    [{Wt: ['31.250'], Amount: ['50,000']}, 31.25],
  ])('the weight in %j', async (columns, weightG) => {
    expect((await loansWith(columns))[0].items).toMatchObject([{weightG}]);
  });

  test('asks for the decimal mark where nothing shows it', async () => {
    expect((await read(registerWith({Amount: ['50.000']}))).questions).toMatchObject([{code: 'decimalMark'}]);
    expect(await loansWith({Amount: ['50.000']}, {decimalMark: 'comma'})).toMatchObject([{principal: 5000000}]);
    expect(await loansWith({Amount: ['50.000']}, {decimalMark: 'point'})).toMatchObject([{principal: 5000}]);
  });

  test('a point typed for a thousands comma does not make a loan a thousand times smaller', async () => {
    expect(problemsOf(await read(registerWith({Amount: ['25,000', '50.000']})))).toEqual([
      [3, 'Amount', 'ambiguousNumber'],
    ]);
  });

  test('an amount written against its column is reported', async () => {
    const register = await read(registerWith({Amount: ['7,250.50', '25,000', '50,00']}));
    expect(problemsOf(register)).toEqual([[4, 'Amount', 'ambiguousNumber']]);
  });
});

describe('rates', () => {
  test.each([
    ['Rate', '2%', 2],
    ['Rate', '1,125', 1.125],
    ['ROI % p.a.', '25', 2.0833],
    ['Rate', '18% p.a.', 1.5],
    ['Monthly interest', '20', 20],
  ])('%s of %s', async (heading, rate, ratePct) => {
    expect((await rates(heading, [rate])).loans).toMatchObject([{ratePct}]);
  });

  test.each([
    ['Rate', '24', 'ratePeriod', 'yearly', 2],
    ['Rate', '10', 'ratePeriod', 'monthly', 10],
    ['Rate', '0.015', 'rateScale', 'fraction', 1.5],
    ['Remarks', 'old', 'noRate', 'usualRate', 1.75],
  ])('%s of %s asks %s', async (heading, rate, code, answer, ratePct) => {
    expect((await rates(heading, [rate])).questions).toMatchObject([{code}]);
    expect((await rates(heading, [rate], {[code]: answer})).loans).toMatchObject([{ratePct}]);
  });
});

test.each([
  ['Name', '', 'required'],
  ['Name', '???? ???', 'lostLetters'],
  ['Name', 'a'.repeat(201), 'tooLong'],
  ['Rate p.m.', '', 'required'],
  ['Rate p.m.', '2 per week', 'notANumber'],
  ['Rate p.m.', '101', 'tooLarge'],
  ['Amount', '5k', 'notANumber'],
  ['Amount', '-500', 'negative'],
  ['Amount', '0', 'notPositive'],
  ['Date', '31 Feb 2026', 'badDate'],
  ['Date', '2027-01-28', 'futureDate'],
  ['Paid up to', '2026-01-24', 'beforeStart'],
  ['Balance', '5200', 'moreThanLent'],
  ['Mobile', '9.19E+11', 'roundedPhone'],
  ['Mobile', '9000', 'badPhone'],
  ['Weight', '2 tola', 'unknownUnit'],
  ['Term', '90 days', 'unknownUnit'],
  ['Status', 'lost', 'unknownStatus'],
  ['Rate steps', 'later 3', 'unknownWord'],
])('%s of "%s" is reported as %s', async (heading, value, code) => {
  const register = await read(registerWith({[heading]: [value]}));
  expect(problemsOf(register)).toEqual([[2, heading, code]]);
  expect(register).toMatchObject({loans: [], customers: []});
});
