import type {OnProgress} from '@core/pause';
import {translator} from '@/i18n';
import type {FileContent, Pdf} from '@/services';
import {toHtml} from './html';
import {fileName, type PaperDocument} from './model';
import {partsOf} from './parts';
import type {PaperSize} from './sizes';
import {toWorkbook, XLSX_TYPE} from './workbook';

/** The rest of a PDF's time goes on drawing its pages, of which the phone tells nothing until it is done. */
const HTML_SHARE = 0.25;

export async function pdfFile(
  document: PaperDocument,
  size: PaperSize,
  pdf: Pdf,
  onProgress?: OnProgress,
): Promise<FileContent> {
  const {html, page} = await toHtml(document, size, done => onProgress?.(done * HTML_SHARE));
  onProgress?.(HTML_SHARE);
  const bytes = await pdf.render(html, page);
  onProgress?.(1);
  return {name: fileName(document, 'pdf'), mimeType: 'application/pdf', bytes};
}

/** One file, or one for each part of a long document. */
export async function pdfFiles(whole: PaperDocument, size: PaperSize, pdf: Pdf, onProgress?: OnProgress) {
  const parts = partsOf(whole) ?? [{document: whole}];
  const files: FileContent[] = [];
  for (const [at, {document}] of parts.entries()) {
    files.push(await pdfFile(document, size, pdf, done => onProgress?.((at + done) / parts.length)));
  }
  return files;
}

export async function workbookFile(document: PaperDocument, onProgress?: OnProgress): Promise<FileContent> {
  const bytes = await toWorkbook(document, translator(document.style)('paper.summary'), onProgress);
  return {name: fileName(document, 'xlsx'), mimeType: XLSX_TYPE, bytes};
}
