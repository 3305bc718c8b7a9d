import type { Dots } from './bitmap';
import { pictureDots } from './pictures';
import { PAPER, type PaperWidth, type Slip, type SlipRow, type TextRow } from './slip';
import { printable, printedWidth } from './text';

// Every length is in the printer's dots.
const DOTS_PER_MM = 8;
const COLUMN = 12;
const GLYPH_HEIGHT = 24;
const LINE_GAP = 8;
const END_MARGIN = 40;

const NARROW_FONT = 'font-family="Menlo, Consolas, DejaVu Sans Mono, monospace" font-size="20"';
const WIDE_FONT =
  'font-family="PingFang SC, Microsoft YaHei, Noto Sans CJK SC, sans-serif" font-size="23"';

/** A markup character alone, a word of other ASCII, or a stretch of wide characters. */
const RUN = /([<>&])|[!-%'-;=?-~]+|[^ -~]+/g;

interface Drawing {
  height: number;
  markup: string;
}

/** Each character is placed on its own column, so the picture matches paper in any font. */
function drawText(row: TextRow): Drawing {
  const text = printable(row.text);
  const runs = Array.from(text.matchAll(RUN), ({ 0: run, 1: markup, index }) => {
    const start = printedWidth(text.slice(0, index));
    const step = printedWidth(run.charAt(0));
    const xs = Array.from(run, (_, at) => (start + at * step) * COLUMN).join(' ');
    // react-native-svg shows entities as they are written, but it reads CDATA as browsers do.
    const content = markup ? `<![CDATA[${markup}]]>` : run;
    return `<text x="${xs}" y="21" ${step === 1 ? NARROW_FONT : WIDE_FONT}>${content}</text>`;
  });
  const scale = row.double ? 2 : 1;
  const weight = row.bold ? 'bold' : 'normal';
  return {
    height: GLYPH_HEIGHT * scale + LINE_GAP,
    markup: `<g transform="scale(${scale})" font-weight="${weight}">${runs.join('')}</g>`,
  };
}

/** Where each run of black in a row of dots starts and ends. */
function runsOf({ width, isBlack }: Dots, y: number): [start: number, end: number][] {
  const runs: [number, number][] = [];
  for (let x = 0; x < width; x++) {
    const start = x;
    while (x < width && isBlack(x, y)) x++;
    if (x > start) runs.push([start, x]);
  }
  return runs;
}

/** Rows that are alike, as all of a barcode's are, are drawn as one. */
function drawDots(dots: Dots): Drawing {
  const bands: { top: number; height: number; runs: [number, number][] }[] = [];
  for (let y = 0; y < dots.height; y++) {
    const runs = runsOf(dots, y);
    const above = bands.at(-1);
    if (above && String(above.runs) === String(runs)) above.height++;
    else bands.push({ top: y, height: 1, runs });
  }
  const path = bands
    .flatMap(({ top, height, runs }) =>
      runs.map(([start, end]) => `M${start} ${top}H${end}v${height}H${start}z`),
    )
    .join('');
  return { height: dots.height, markup: path && `<path d="${path}"/>` };
}

const drawRow = (row: SlipRow, widthMm: PaperWidth): Drawing =>
  row.kind === 'text' ? drawText(row) : drawDots(pictureDots(row, widthMm));

/** The rows one under another, on white paper of the roll's full width. */
function drawPaper(rows: Drawing[], widthMm: PaperWidth, endMargin: number) {
  const width = widthMm * DOTS_PER_MM;
  const left = (width - PAPER[widthMm].dots) / 2;
  let top = endMargin;
  let body = '';
  for (const row of rows) {
    body += `<g transform="translate(${left} ${top})">${row.markup}</g>`;
    top += row.height;
  }
  const height = top + endMargin;
  const size = `width="${width}" height="${height}"`;
  const svg =
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="0 0 ${width} ${height}" fill="#000">` +
    `<rect ${size} fill="#fff"/>${body}</svg>`;
  return { svg, width, height };
}

/** For the preview and the shared image. The size is in dots, eight to the millimetre. */
export function slipToSvg({ rows, widthMm }: Slip): { svg: string; width: number; height: number } {
  const drawings = rows.map((row) => drawRow(row, widthMm));
  return drawPaper(drawings, widthMm, END_MARGIN);
}

/** For the system's print dialog. Each row is its own picture, so a page never ends inside one. */
export function slipToHtml({ rows, widthMm }: Slip): string {
  const strips = rows.map((row) => drawPaper([drawRow(row, widthMm)], widthMm, 0));
  const dots = strips.reduce((total, strip) => total + strip.height, 2 * END_MARGIN);
  return `<!doctype html>
<html lang="zh-CN">
<meta charset="utf-8">
<title>小票</title>
<style>
@page { size: ${widthMm}mm ${Math.ceil(dots / DOTS_PER_MM)}mm; margin: 0 }
body { margin: 0; padding-top: ${END_MARGIN / DOTS_PER_MM}mm; width: ${widthMm}mm }
svg { display: block; width: 100%; height: auto; break-inside: avoid }
</style>
<body>${strips.map((strip) => strip.svg).join('')}</body>
</html>`;
}
