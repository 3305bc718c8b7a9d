import { z } from 'zod';
import { Bitmap } from './bitmap';
import { printable, printedWidth } from './text';

export const PaperWidth = z.literal([58, 80]);
export type PaperWidth = z.output<typeof PaperWidth>;

/** What a 203 dpi head reaches of each paper, and how many of its 12-dot characters fit there. */
export const PAPER = {
  58: { dots: 384, columns: 32 },
  80: { dots: 576, columns: 48 },
} as const;

export const SLIP_LIMITS = {
  rows: 5000,
  pictures: 20,
  barcodes: 100,
  /** Even in Chinese, a code this long fits 58 mm paper at a size that scans. */
  qrLength: 300,
} as const;

const TextRow = z.object({
  kind: z.literal('text'),
  /** Already wrapped, and aligned with spaces. */
  text: z
    .string()
    .max(PAPER[80].columns, { abort: true })
    .refine((text) => printable(text) === text, 'The printer has no glyph for part of this text'),
  bold: z.boolean().optional(),
  /** Twice as wide and twice as tall. */
  double: z.boolean().optional(),
});
export type TextRow = z.output<typeof TextRow>;

const SlipRow = z.discriminatedUnion('kind', [
  TextRow,
  z.object({ kind: z.literal('bitmap'), bitmap: Bitmap }),
  z.object({ kind: z.literal('qr'), content: z.string().min(1).max(SLIP_LIMITS.qrLength) }),
  z.object({ kind: z.literal('barcode'), content: z.string().min(1).max(64) }),
]);
export type SlipRow = z.output<typeof SlipRow>;
export type PictureRow = Exclude<SlipRow, TextRow>;

export const columnsOf = (widthMm: PaperWidth, { double }: Pick<TextRow, 'double'>): number =>
  PAPER[widthMm].columns / (double ? 2 : 1);

function fits(row: SlipRow, widthMm: PaperWidth): boolean {
  if (row.kind === 'text') return printedWidth(row.text) <= columnsOf(widthMm, row);
  return row.kind !== 'bitmap' || row.bitmap.width <= PAPER[widthMm].dots;
}

const countOf = (rows: readonly SlipRow[], ...kinds: SlipRow['kind'][]) =>
  rows.filter(({ kind }) => kinds.includes(kind)).length;

/** Anything laid out for a roll of paper. The preview and every kind of print are drawn from it. */
export const Slip = z
  .object({ widthMm: PaperWidth, rows: z.array(SlipRow).min(1).max(SLIP_LIMITS.rows) })
  .refine(({ widthMm, rows }) => rows.every((row) => fits(row, widthMm)), {
    path: ['rows'],
    error: 'A row is wider than the paper',
  })
  .refine(({ rows }) => countOf(rows, 'bitmap', 'qr') <= SLIP_LIMITS.pictures, {
    path: ['rows'],
    error: `A slip holds at most ${SLIP_LIMITS.pictures} pictures`,
  })
  .refine(({ rows }) => countOf(rows, 'barcode') <= SLIP_LIMITS.barcodes, {
    path: ['rows'],
    error: `A slip holds at most ${SLIP_LIMITS.barcodes} barcodes`,
  });
export type Slip = z.output<typeof Slip>;

/** The slip's words, for screen readers. */
export const slipToText = (slip: Slip): string =>
  slip.rows.flatMap((row) => (row.kind === 'text' ? [row.text] : [])).join('\n');
