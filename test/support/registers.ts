import {guessLayout, openRegister, readRegister} from '@core/register';

export const shop = {today: '2027-01-07', country: 'IN', ratePct: 1.75, termMonths: 3, unnamedItem: 'Item'};

export const csv = (...lines: string[]) => new TextEncoder().encode(lines.join('\n'));

/** The register in a file's first sheet, or its `questions` or `refusal`. */
export async function read(bytes: Uint8Array, answers = {}) {
  const opened = openRegister(bytes);
  if ('refusal' in opened) {
    return opened;
  }
  const [sheet] = opened.sheets;
  const reading = await readRegister(sheet, guessLayout(sheet), {shop, answers});
  return 'register' in reading ? reading.register : reading;
}

/** A good register of one loan per value, with these columns added or replaced. */
export function registerWith(columns: Record<string, string[]>, without: string[] = []) {
  const rows = Object.values(columns)[0].map((_, index) => {
    const usual = {'Loan No': `A-${index}`, Date: '2026-01-25', Name: 'Asha Rao', Amount: '5000', 'Rate p.m.': '2'};
    const given = Object.entries(columns).map(([heading, values]) => [heading, values[index]]);
    return Object.entries({...usual, ...Object.fromEntries(given)}).filter(([heading]) => !without.includes(heading));
  });
  return csv(
    rows[0].map(([heading]) => heading).join('\t'),
    ...rows.map(row => row.map(([, cell]) => cell).join('\t')),
  );
}

export const problemsOf = ({problems}) => problems.map(({row, column, code}) => [row, column, code]);
