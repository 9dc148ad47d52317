// A shop's old register of any size, as a spreadsheet saves it. The same arguments give the same file.
import {addDays, type Day} from '@core/dates';

const FIRST_NAMES = ['Asha', 'Ravi', 'Meena', 'Imran', 'Lata', 'Joseph', 'Kiran', 'Farida', 'Gopal', 'Nisha', 'Tara'];
const SURNAMES = [
  'Rao',
  'Menon',
  'Das',
  'Khan',
  'Pillai',
  'Shetty',
  'Varma',
  'Naik',
  'Bose',
  'Gowda',
  'Iyer',
  'Jain',
  'Roy',
];
const GOODS = ['Gold chain', 'Gold ring', 'Bangle pair', 'Ear studs', 'Silver anklets', 'Necklace', 'Gold coin'];
const HEADINGS =
  'Pledge No,Date,Customer Name,Mobile,Address,Item,Wt (g),Loan Amt,Interest p.m.,Interest paid up to,Status,Closed on';
const DAYS_COVERED = 700;

const dayFirst = (day: Day) => day.split('-').reverse().join('/');

/** A loan on each row. Every fourth is released, and each customer has about three. */
export function bigRegister(rowCount: number, today: Day) {
  const customers = Math.ceil(rowCount / 3);
  const open = {count: 0, principal: 0};
  const rows = Array.from({length: rowCount}, (_, row) => {
    const person = (row * 1_000_003) % customers;
    const start = addDays(today, Math.floor((row * DAYS_COVERED) / rowCount) - DAYS_COVERED - 30);
    const monthOn = dayFirst(addDays(start, 30));
    const amount = 1000 + ((row * 37) % 200) * 500;
    const released = row % 4 === 3;
    if (!released) {
      open.count += 1;
      open.principal += amount * 100;
    }
    return [
      `P-${row + 1}`,
      dayFirst(start),
      `${FIRST_NAMES[person % FIRST_NAMES.length]} ${SURNAMES[person % SURNAMES.length]}`,
      9_100_000_000 + person,
      `"${(person % 90) + 1}, Market Road"`,
      GOODS[row % GOODS.length],
      (4 + (row % 300) / 10).toFixed(1),
      `"Rs. ${amount.toLocaleString('en-IN')}/-"`,
      `${1.5 + (row % 3) / 2}%`,
      row % 5 === 0 ? monthOn : '',
      released ? 'Released' : 'Open',
      released ? monthOn : '',
    ].join();
  });
  return {bytes: new TextEncoder().encode(['Pledge register', HEADINGS, ...rows].join('\r\n')), customers, open};
}
