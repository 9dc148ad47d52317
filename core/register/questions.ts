import type {Column} from './columns';
import type {Row, Table} from './table';
import {CHOICES, type Answers, type Choice, type Question, type QuestionCode} from './types';

/** Gives the owner's answer. Without one it notes the question and gives the first choice, so that reading can go on. */
export type Ask = <Code extends QuestionCode>(code: Code, column: Column, example: Row) => Choice<Code>;

export function questioner(table: Table, answers: Answers) {
  const open = new Map<string, Question>();
  const ask: Ask = <Code extends QuestionCode>(code: Code, column: Column, example: Row) => {
    const id: Question['id'] = `${code}:${column}`;
    const choices: readonly Choice<Code>[] = CHOICES[code];
    const answer = choices.find(choice => choice === (answers[id] ?? answers[code]));
    if (!answer && !open.has(id)) {
      const value = String(table.cell(example, column));
      open.set(id, {id, code, choices, row: example.number, column: table.heading(column), value});
    }
    return answer ?? CHOICES[code][0];
  };
  return {ask, unanswered: () => [...open.values()]};
}
