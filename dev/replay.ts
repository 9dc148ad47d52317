// Reads one loan history a line on standard input, and prints each one's figures. docs/money.md gives the format.
import {createInterface} from 'node:readline';
import {ZodError} from 'zod';
import {figuresOfCase, loanCase} from './loanCase';

const PROBLEMS: Record<string, string> = {
  badDate: 'must be a date that exists, written YYYY-MM-DD',
  notANumber: 'must be a number',
  notWhole: 'must be a whole number (money is in hundredths)',
  notPositive: 'must be more than zero',
  tooSmall: 'is too small',
  tooLarge: 'is too large',
  tooManyDecimals: 'has more than 4 decimals',
};

function explain(error: unknown) {
  if (error instanceof SyntaxError) {
    return `not one whole JSON history in UTF-8 (${error.message})`;
  }
  if (error instanceof ZodError) {
    const problems = error.issues.map(({path, message}) => `${path.join('.')} ${PROBLEMS[message] ?? message}`.trim());
    return [...new Set(problems)].join('; ');
  }
  throw error;
}

async function main() {
  let lineNumber = 0;
  for await (const line of createInterface({input: process.stdin, crlfDelay: Infinity})) {
    lineNumber += 1;
    const text = line.trim();
    if (text === '') {
      continue;
    }
    try {
      console.log(JSON.stringify(figuresOfCase(loanCase.parse(JSON.parse(text)))));
    } catch (error) {
      // A bad line still gets a line of output, so that the answers stay beside their histories.
      const message = `Line ${lineNumber}: ${explain(error)}`;
      console.log(JSON.stringify({error: message}));
      console.error(message);
      process.exitCode = 1;
    }
  }
}

void main();
