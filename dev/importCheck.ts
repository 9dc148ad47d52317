// Prints what the app would import from a register, or the refusal or questions that it would show.
import {readFile} from 'node:fs/promises';
import {parseArgs} from 'node:util';
import {dayAt, isDay} from '@core/dates';
import {phoneDigits} from '@core/phone';
import {recordRules} from '@core/records';
import {CHOICES, guessLayout, openRegister, readRegister} from '@core/register';
import type {Answers, QuestionCode, Register, Sheet, ShopDefaults} from '@core/register';
import {problemSentence, questionText, refusalText} from '@/features/moving/wording';
import {t} from '@/i18n';

type Flags = Partial<Record<string, string>>;

const QUESTIONS = Object.keys(CHOICES) as QuestionCode[];
const kebab = (name: string) => name.replace(/[A-Z]/g, letter => `-${letter.toLowerCase()}`);
const flagFor = (code: QuestionCode) => `--${kebab(code)} ${CHOICES[code].map(kebab).join('|')}`;
const USAGE = [
  'Usage: npm run -s import:check -- FILE',
  '--sheet NAME',
  '--country XX',
  '--today YYYY-MM-DD',
  ...QUESTIONS.map(flagFor),
].join('\n  ');

function answersFrom(flags: Flags): Answers {
  const answers: Answers = {};
  for (const code of QUESTIONS.filter(question => kebab(question) in flags)) {
    answers[code] = CHOICES[code].find(choice => kebab(choice) === flags[kebab(code)]);
    if (!answers[code]) {
      throw new Error(`Expected ${flagFor(code)}`);
    }
  }
  return answers;
}

/** A new business's settings. */
function shopFrom({
  today = dayAt(Date.now(), Intl.DateTimeFormat().resolvedOptions().timeZone),
  country,
}: Flags): ShopDefaults {
  if (!isDay(today)) {
    throw new Error('Expected --today YYYY-MM-DD');
  }
  const settings = recordRules.business.schema.shape;
  return {
    today,
    country: country?.toUpperCase() ?? settings.country.parse(undefined),
    ratePct: settings.defaultRatePct.parse(undefined),
    termMonths: settings.defaultTermMonths.parse(undefined),
    unnamedItem: t('moving.columns.description'),
  };
}

function pickSheet(sheets: Sheet[], wanted?: string) {
  const registers = sheets.filter(sheet => guessLayout(sheet).columns.name !== undefined);
  const likely = registers.length > 0 ? registers : sheets;
  const [sheet, another] = wanted === undefined ? likely : sheets.filter(({name}) => name === wanted);
  if (!sheet || another) {
    throw new Error(`Choose a sheet with --sheet: ${sheets.map(({name}) => name).join(', ')}`);
  }
  return sheet;
}

function report({kind, customers, loans, problems}: Register) {
  const byKey = new Map(customers.map(customer => [customer.key, customer]));
  return {
    loans: loans.map(loan => {
      const customer = byKey.get(loan.customerKey);
      return {
        oldNo: loan.oldNo,
        name: customer?.name,
        phone: phoneDigits(customer?.phone || customer?.contactPhone || ''),
        principal: loan.principal,
        ratePct: loan.ratePct,
        startDate: loan.startDate,
        items: loan.items.map(({description, weightG}) => ({description, weightG})),
        interestPaidUntil: loan.interestPaidUntil ?? undefined,
        broughtForward: Object.values(loan.broughtForward).some(Boolean) ? loan.broughtForward : undefined,
        scheme: loan.scheme ?? undefined,
        closed: loan.closed ?? undefined,
      };
    }),
    customers: kind === 'customers' ? customers : undefined,
    problems: problems.map(problem => ({row: problem.row, column: problem.column, message: problemSentence(problem)})),
  };
}

async function main() {
  const names = ['sheet', 'country', 'today', ...QUESTIONS.map(kebab)];
  const {values, positionals} = parseArgs({
    allowPositionals: true,
    options: Object.fromEntries(names.map(name => [name, {type: 'string'} as const])),
  });
  const [file] = positionals;
  if (!file || positionals.length > 1) {
    throw new Error(USAGE);
  }
  const opened = openRegister(await readFile(file));
  if ('refusal' in opened) {
    throw new Error(refusalText(opened.refusal));
  }
  const sheet = pickSheet(opened.sheets, values.sheet);
  const reading = await readRegister(sheet, guessLayout(sheet), {shop: shopFrom(values), answers: answersFrom(values)});
  if ('refusal' in reading) {
    throw new Error(refusalText(reading.refusal));
  }
  if ('questions' in reading) {
    throw new Error(
      reading.questions.map(question => `${questionText(question)}\n  ${flagFor(question.code)}`).join('\n'),
    );
  }
  console.log(JSON.stringify(report(reading.register), null, 2));
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
