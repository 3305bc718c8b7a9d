import { DAY } from '@phone-retail/core';
import { strToU8, Zip, ZipDeflate } from 'fflate';
import { columnLetter } from './sheet';

/** In the order of the styles below. A `time` is given as "2027-01-06 07:30", and `money` in yuan. */
const FORMATS = ['number', 'text', 'money', 'time'] as const;
const HEADING_STYLE = FORMATS.length;

export interface SheetColumn {
  heading: string;
  format: (typeof FORMATS)[number];
  /** In digits. */
  width: number;
}

export type CellValue = string | number | null;

export interface SheetToWrite {
  name: string;
  columns: readonly SheetColumn[];
  batches: AsyncIterable<CellValue[][]> | Iterable<CellValue[][]>;
}

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONS = `${SCHEMAS}/officeDocument/2006/relationships`;
const SPREADSHEET_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml';
const MAX_CELL_LENGTH = 32_767;
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);

const style = (formatId: number, look = 0) =>
  `<xf numFmtId="${formatId}" fontId="${look}" fillId="${look * 2}" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1" applyFill="1"/>`;
const FONT = '<sz val="11"/><name val="等线"/>';
const STYLES = `<styleSheet xmlns="${MAIN}">
<numFmts count="1"><numFmt numFmtId="164" formatCode="yyyy\\-mm\\-dd\\ hh:mm"/></numFmts>
<fonts count="2"><font>${FONT}</font><font><b/>${FONT}</font></fonts>
<fills count="3"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill>
<fill><patternFill patternType="solid"><fgColor rgb="FFFFF3D1"/></patternFill></fill></fills>
<borders count="1"><border/></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="5">${style(0)}${style(49)}${style(4)}${style(164)}${style(49, 1)}</cellXfs>
<cellStyles count="1"><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

/** Characters that XML cannot hold, and an underscore that would be taken for one of them. */
const UNWRITABLE = /[^\P{Cc}\t\n]|[\ud800-\udfff\ufffe\uffff]|_(?=x[0-9a-fA-F]{4})/gu;

const escaped = (text: string) =>
  text
    .slice(0, MAX_CELL_LENGTH)
    .replace(UNWRITABLE, (sign) => `_x${sign.charCodeAt(0).toString(16).padStart(4, '0')}_`)
    .replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

/** Text goes in a cell of the type and format of text, so nothing in it is a formula or a number. */
const textCell = (address: string, text: string, styleId = FORMATS.indexOf('text')) =>
  `<c r="${address}" s="${styleId}" t="inlineStr"><is><t xml:space="preserve">${escaped(text)}</t></is></c>`;

function cell(address: string, value: CellValue, { format }: SheetColumn): string {
  if (value === null || value === '') return '';
  if (format === 'text') return textCell(address, String(value));
  const number =
    format === 'time'
      ? (Date.parse(`${String(value).replace(' ', 'T')}Z`) - EXCEL_EPOCH) / DAY
      : Number(value);
  return `<c r="${address}" s="${FORMATS.indexOf(format)}"><v>${number}</v></c>`;
}

async function* sheetXml({ columns, batches }: SheetToWrite) {
  const placed = columns.map((column, index) => ({ ...column, letter: columnLetter(index) }));
  const widths = columns.map(
    ({ width, format }, index) =>
      `<col min="${index + 1}" max="${index + 1}" width="${width}" style="${FORMATS.indexOf(format)}" customWidth="1"/>`,
  );
  const headings = placed.map(({ letter, heading }) =>
    textCell(`${letter}1`, heading, HEADING_STYLE),
  );
  yield `<worksheet xmlns="${MAIN}"><sheetViews><sheetView workbookViewId="0">
<pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${widths.join('')}</cols><sheetData><row r="1">${headings.join('')}</row>`;

  let number = 1;
  function rowXml(values: CellValue[]) {
    number++;
    const cells = placed.map((column, at) =>
      cell(column.letter + String(number), values[at] ?? null, column),
    );
    return `<row r="${number}">${cells.join('')}</row>`;
  }
  for await (const batch of batches) yield batch.map(rowXml).join('');
  yield '</sheetData></worksheet>';
}

const relations = (targets: { type: string; path: string }[]) =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${targets
    .map(
      ({ type, path }, at) =>
        `<Relationship Id="rId${at + 1}" Type="${RELATIONS}/${type}" Target="${path}"/>`,
    )
    .join('')}</Relationships>`;

const sheetPath = (index: number) => `worksheets/sheet${index + 1}.xml`;

function fixedParts(names: string[]): Record<string, string> {
  const book = { type: 'sheet.main', path: 'workbook.xml' };
  const parts = [
    ...names.map((_, at) => ({ type: 'worksheet', path: sheetPath(at) })),
    { type: 'styles', path: 'styles.xml' },
  ];
  const types = [book, ...parts].map(
    ({ type, path }) =>
      `<Override PartName="/xl/${path}" ContentType="${SPREADSHEET_TYPE}.${type}+xml"/>`,
  );
  const sheets = names.map(
    (name, at) => `<sheet name="${escaped(name)}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`,
  );
  return {
    '[Content_Types].xml': `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>${types.join('')}</Types>`,
    '_rels/.rels': relations([{ type: 'officeDocument', path: 'xl/workbook.xml' }]),
    'xl/workbook.xml': `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}">
<bookViews><workbookView/></bookViews><sheets>${sheets.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': relations(parts),
    'xl/styles.xml': STYLES,
  };
}

/** Each batch of rows is zipped as it comes, so only the finished file is ever held whole. */
export async function writeXlsx(sheets: readonly SheetToWrite[]): Promise<Buffer> {
  const zipped: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) throw error;
    zipped.push(piece);
  });
  async function add(path: string, pieces: AsyncIterable<string> | string[]) {
    const part = new ZipDeflate(path, { level: 1 });
    zip.add(part);
    part.push(strToU8(XML));
    for await (const piece of pieces) part.push(strToU8(piece));
    part.push(new Uint8Array(), true);
  }

  const names = sheets.map(({ name }) => name);
  for (const [path, xml] of Object.entries(fixedParts(names))) await add(path, [xml]);
  for (const [index, sheet] of sheets.entries())
    await add(`xl/${sheetPath(index)}`, sheetXml(sheet));
  zip.end();
  return Buffer.concat(zipped);
}
