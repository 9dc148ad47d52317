// Android gives a PDF 30 seconds to be drawn, and the time grows faster than its length. So a long one goes in parts.
import {translator} from '@/i18n';
import {createFormat} from '@/lib/format';
import type {Block, PaperDocument, Section} from './model';

export const LINES_PER_PDF = 2000;

export interface Part {
  /** Part 2 of 6 */
  name: string;
  /** Lines 2,001 to 4,000 */
  lines: string;
  document: PaperDocument;
}

/** Cuts tables wherever a part is full. A table's totals follow its last line. */
function cut(sections: Section[]) {
  let part = {lineCount: 0, blocks: new Map<Section, Block[]>()};
  const parts = [part];
  for (const section of sections) {
    const add = (block: Block) => part.blocks.set(section, [...(part.blocks.get(section) ?? []), block]);
    for (let block of section.blocks) {
      while (block.kind === 'table' && part.lineCount + block.rows.length > LINES_PER_PDF) {
        const room = LINES_PER_PDF - part.lineCount;
        if (room > 0) {
          add({...block, rows: block.rows.slice(0, room), totals: undefined});
        }
        block = {...block, rows: block.rows.slice(room)};
        part.lineCount = LINES_PER_PDF;
        parts.push((part = {lineCount: 0, blocks: new Map()}));
      }
      add(block);
      part.lineCount += block.kind === 'table' ? block.rows.length : 0;
    }
  }
  return parts;
}

/** The parts of a document that is too long for one PDF, each under its whole heading. Null for any other. */
export function partsOf(document: PaperDocument): Part[] | null {
  const parts = cut(document.sections);
  if (parts.length === 1) {
    return null;
  }
  const t = translator(document.style);
  const {count} = createFormat(document.style);
  return parts.map(({lineCount, blocks}, at) => {
    const before = at * LINES_PER_PDF;
    const name = t('paper.parts.name', {part: at + 1, parts: parts.length});
    const lines = t('paper.parts.lines', {from: count(before + 1), to: count(before + lineCount)});
    const sections = [...blocks].map(([section, own]) => ({...section, lines: [...section.lines, name], blocks: own}));
    const part = `${at + 1}`.padStart(`${parts.length}`.length, '0');
    return {name, lines, document: {...document, part, sections}};
  });
}
