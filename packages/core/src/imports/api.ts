import * as z from 'zod';
import { Done, Id, Instant, PageQuery, pageOf, requiredText, text } from '../api/fields';
import { route } from '../api/route';
import { restricted, secret } from '../api/visibility';
import { ExportedList } from './exports';

const MIB = 1024 * 1024;

export const IMPORT_LIMITS = {
  fileBytes: 20 * MIB,
  unzippedBytes: 256 * MIB,
  /** Rows that hold something, in all of a file's sheets. So with `cells`. */
  rows: 200_000,
  columns: 256,
  cells: 4_000_000,
} as const;

export const ImportKind = z.enum([
  'products',
  'stock',
  'suppliers',
  'customers',
  'carrier_statement',
]);
export type ImportKind = z.output<typeof ImportKind>;

/** Why a row stops the import. */
export const RowFault = z.enum([
  'missing',
  'too_long',
  'out_of_range',
  'not_money',
  'not_whole',
  'not_yes_or_no',
  'not_date',
  'not_phone',
  'formula_error',
  'garbled',
  'extra_cells',
  'digits_lost',
  'zero_lost',
  'imei_check_digit',
  'imei_length',
  'serial_shape',
  'repeated',
  'barcode_taken',
  'product_in_use',
  'service_with_units',
  'product_unknown',
  'product_ambiguous',
  'store_unknown',
  'supplier_unknown',
  'not_stocked',
  'unit_required',
  'not_serial_tracked',
  'unit_count_mismatch',
  'unit_conflict',
  'clawback_sign',
]);
export type RowFault = z.output<typeof RowFault>;

/** What is left out of a row, or lacking in it, while the import goes on. */
export const RowNote = z.enum([
  'already_stocked',
  'stock_by_unit',
  'has_points',
  'has_account',
  'no_cost',
  'no_such_business',
]);
export type RowNote = z.output<typeof RowNote>;

const RowRemark = z.object({
  /** As Excel numbers it. */
  row: z.int(),
  /** The field's heading in the template. */
  heading: z.string(),
  /** The cell as it was read, or for `repeated` the earlier row's number. */
  subject: z.string(),
});

export const ImportCounts = z.object({
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  refused: z.int(),
  /** The pieces that come into stock, and what they cost. */
  qty: z.int(),
  totalCost: restricted('cost.view', z.int()),
});
export type ImportCounts = z.output<typeof ImportCounts>;

const ColumnIndex = z.int().min(0).max(IMPORT_LIMITS.columns);

/** How a file is understood. What is left out is worked out from the file. */
export const ImportLayout = z.object({
  sheet: z.int().min(0).optional(),
  /** Zero for a file without headings. */
  headerRow: z.int().min(0).optional(),
  columns: z
    .array(z.object({ field: text(40), column: ColumnIndex.nullable() }))
    .max(IMPORT_LIMITS.columns)
    .optional(),
});
export type ImportLayout = z.output<typeof ImportLayout>;

export const ImportPreview = z.object({
  sheets: z.array(z.string()),
  sheet: z.int(),
  headerRow: z.int(),
  /** The rows among which the headings may be. */
  topRows: z.array(z.object({ row: z.int(), text: z.string() })),
  fileColumns: z.array(z.object({ letter: z.string(), heading: z.string(), sample: z.string() })),
  columns: z.array(
    z.object({ field: z.string(), heading: z.string(), column: ColumnIndex.nullable() }),
  ),
  /** For each need that no column meets, the headings of the fields that would. */
  lacking: z.array(z.array(z.string())),
  /** The first rows as they were understood, with a cell for each matched column. */
  samples: z.array(z.object({ row: z.int(), cells: z.array(z.string()) })),
  /** The first of them. `counts.refused` and `noted` count all. */
  faults: z.array(RowRemark.extend({ code: RowFault })),
  notes: z.array(RowRemark.extend({ code: RowNote })),
  noted: z.int(),
  /** When the same rows were imported before. They change nothing a second time. */
  importedAt: Instant.nullable(),
});
export type ImportPreview = z.output<typeof ImportPreview>;

export const Import = z.object({
  id: Id,
  kind: ImportKind,
  /** For the rows that name no store. */
  storeId: Id,
  /** Whose statement it is. */
  partyId: Id.nullable(),
  fileName: z.string(),
  /** A run that fails changes nothing, and leaves a draft with a `failure`. */
  status: z.enum(['draft', 'running', 'done', 'reversed']),
  /** A problem's code. */
  failure: z.string().nullable(),
  percent: z.int(),
  counts: ImportCounts,
  createdBy: Id,
  createdAt: Instant,
});
export type Import = z.output<typeof Import>;

export const PreviewedImport = Import.extend({
  /** A draft's, for the one who uploaded it. */
  preview: restricted('cost.view', ImportPreview.nullable()),
});
export type PreviewedImport = z.output<typeof PreviewedImport>;

export const Download = z.object({ fileName: z.string(), base64: z.string() });
export type Download = z.output<typeof Download>;

export const importRoutes = {
  getImportTemplate: route({
    method: 'GET',
    path: '/api/import-template',
    summary: 'An empty workbook for one kind of import, with a sheet that explains its columns',
    access: 'data.import',
    scope: 'company',
    input: z.object({ kind: ImportKind }),
    reply: Download,
  }),
  createImport: route({
    method: 'POST',
    path: '/api/imports',
    summary: 'Upload an .xlsx or CSV file, and see what importing it would do',
    access: 'data.import',
    scope: 'named-store',
    bodyBytes: Math.ceil((IMPORT_LIMITS.fileBytes * 4) / 3) + 4096,
    input: z.object({
      kind: ImportKind,
      storeId: Id,
      partyId: Id.nullish(),
      fileName: requiredText(255),
      base64: secret(z.string()),
    }),
    reply: PreviewedImport,
  }),
  listImports: route({
    method: 'GET',
    path: '/api/imports',
    summary: "List imports and the caller's own drafts, newest first",
    access: 'data.import',
    scope: 'own-stores',
    input: PageQuery,
    reply: pageOf(Import),
    topics: ['imports'],
  }),
  getImport: route({
    method: 'GET',
    path: '/api/imports/{importId}',
    summary: 'Read an import: its preview, its progress or its result',
    access: 'data.import',
    scope: 'own-stores',
    reply: PreviewedImport,
    topics: ['imports'],
  }),
  layOutImport: route({
    method: 'PUT',
    path: '/api/imports/{importId}/layout',
    summary: "Correct a draft's sheet, heading row or columns, and check it again",
    access: 'data.import',
    scope: 'own-stores',
    input: ImportLayout,
    reply: PreviewedImport,
  }),
  startImport: route({
    method: 'POST',
    path: '/api/imports/{importId}/start',
    summary: 'Import all of a draft in the background, or none of it',
    access: 'data.import',
    scope: 'own-stores',
    reply: Import,
  }),
  discardImport: route({
    method: 'DELETE',
    path: '/api/imports/{importId}',
    summary: 'Delete a draft and its rows',
    access: 'data.import',
    scope: 'own-stores',
    reply: Done,
  }),
  reverseImport: route({
    method: 'POST',
    path: '/api/imports/{importId}/reversal',
    summary: 'Undo an import whose goods have not moved since',
    access: 'data.import',
    scope: 'own-stores',
    input: z.object({ reason: requiredText(200) }),
    reply: Import,
  }),
  exportList: route({
    method: 'POST',
    path: '/api/exports',
    summary: 'Every page of a list as a workbook, holding what the list would show the caller',
    access: 'data.export',
    scope: 'company',
    input: z.object({
      list: ExportedList,
      /** The list route's own input. A search may be for a customer's number. */
      filters: z
        .array(z.object({ name: text(40), value: secret(text(200)) }))
        .max(20)
        .default([]),
    }),
    reply: Download,
  }),
};
