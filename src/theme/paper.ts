/** The colours that a document is drawn in. */
export interface Ink {
  paper: string;
  tint: string;
  rule: string;
  text: string;
  muted: string;
  accent: string;
  stamp: string;
}

/** PDFs and spreadsheets look the same whichever theme the phone is in. */
export const SHEET_INK: Ink = {
  paper: '#FFFFFF',
  tint: '#EFF7F3',
  rule: '#D9DEE7',
  text: '#0F172A',
  muted: '#526075',
  accent: '#047857',
  stamp: '#B91C1C',
};

/** A thermal head burns a dot or leaves it, and a scanner wants the same contrast. */
export const BLACK_INK: Ink = {
  paper: '#FFFFFF',
  tint: '#FFFFFF',
  rule: '#000000',
  text: '#000000',
  muted: '#000000',
  accent: '#000000',
  stamp: '#000000',
};
