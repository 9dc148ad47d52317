import {PDFiumLibrary, type PDFiumDocument} from '@hyzyla/pdfium';
import jsQR from 'jsqr';
import type {Bitmap} from '../../src/documents/escpos';

async function withPdf<Result>(bytes: Uint8Array, read: (pdf: PDFiumDocument) => Promise<Result>) {
  const library = await PDFiumLibrary.init();
  try {
    return await read(await library.loadDocument(bytes));
  } finally {
    library.destroy();
  }
}

/** What a reader would copy out of a PDF, with each run of white space as one space. Sizes are in millimetres. */
export const readPdf = (bytes: Uint8Array) =>
  withPdf(bytes, async pdf => {
    const pages = [...pdf.pages()].map(page => page.getText().replace(/\s+/g, ' '));
    const {originalWidth, originalHeight} = pdf.getPage(0).getOriginalSize();
    const [widthMm, heightMm] = [originalWidth, originalHeight].map(points => Math.round((points * 25.4) / 72));
    return {pages, text: pages.join(' '), widthMm, heightMm};
  });

export const unspaced = (text: string) => text.replace(/\s/g, '');

/** The parts that a PDF's text lacks. Spaces don't count: a reader guesses them, and often wrongly in Indic scripts. */
export const missingFrom = (text: string, parts: string[]) =>
  parts.filter(part => !unspaced(text).includes(unspaced(part)));

export const scanCode = ({rgba, width, height}: Bitmap) => jsQR(new Uint8ClampedArray(rgba), width, height)?.data;

/** The QR code on a PDF's first page. */
export const scanPdf = (bytes: Uint8Array) =>
  withPdf(bytes, async pdf => {
    const {data, width, height} = await pdf.getPage(0).render({scale: 2.5, render: 'bitmap'});
    return scanCode({rgba: data, width, height});
  });
