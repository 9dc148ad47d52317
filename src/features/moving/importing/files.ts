// The files that go back to the owner's spreadsheet: a blank register, and the rows that need correcting.
import type {Column, Layout, Register} from '@core/register';
import {writeWorkbook} from '@/documents/workbook';
import {t} from '@/i18n';
import {groupBy} from '@/store';
import {problemSentence} from '../wording';

const PERSON: Column[] = ['name', 'phone', 'address', 'idType', 'idNumber'];
const GOODS: Column[] = ['description', 'category', 'weight', 'purity', 'value'];
const TERMS: Column[] = ['principal', 'rate', 'termMonths', 'paidUntil', 'principalOwed', 'status', 'closedOn'];

export function blankTemplate() {
  const sheet = (name: string, columns: Column[]) => ({
    name,
    columns: columns.map(column => ({title: t(`moving.columns.${column}`)})),
    rows: [],
  });
  return writeWorkbook([
    sheet(t('moving.sheet.loans'), ['oldNo', 'startDate', ...PERSON, ...GOODS, ...TERMS]),
    sheet(t('moving.sheet.customers'), PERSON),
  ]);
}

/** The rows as they were, after two columns that the reader passes over. */
export function problemWorkbook({headings}: Layout, {problems, problemRows}: Register) {
  const byRow = groupBy(problems, ({row}) => `${row}`);
  const said = (row: number) =>
    (byRow.get(`${row}`) ?? [])
      .map(problem => [problem.column, problemSentence(problem)].filter(Boolean).join(': '))
      .join(' ');
  return writeWorkbook([
    {
      name: t('moving.sheet.toCorrect'),
      columns: [t('moving.sheet.rowInFile'), t('moving.sheet.whatToCorrect'), ...headings].map(title => ({title})),
      rows: problemRows.map(({row, cells}) => [row, said(row), ...cells]),
    },
  ]);
}
