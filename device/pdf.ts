import {readFile} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import {generatePDF} from 'react-native-html-to-pdf';
import {inTurn} from '@core/inTurn';
import type {PageSize, Pdf} from '@/services';
import {removeIfPresent} from './scratch';

async function render(html: string, page: PageSize): Promise<Uint8Array> {
  const {filePath} = await generatePDF({
    html,
    // Android reads whole points.
    width: Math.ceil(page.width),
    height: Math.ceil(page.height),
    // Otherwise iOS adds a margin and a beige page, and drops the document's own fills.
    padding: 0,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  });
  return toByteArray(await readFile(filePath, 'base64').finally(() => removeIfPresent(filePath)));
}

// The library has one web view: Android refuses a second job, and iOS forgets the first.
const takeTurn = inTurn();

export const pdf: Pdf = {render: (html, page) => takeTurn(() => render(html, page))};
