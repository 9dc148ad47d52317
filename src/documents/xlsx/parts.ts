// The parts of an .xlsx file that stand around its cells.
import {escapeXString, sanitizeAttributeValue} from 'write-excel-file/utility';
import {SHEET_INK} from '@/theme/paper';

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const MIME = 'application/vnd.openxmlformats-officedocument.spreadsheetml';

export const XLSX_TYPE = `${MIME}.sheet`;
export const PROLOGUE = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>';
export const NAMESPACE = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;

// Ids under 164 are built in. The text format keeps "=1+1" or "007" as typed even after someone edits the cell.
const FORMAT_IDS = {count: 0, text: 49, money: 4, grams: 164, percent: 165, day: 166};
const OWN_FORMATS = {[FORMAT_IDS.grams]: '0.000', [FORMAT_IDS.percent]: '0.00##"%"', [FORMAT_IDS.day]: 'd mmm yyyy'};
const LOOKS = {plain: 'fontId="0" fillId="0"', bold: 'fontId="1" fillId="0"', heading: 'fontId="1" fillId="2"'};

export type Look = keyof typeof LOOKS;
const LOOK_NAMES = Object.keys(LOOKS);
const FORMAT_NAMES = Object.keys(FORMAT_IDS);

/** A cell's place in the list of styles, which has every format in every look. */
export const styleOf = (look: Look, format: keyof typeof FORMAT_IDS) =>
  LOOK_NAMES.indexOf(look) * FORMAT_NAMES.length + FORMAT_NAMES.indexOf(format);

export const sheetPart = (at: number) => `worksheets/sheet${at + 1}.xml`;
export const TEXTS_PART = 'sharedStrings.xml';

const quoted = (text: string) => `"${sanitizeAttributeValue(escapeXString(text))}"`;
const list = (tag: string, children: string[]) => `<${tag} count="${children.length}">${children.join('')}</${tag}>`;

function styleSheet() {
  const formats = Object.entries(OWN_FORMATS).map(
    ([id, code]) => `<numFmt numFmtId="${id}" formatCode=${quoted(code)}/>`,
  );
  const fonts = ['', '<b/>'].map(weight => `<font>${weight}<sz val="12"/><name val="Calibri"/></font>`);
  // Excel reserves the first two fills.
  const fills = [
    '<patternFill patternType="none"/>',
    '<patternFill patternType="gray125"/>',
    `<patternFill patternType="solid"><fgColor rgb="${SHEET_INK.tint.replace('#', 'FF')}"/></patternFill>`,
  ].map(fill => `<fill>${fill}</fill>`);
  const styles = Object.values(LOOKS).flatMap(look =>
    Object.values(FORMAT_IDS).map(
      id => `<xf numFmtId="${id}" ${look} borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyFill="1"/>`,
    ),
  );
  const lists = [
    list('numFmts', formats),
    list('fonts', fonts),
    list('fills', fills),
    list('borders', ['<border><left/><right/><top/><bottom/><diagonal/></border>']),
    list('cellStyleXfs', [`<xf numFmtId="0" ${LOOKS.plain} borderId="0"/>`]),
    list('cellXfs', styles),
    list('cellStyles', ['<cellStyle name="Normal" xfId="0" builtinId="0"/>']),
  ];
  return `<styleSheet ${NAMESPACE}>${lists.join('')}</styleSheet>`;
}

function relationships(parts: {kind: string; path: string}[]) {
  const links = parts.map(
    ({kind, path}, at) => `<Relationship Id="rId${at + 1}" Type="${RELATIONS}/${kind}" Target="${path}"/>`,
  );
  return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${links.join('')}</Relationships>`;
}

/** Every file of the archive, by its name, but for the sheets and their texts. */
export function frameParts(sheetNames: string[]) {
  const parts = [
    ...sheetNames.map((_, at) => ({kind: 'worksheet', path: sheetPart(at)})),
    {kind: 'styles', path: 'styles.xml'},
    {kind: 'sharedStrings', path: TEXTS_PART},
  ];
  const types = [
    '<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>',
    '<Default Extension="xml" ContentType="application/xml"/>',
    ...[{kind: 'sheet.main', path: 'workbook.xml'}, ...parts].map(
      ({kind, path}) => `<Override PartName="/xl/${path}" ContentType="${MIME}.${kind}+xml"/>`,
    ),
  ];
  const sheets = sheetNames.map((name, at) => `<sheet name=${quoted(name)} sheetId="${at + 1}" r:id="rId${at + 1}"/>`);
  return {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">${types.join('')}</Types>`,
    '_rels/.rels': relationships([{kind: 'officeDocument', path: 'xl/workbook.xml'}]),
    'xl/workbook.xml': `<workbook ${NAMESPACE} xmlns:r="${RELATIONS}"><bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relationships(parts),
    'xl/styles.xml': styleSheet(),
  };
}
