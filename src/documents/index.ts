// The part of documents that runs in Node too. What draws on a screen is in `@/documents/view`.
export {pdfFile, pdfFiles, workbookFile} from './files';
export * from './model';
export {partsOf, type Part} from './parts';
export {isRoll, RECEIPT_SIZES, type PaperSize, type ReceiptSize, type Roll} from './sizes';
export {customerMessage} from './messages';
export {schemeInWords} from './schemeWords';
export {stationeryFor, type Pictures, type Stationery, type StationeryOrder} from './stationery';
