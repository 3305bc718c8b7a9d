/** The form in which codes are stored and compared: half-width, upper case, no white space. */
export const normalizeCode = (text: string): string =>
  text.normalize('NFKC').replace(/\s/g, '').toUpperCase();

/** The Luhn digit that completes the first 14 digits of an IMEI. */
export function imeiCheckDigit(body: string): number {
  let total = 0;
  for (let i = 0; i < 14; i++) {
    const value = Number(body[i]) * (i % 2 === 1 ? 2 : 1);
    total += value > 9 ? value - 9 : value;
  }
  return (10 - (total % 10)) % 10;
}

export const isImei = (code: string): boolean =>
  /^\d{15}$/.test(code) && Number(code[14]) === imeiCheckDigit(code);

export type UnitCodeFault = 'imei_check_digit' | 'imei_length' | 'serial_shape';

/** Why a normalized code cannot name a unit. IMEIs, MEIDs and makers' serial numbers all can. */
export function unitCodeFault(code: string): UnitCodeFault | null {
  if (/^\d{15}$/.test(code)) return isImei(code) ? null : 'imei_check_digit';
  // All digits and nearly the length of an IMEI: a slip of the finger, or the product's barcode.
  if (/^\d{13,17}$/.test(code)) return 'imei_length';
  return /^[0-9A-Z/-]{4,30}$/.test(code) ? null : 'serial_shape';
}

/**
 * The spellings under which a scan may be on file, likeliest first. Apple's serial barcode adds an
 * S, and a 12-digit UPC-A scans with or without a leading 0.
 */
export function codeSpellings(scanned: string): string[] {
  const code = normalizeCode(scanned);
  if (/^S[0-9A-Z]{10,12}$/.test(code)) return [code, code.slice(1)];
  if (/^0\d{12}$/.test(code)) return [code, code.slice(1)];
  if (/^\d{12}$/.test(code)) return [code, `0${code}`];
  return [code];
}

/** The IMEIs inside a 2-D box or carton code, or a pasted list, in order and without repeats. */
export function imeisIn(text: string): string[] {
  const runs = text.normalize('NFKC').match(/\d+/g) ?? [];
  return [...new Set(runs.filter(isImei))];
}

export type Wallet = 'alipay' | 'wechat' | 'unionpay';

/** Which wallet shows this payment code, if it is one. */
export function walletOf(code: string): Wallet | null {
  if (/^(2[5-9]|30)\d{14,22}$/.test(code)) return 'alipay';
  if (/^1[0-5]\d{16}$/.test(code)) return 'wechat';
  if (/^62\d{17}$/.test(code)) return 'unionpay';
  return null;
}
