import { isImei } from './codes';

/**
 * One code from a label, by what it stands for. `imei` is whatever was meant as one, mistyped or
 * not, and `imei2` only what is marked as a phone's second. A `barcode` names the product.
 */
export interface LabelCode {
  kind: 'imei' | 'imei2' | 'sn' | 'barcode';
  code: string;
  /** The label said what it is, so its shape did not have to. */
  marked: boolean;
}

function hasGtinCheckDigit(code: string): boolean {
  const weighted = Array.from(
    code.padStart(14, '0'),
    (digit, at) => Number(digit) * (at % 2 ? 1 : 3),
  );
  return weighted.reduce((a, b) => a + b) % 10 === 0;
}

const GROUP_SEPARATOR = '\x1d';
const GS1_START = /^(?:\][A-Z]\d)?(?:\(01\)|01)(\d{14})(?=[( ]|1[017]|21|804[01])/;
// A gun drops the separators, so a serial number or batch also ends where an IMEI begins.
const GS1_FIELD =
  /[( ]*(?:(804[01])\)?(\d{15})|1[17]\)?\d{6}|(21|10)\)?([^( ]{1,20}?)(?=[( ]|$|804[01]\d{15}))/gy;
const GS1_KINDS: Record<string, LabelCode['kind'] | undefined> = {
  21: 'sn',
  8040: 'imei',
  8041: 'imei2',
};

/** The fields of a GS1 code, by their identifiers, or null if it is none. */
function readGs1(text: string): LabelCode[] | null {
  const [start, gtin] = GS1_START.exec(text) ?? [];
  if (!start || !gtin || !hasGtinCheckDigit(gtin)) return null;
  const fields = Array.from(text.slice(start.length).matchAll(GS1_FIELD)).flatMap((match) => {
    const kind = GS1_KINDS[match[1] ?? match[3] ?? ''];
    return kind ? { kind, code: match[2] ?? match[4] ?? '', marked: true } : [];
  });
  if (fields.length === 0) return null;
  return [{ kind: 'barcode', code: gtin.replace(/^0/, ''), marked: true }, ...fields];
}

const IMEI_MARK = String.raw`IMEI ?(?<slot>[12](?=\D|\d{15}(?!\d)))?[\s:=#]*(?<imei>\d{8,})`;
const OTHER_MARK = String.raw`(?<mark>S/N|SN|序列号|MEID|EID)(?:\s*[:=#]\s*|\s+)(?<value>[0-9A-Z/-]+?)(?=IMEI|[^0-9A-Z/-]|$)`;
const BARE = String.raw`(?<bare>\d\.\d+E\+\d\d|[0-9A-Z][0-9A-Z/-]*?(?=IMEI|[^0-9A-Z/-]|$))`;
const TOKEN = new RegExp([IMEI_MARK, OTHER_MARK, BARE].join('|'), 'g');

const HEADING = /^IMEI\d?$/;
const EID = /^89\d{30}$/;
const PART_NUMBER = /^1P\w+\/A$/;
/** Nearly an IMEI's length, or what a spreadsheet has left of one. */
const MEANT_AS_IMEI = /^(\d{13,17}|.+E\+\d\d)$/;
/** Unlike a colour or a model's name, which stand on labels too. */
const SERIAL_IN_TEXT = /^(?=.*\d)(?=.*[A-Z]).{8,}$/;

function byShape(code: string, isAlone: boolean): LabelCode[] {
  const as = (kind: LabelCode['kind'], value = code) => ({ kind, code: value, marked: false });
  if ([HEADING, EID, PART_NUMBER].some((shape) => shape.test(code))) return [];
  if (/^\d{12,13}$/.test(code) && hasGtinCheckDigit(code)) return [as('barcode')];
  if (MEANT_AS_IMEI.test(code)) return [as('imei')];
  // A gun runs a carton's lines together, and some lists part their IMEIs with slashes.
  if (/^(\d{15}[/-]?){2,}$/.test(code))
    return (code.match(/\d{15}/g) ?? []).map((each) => as('imei', each));
  return isAlone || SERIAL_IN_TEXT.test(code) ? [as('sn')] : [];
}

/** Sorts out a scan or a row of a list: one code, a box's 2-D code, or a carton's. */
export function readLabel(scanned: string): LabelCode[] {
  const text = scanned.normalize('NFKC').toUpperCase().replaceAll(GROUP_SEPARATOR, ' ').trim();
  const gs1 = readGs1(text);
  if (gs1) return gs1;

  const meids: LabelCode[] = [];
  const codes = Array.from(text.matchAll(TOKEN)).flatMap(({ groups = {} }): LabelCode[] => {
    const { slot, imei, mark, value = '', bare } = groups;
    if (imei)
      return [{ kind: slot === '2' ? 'imei2' : 'imei', code: imei, marked: slot !== undefined }];
    if (bare) return byShape(bare, bare === text);
    const serial: LabelCode = { kind: 'sn', code: value, marked: true };
    if (mark === 'MEID') meids.push(serial);
    return mark === 'MEID' || mark === 'EID' ? [] : [serial];
  });

  // Beside an IMEI, an MEID is the same radio again: often that IMEI without its check digit.
  const bodies = new Set(
    codes.filter(({ code }) => isImei(code)).map(({ code }) => code.slice(0, 14)),
  );
  return bodies.size > 0 ? codes.filter(({ code }) => !bodies.has(code)) : [...codes, ...meids];
}
