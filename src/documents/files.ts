import {translator} from '@/i18n';
import type {FileContent, Pdf} from '@/services';
import {toHtml} from './html';
import {fileName, type PaperDocument} from './model';
import type {PaperSize} from './sizes';
import {toWorkbook, XLSX_TYPE} from './workbook';

export async function pdfFile(document: PaperDocument, size: PaperSize, pdf: Pdf): Promise<FileContent> {
  const {html, page} = toHtml(document, size);
  return {name: fileName(document, 'pdf'), mimeType: 'application/pdf', bytes: await pdf.render(html, page)};
}

export async function workbookFile(document: PaperDocument): Promise<FileContent> {
  const bytes = await toWorkbook(document, translator(document.style)('paper.summary'));
  return {name: fileName(document, 'xlsx'), mimeType: XLSX_TYPE, bytes};
}
