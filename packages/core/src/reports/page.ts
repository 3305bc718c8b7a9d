import { escapeMarkup } from '../xml';

export interface PrintedTable {
  title: string;
  columns: readonly { title: string; align?: 'left' | 'right' }[];
  rows: readonly (readonly string[])[];
}

export interface ReportPage {
  title: string;
  subtitle: string;
  tables: readonly PrintedTable[];
}

const STYLE = `
  @page { size: A4 landscape; margin: 12mm }
  body { font: 10pt "PingFang SC", "Microsoft YaHei", "Noto Sans CJK SC", sans-serif; color: #000 }
  h1 { font-size: 16pt; margin: 0 }
  h2 { font-size: 11pt; margin: 14pt 0 4pt; break-after: avoid }
  table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
  tr { break-inside: avoid }
  th, td { padding: 3pt 6pt; border-bottom: 0.5pt solid #999; text-align: left }
  th { border-bottom: 1pt solid #000 }
  .right { text-align: right; white-space: nowrap }`;

function tableToHtml({ title, columns, rows }: PrintedTable): string {
  function line(tag: 'th' | 'td', cells: readonly string[]) {
    const cell = (text: string, at: number) =>
      `<${tag} class="${columns[at]?.align ?? 'left'}">${escapeMarkup(text)}</${tag}>`;
    return `<tr>${cells.map(cell).join('')}</tr>`;
  }
  const headings = columns.map((column) => column.title);
  return `<h2>${escapeMarkup(title)}</h2>
    <table><thead>${line('th', headings)}</thead>
    <tbody>${rows.map((row) => line('td', row)).join('')}</tbody></table>`;
}

/** For an office printer. Each table repeats its headings on every sheet. */
export const reportToHtml = ({ title, subtitle, tables }: ReportPage): string => `<!doctype html>
  <meta charset="utf-8"><title>${escapeMarkup(title)}</title><style>${STYLE}</style>
  <h1>${escapeMarkup(title)}</h1><p>${escapeMarkup(subtitle)}</p>
  ${tables.map(tableToHtml).join('')}`;
