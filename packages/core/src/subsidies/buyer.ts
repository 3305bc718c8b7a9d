import * as z from 'zod';
import { Phone } from '../accounts/staff';
import { Code, requiredText } from '../api/fields';
import { secret } from '../api/visibility';
import { normalizeCode } from '../scan/codes';

/** The last character of a resident's ID number, by GB 11643 (ISO 7064 MOD 11-2). */
export function residentCheckDigit(body: string): string {
  const weighted = Array.from(body, Number).reduce((all, digit) => ((all + digit) * 2) % 11, 0);
  return '10X98765432'.charAt(weighted);
}

const isResidentId = (id: string) =>
  /^\d{17}[\dX]$/.test(id) && id.endsWith(residentCheckDigit(id.slice(0, 17)));

/** A passport or travel permit, which has no check digit to go by. */
const OTHER_PAPERS = /^([A-Z][A-Z\d]{5,14}|\d{8})$/;

export const BuyerIdNumber = z
  .string()
  .overwrite(normalizeCode)
  .refine((id) => isResidentId(id) || OTHER_PAPERS.test(id));

export const maskIdNumber = (id: string): string => `${id.slice(0, 2)}******${id.slice(-4)}`;

/** What the government's voucher says. Personal data is secret, to keep it out of the audit log. */
export const VoucherFields = z.object({
  buyerName: secret(requiredText(40)),
  idNumber: secret(BuyerIdNumber),
  phone: secret(Phone),
  voucherNumber: Code.max(60),
});
export type VoucherFields = z.output<typeof VoucherFields>;
