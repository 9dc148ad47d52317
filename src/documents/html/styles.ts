import {BLACK_INK, SHEET_INK, type Ink} from '@/theme/paper';
import {isRoll, PAPERS, type PaperSize} from '../sizes';

// The phone's own fonts, which hold every script and currency sign that its keyboard can type.
const FONTS = `-apple-system, Roboto, "Noto Sans", "Noto Sans Devanagari", "Noto Sans Tamil", "Noto Sans Bengali", sans-serif`;

const common = (ink: Ink) => `
* { box-sizing: border-box; margin: 0; padding: 0; }
body { color: ${ink.text}; background: ${ink.paper}; font-family: ${FONTS}; line-height: 1.4;
  font-variant: tabular-nums no-common-ligatures; overflow-wrap: anywhere; text-rendering: geometricPrecision;
  -webkit-print-color-adjust: exact; -webkit-text-size-adjust: none; }
p, b, td { white-space: pre-line; }
b, h3, h4, th { font-weight: 600; }
small { display: block; font-size: .9em; color: ${ink.muted}; }
.whole { white-space: nowrap; }
article + article { break-before: page; }
h1 { font-size: 1.7em; line-height: 1.25; }
h2 { font-size: 1.15em; color: ${ink.accent}; }
h3 { font-size: 1em; color: ${ink.accent}; padding-bottom: .3em; break-after: avoid; }
header p, footer, .empty { color: ${ink.muted}; }
.serial { display: block; font-size: 1.45em; font-weight: 700; line-height: 1.3; }
.stamp { margin-top: .9em; padding: .15em; border: .14em solid; border-radius: .3em; color: ${ink.stamp};
  font-size: 1.3em; font-weight: 700; text-align: center; }
section { margin-top: .9em; }
.row, .entry, .card, .headline, .figures, .signatures, tr { break-inside: avoid; }
.row { display: flex; justify-content: space-between; padding: .2em 0; }
.row span { color: ${ink.muted}; margin-right: 1em; overflow-wrap: break-word; max-width: 65%; flex-shrink: 0; }
.row b { text-align: right; font-weight: 500; }
.row.strong span, .row.strong b { color: ${ink.text}; font-weight: 700; }
.headline > * { display: block; }
.headline b { font-size: 2.2em; font-weight: 700; line-height: 1.25; }
.boxes b { display: block; font-size: 1.25em; }
.boxes .strong span { color: ${ink.text}; font-weight: 700; }
.entry { display: flex; padding: .35em 0; }
.entry i { width: 1.7em; flex: none; font-style: normal; color: ${ink.muted}; white-space: nowrap; }
.entry div { flex: 1; }
table { width: 100%; border-collapse: collapse; }
thead { display: table-header-group; }
th, td { text-align: left; vertical-align: top; }
th { overflow-wrap: normal; vertical-align: bottom; }
th.number, td.number { text-align: right; }
.totals { break-before: avoid; }
.totals td { font-weight: 700; border-top: 1pt solid ${ink.text}; border-bottom: 0; }
.signatures { break-before: avoid; }
.fine { font-size: .88em; color: ${ink.muted}; }
.signatures span { display: block; margin-top: 2.8em; padding-top: .3em; border-top: .75pt solid ${ink.text};
  color: ${ink.muted}; text-align: center; }
footer { margin-top: .7em; font-size: .9em; text-align: center; break-before: avoid; }`;

const sheet = (ink: Ink) => `
header { display: flex; align-items: center; padding-bottom: .8em; border-bottom: 1.5pt solid ${ink.accent}; }
.logo { width: 5em; height: 5em; margin-right: 1em; flex: none; }
.shop { flex: 1; margin-right: 1.5em; }
.shop + .subject { max-width: 45%; text-align: right; }
.code { flex: none; width: 7em; height: 7em; margin: -.5em -.7em -.5em .6em; }
h3 { border-bottom: .5pt solid ${ink.rule}; margin-bottom: .25em; }
.table h3, .figures h3 { border: 0; }
.pair { display: flex; justify-content: space-between; }
.pair section { width: 48%; }
.headline { padding: .65em 1.2em; border-radius: .8em; background: ${ink.tint}; }
.headline span { color: ${ink.accent}; font-weight: 600; }
.headline small { font-size: 1em; }
.boxes { display: flex; flex-wrap: wrap; margin: -.25em; }
.boxes div { flex: 1 0 22%; margin: .25em; padding: .6em .8em; border: .75pt solid ${ink.rule}; border-radius: .6em; }
.boxes .strong { border-color: ${ink.text}; }
.boxes span { color: ${ink.muted}; }
.boxes b { overflow-wrap: normal; }
.entry { align-items: center; border-bottom: .5pt solid ${ink.rule}; }
.entry div { margin-right: 1em; }
.entry img { width: 3.1em; height: 3.1em; margin-right: .8em; border-radius: .5em; object-fit: cover; }
.goods .row { padding-top: .4em; break-before: avoid; }
th, td { padding: .38em .55em; }
th { background: ${ink.tint}; font-size: .92em; }
td { border-bottom: .5pt solid ${ink.rule}; }
td.text:not(.whole) { min-width: 7em; }
.dense { font-size: .84em; }
.dense th, .dense td { padding: .35em; }
section.text p:not(.fine) { font-size: 1.08em; line-height: 1.6; }
.empty { padding: 1em 0; }
.signatures { display: flex; justify-content: space-between; }
.signatures span { width: 38%; }
.signatures span:only-child { margin-left: auto; }`;

const ROLL = `
header, .headline { text-align: center; }
h1 { font-size: 1.45em; }
.logo { width: 16mm; height: 16mm; }
.code { display: block; width: 28mm; height: 28mm; margin: 0 auto; }
section, .shop + .subject { margin-top: .6em; padding-top: .6em; border-top: .75pt dashed; }
.signatures { border: 0; padding: 0; }
.headline b { font-size: 1.8em; }
.row, .entry { flex-wrap: wrap; }
.row { padding: .1em 0; }
.row span { max-width: 100%; margin-right: .5em; }
.row b { margin-left: auto; }
.entry div { flex: 1 0 60%; }
.entry span { margin-left: auto; }
.boxes div, .card { padding: .3em 0; }`;

const LABEL = `
article { height: 34mm; overflow: hidden; position: relative; }
h2 { font-size: 1em; font-weight: 500; }
.serial { font-size: 1.75em; margin-bottom: .2em; border-bottom: .75pt solid; }
h2, .serial, header p { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
header p { margin-right: 22mm; line-height: 1.5; }
header p:first-of-type { font-weight: 700; }
.code { position: absolute; right: -1.5mm; bottom: 0; width: 23.5mm; height: 23.5mm; }
.stamp { position: absolute; top: 0; right: 0; margin: 0; padding: 0 .4em; font-size: .9em; background: ${BLACK_INK.paper}; }`;

const PAGE_NUMBERS = `@bottom-center { content: counter(page) " / " counter(pages); font: 7pt ${FONTS}; color: ${SHEET_INK.muted}; }`;

export function styleSheet(size: PaperSize, numbered: boolean) {
  const {marginMm, fontPt} = PAPERS[size];
  const thermal = size === 'label' || isRoll(size);
  // iOS may ignore a page's margins, so the sides are the body's padding, and there each document pads its own top.
  const page = `
@page { margin: ${marginMm}mm 0; ${numbered && !thermal ? PAGE_NUMBERS : ''} }
html body { padding: 0 ${marginMm}mm; font-size: ${fontPt}pt; }
@supports (-webkit-touch-callout: none) { article { padding-top: ${marginMm}mm; } }`;
  return (
    page + (thermal ? common(BLACK_INK) + (size === 'label' ? LABEL : ROLL) : common(SHEET_INK) + sheet(SHEET_INK))
  );
}
