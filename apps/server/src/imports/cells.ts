import {
  formatMoney,
  isImei,
  LIMITS,
  MAX_FEN,
  normalizeCode,
  parseYuan,
  Phone,
  unitCodeFault,
  type Fen,
  type RowFault,
} from '@phone-retail/core';
import type * as z from 'zod';
import type { SheetColumn } from './files';

/** Returned rather than thrown, since every one of 200,000 rows may have one. */
export class Fault {
  constructor(readonly code: RowFault) {}
}

/** How one kind of cell is read. Undefined stands for a cell that says nothing. */
export interface CellType<Value> {
  format: SheetColumn['format'];
  read(text: string): Value | Fault | undefined;
  /** For the preview. */
  show?(value: Value): string;
}

/** What people write in a cell that does not apply. */
const NOTHING = /^(-+|—+|\/|无|n\/a|null)$/i;
const FORMULA_ERROR = /^#(N\/A|(REF|VALUE|DIV\/0|NUM|NULL|SPILL|CALC)!|NAME\?|#+)$/;
/** Most cells are a bare code or number, with nothing to clean. */
const PLAIN = /^[\w.-]{1,64}$/;
const MAX_CELL_LENGTH = 200_000;

export function readCell<Value>(type: CellType<Value>, cell: string): Value | Fault | undefined {
  if (PLAIN.test(cell)) return type.read(cell);
  // Programs write ="00123" to keep Excel from changing a code. Chat and the web add unseen marks.
  const text = cell
    .replace(/^="(.*)"$/s, '$1')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g, '')
    .trim();
  if (text === '') return undefined;
  if (text.length > MAX_CELL_LENGTH) return new Fault('too_long');
  if (FORMULA_ERROR.test(text)) return new Fault('formula_error');
  if (/[^\P{Cc}\t\r\n]|[\ufffd\ud800-\udfff]/u.test(text)) return new Fault('garbled');
  return type.read(text);
}

/** A type whose cells are read in half-width characters, and may say "none". */
const typed = <Value>(type: CellType<Value>): CellType<Value> => ({
  ...type,
  read(text) {
    const plain = PLAIN.test(text) ? text : text.normalize('NFKC');
    return NOTHING.test(plain) ? undefined : type.read(plain);
  },
});

const fitted = (schema: z.ZodType, text: string) =>
  schema.safeParse(text).success ? text : new Fault('too_long');

/** Text of the length that the API allows this field. */
export const words = (schema: z.ZodType): CellType<string> => ({
  format: 'text',
  read: (text) => fitted(schema, text.replace(/\s+/g, ' ')),
});

/** Undoes what spreadsheets do to a long number, where its digits are all still there. */
function restored(text: string): string | Fault {
  const code = text
    .replace(/^['`]/, '')
    .replace(/^(\d{1,3}(?:,\d{3}){3,}|\d{8,})(\.0+)?$/, (_, digits: string) =>
      digits.replaceAll(',', ''),
    );
  const [, first, rest = '', exponent] = /^(\d)(?:[.,](\d+))?E\+(\d+)$/i.exec(code) ?? [];
  if (first === undefined) return code;
  return rest.length === Number(exponent) ? first + rest : new Fault('digits_lost');
}

/** 8.69999E+14, once it has been saved as a number. One in ten would pass as an IMEI. */
const ROUNDED = /^\d{6}0{7,}$/;

function scannable(text: string): string | Fault {
  const code = restored(normalizeCode(text));
  return typeof code === 'string' && ROUNDED.test(code) ? new Fault('digits_lost') : code;
}

const unlessFault = <Value>(code: string | Fault, next: (code: string) => Value) =>
  code instanceof Fault ? code : next(code);

/** A SKU or phone number, which keeps its case and its leading zeros. */
export const code = (schema: z.ZodType) =>
  typed<string>({
    format: 'text',
    read: (text) => unlessFault(restored(text), (whole) => fitted(schema, whole)),
  });

export const barcode = (schema: z.ZodType) =>
  typed<string>({
    format: 'text',
    read: (text) => unlessFault(scannable(text), (whole) => fitted(schema, whole)),
  });

export const phone = typed<string>({
  format: 'text',
  read: (text) =>
    unlessFault(restored(text), (whole) => Phone.safeParse(whole).data ?? new Fault('not_phone')),
});

function readImei(text: string): string | Fault {
  if (isImei(text) && !ROUNDED.test(text)) return text;
  return unlessFault(scannable(text), (whole) => {
    const fault = unitCodeFault(whole);
    if (!fault) return whole;
    const lostZero = fault === 'imei_length' && isImei(whole.padStart(15, '0'));
    return new Fault(lostZero ? 'zero_lost' : fault);
  });
}

export const imei = typed<string>({ format: 'text', read: readImei });

/** One IMEI, or several in one cell. */
export const imeis = typed<string[]>({
  format: 'text',
  read(text) {
    const whole = readImei(text.replace(/[\r\n]/g, '|'));
    if (!(whole instanceof Fault)) return [whole];
    const parts = text.split(/[\s,;、/|]+/).filter((part) => part !== '');
    if (parts.length < 2 || parts.some((part) => part.length < 10)) return whole;
    const codes = parts.map(readImei);
    return codes.find((each) => each instanceof Fault) ?? (codes as string[]);
  },
  show: (codes) => codes.join(' '),
});

/** A maker's serial number may be any run of digits. */
export const serialNumber = typed<string>({
  format: 'text',
  read: (text) =>
    unlessFault(restored(normalizeCode(text)), (whole) =>
      unitCodeFault(whole) === 'serial_shape' ? new Fault('serial_shape') : whole,
    ),
});

function readYuan(text: string): Fen | null {
  const bare = text.replace(/\s|RMB|CNY|CN(?=¥)|元$|¥/gi, '').replace(/^['+]/, '');
  const [, minus, bracketed] = /^(?:[-−](.*)|\((.*)\))$/.exec(bare) ?? [];
  const unsigned = minus ?? bracketed;
  // A formula leaves 29.899999999999999, and a four-decimal column 29.9000.
  const digits = (unsigned ?? bare)
    .replace(/^\d+\.\d{10,}$/, (long) => String(Number(Number(long).toPrecision(15))))
    .replace(/(\.\d\d)0+$/, '$1');
  const fen = parseYuan(digits);
  return fen && unsigned !== undefined ? -fen : fen;
}

const money = (least: Fen, most: Fen) =>
  typed<Fen>({
    format: 'money',
    read(text) {
      const fen = readYuan(text);
      if (fen === null) return new Fault('not_money');
      return fen < least || fen > most ? new Fault('out_of_range') : fen;
    },
    show: formatMoney,
  });

export const price = money(0, LIMITS.price);
export const balance = money(-MAX_FEN, MAX_FEN);

const WHOLE = /^['+]?(-?(?:\d{1,3}(?:[, ]\d{3})+|\d+))(?:\.0*)? ?[个台件部只张条盒套副]?$/;

export const count = (most: number) =>
  typed<number>({
    format: 'number',
    read(text) {
      const digits = WHOLE.exec(text)?.[1];
      if (digits === undefined) return new Fault('not_whole');
      const value = Number(digits.replace(/[, ]/g, ''));
      return value < 0 || value > most ? new Fault('out_of_range') : value;
    },
  });

const YES = /^(是|有|启用|开启|正常|在售|上架|y|yes|true|1|√|✓)$/i;
const NO = /^(否|无|不|不是|未启用|停用|禁用|关闭|停售|下架|n|no|false|0|×|x)$/i;

export const yesOrNo: CellType<boolean> = {
  format: 'text',
  read(text) {
    const plain = text.normalize('NFKC');
    if (YES.test(plain) || NO.test(plain)) return YES.test(plain);
    return NOTHING.test(plain) ? undefined : new Fault('not_yes_or_no');
  },
  show: (value) => (value ? '是' : '否'),
};

const YEAR_FIRST = /^(20\d\d)(?:[-/.年] ?(\d\d?)[-/.月] ?(\d\d?)日?|(\d\d)(\d\d))(?:[ T].*)?$/;

/** Only with the year first, since 01/02/2027 is two different days. */
export const day = typed<string>({
  format: 'text',
  read(text) {
    const parts = (YEAR_FIRST.exec(text) ?? []).slice(1).filter(Boolean);
    const written = parts.map((part) => part.padStart(2, '0')).join('-');
    const date = new Date(written);
    const exists = !Number.isNaN(date.getTime()) && date.toISOString().startsWith(written);
    return exists ? written : new Fault('not_date');
  },
});
