import {sum} from '@core/money';
import {pacer, type OnProgress} from '@core/pause';
import {createFormat, type Format} from '@/lib/format';
import {qrShape} from '@/lib/qr';
import {dotted, present} from '@/lib/present';
import type {PageSize} from '@/services';
import {pictureUri, type Letterhead, type PaperDocument, type Picture, type Section} from '../model';
import {sectionLengthMm} from '../rollLength';
import {isRoll, PAPERS, type PaperSize, type Roll} from '../sizes';
import {blocksMarkup, type Setting} from './blocks';
import {Markup, markup} from './markup';
import {styleSheet} from './styles';

// Android draws the PDF in a web view with scripts on. This is the second guard, behind escaping.
const POLICY = "default-src 'none'; style-src 'unsafe-inline'; img-src data:";
/** PDF readers stop at 200 inches. */
const LONGEST_PAGE_MM = 5000;

const points = (mm: number) => Math.round((mm * 72) / 25.4);

function codeMarkup(text: string) {
  const {side, path} = qrShape(text);
  return markup`<svg class="code" viewBox="0 0 ${side} ${side}" shape-rendering="crispEdges"><path d="${path}"/></svg>`;
}

const linesMarkup = (lines: string[]) => lines.map(line => markup`<p>${line}</p>`);

/** A logo is embedded once, however many letters of a batch show it. */
function logosMarkup(logos: Picture[]) {
  const images = logos.map(
    (logo, at) => markup`<image id="logo${at}" width="100" height="100" href="${pictureUri(logo)}"/>`,
  );
  return markup`<svg width="0" height="0" style="position: absolute"><defs>${images}</defs></svg>`;
}

function letterheadMarkup({logo, name, lines}: Letterhead, logos: Picture[]) {
  const picture =
    logo && markup`<svg class="logo" viewBox="0 0 100 100"><use href="#logo${logos.indexOf(logo)}"/></svg>`;
  return markup`${picture}<div class="shop"><h1>${name}</h1>${linesMarkup(lines)}</div>`;
}

async function sectionMarkup(
  {letterhead, title, number, lines, stamp, code, blocks, footer}: Section,
  setting: Setting,
  logos: Picture[],
) {
  const serial = number && markup`<b class="serial">${number}</b>`;
  const subject = markup`<div class="subject"><h2>${title}</h2>${serial}${linesMarkup(lines)}</div>`;
  // The footer repeats the number, since the page that is signed may not be the first.
  return markup`<article>
<header>${letterhead && letterheadMarkup(letterhead, logos)}${subject}${code && codeMarkup(code)}</header>
${stamp && markup`<div class="stamp">${stamp}</div>`}
${await blocksMarkup(blocks, setting)}
${footer && markup`<footer>${dotted([number, footer])}</footer>`}
</article>`;
}

function rollLengthMm(sections: Section[], roll: Roll, format: Format) {
  // Never shorter than it is wide, or a printer would turn it on its side.
  const longest = sections.reduce(
    (mm, section) => Math.max(mm, sectionLengthMm(section, roll, format)),
    PAPERS[roll].widthMm + 1,
  );
  return Math.min(longest, LONGEST_PAGE_MM);
}

/** A section counts as one line, besides those of its tables. */
function lineCounter(sections: Section[], onProgress?: OnProgress) {
  const tables = sections.flatMap(({blocks}) => blocks.filter(block => block.kind === 'table'));
  const total = sections.length + sum(tables.map(({rows}) => rows.length));
  const pace = pacer(onProgress);
  let written = 0;
  return (count: number) => pace((written += count) / total);
}

/** A whole page that needs no script, font or picture from anywhere else, and the size to print it at. */
export async function toHtml(
  document: PaperDocument,
  size: PaperSize,
  onProgress?: OnProgress,
): Promise<{html: string; page: PageSize}> {
  const {name, style, sections} = document;
  const setting = {format: createFormat(style), roll: isRoll(size), afterLines: lineCounter(sections, onProgress)};
  const {widthMm, heightMm} = PAPERS[size];
  const logos = [...new Set(present(sections.map(section => section.letterhead?.logo)))];
  // The pages of a batch go to different people, so they are not numbered as one.
  const styles = new Markup(styleSheet(size, sections.length === 1));
  const articles: Markup[] = [];
  for (const section of sections) {
    articles.push(await sectionMarkup(section, setting, logos));
    await setting.afterLines(1);
  }
  const whole = markup`<!doctype html><html lang="${style.language}"><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<title>${name}</title><style>${styles}</style></head>
<body>${logosMarkup(logos)}${articles}</body></html>`;

  const lengthMm = isRoll(size) ? rollLengthMm(sections, size, setting.format) : (heightMm ?? LONGEST_PAGE_MM);
  return {html: whole.source, page: {width: points(widthMm), height: points(lengthMm)}};
}
