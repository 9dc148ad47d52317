export const RECEIPT_SIZES = ['a4', 'a5', 'roll80', 'roll58'] as const;
export type ReceiptSize = (typeof RECEIPT_SIZES)[number];
export type PaperSize = ReceiptSize | 'a4Landscape' | 'label';
export type Roll = 'roll58' | 'roll80';

interface Paper {
  widthMm: number;
  /** A roll has none: it is cut where the document ends. */
  heightMm: number | null;
  marginMm: number;
  fontPt: number;
}

export const PAPERS: Record<PaperSize, Paper> = {
  a4: {widthMm: 210, heightMm: 297, marginMm: 15, fontPt: 9.5},
  a4Landscape: {widthMm: 297, heightMm: 210, marginMm: 12, fontPt: 8.5},
  a5: {widthMm: 148, heightMm: 210, marginMm: 9, fontPt: 7.5},
  roll80: {widthMm: 80, heightMm: null, marginMm: 4, fontPt: 8.5},
  roll58: {widthMm: 58, heightMm: null, marginMm: 5, fontPt: 7.5},
  label: {widthMm: 60, heightMm: 40, marginMm: 2.5, fontPt: 7.5},
};

/** The dots across a thermal head, at 8 to the millimetre. */
export const ROLL_DOTS: Record<Roll, number> = {roll58: 384, roll80: 576};

export const isRoll = (size: PaperSize): size is Roll => size in ROLL_DOTS;

/** A table with more columns than this is set as one card per row on a roll. */
export const ROLL_COLUMNS = 2;
