import * as z from 'zod';
import { Phone } from '../accounts/staff';
import { requiredText, text } from '../api/fields';
import { secret } from '../api/visibility';
import { normalizeCode } from '../scan/codes';
import { isTaxNumber } from './tax-number';

/** Whom an invoice is made out to (抬头), and where it is sent. */
export const Buyer = z
  .object({
    kind: z.enum(['person', 'company']),
    name: secret(requiredText(100)),
    taxNumber: secret(text(40).overwrite(normalizeCode).optional()),
    /** A special VAT invoice (专票), which the buyer can deduct. */
    special: z.boolean().optional(),
    email: secret(z.string().trim().max(50).regex(z.regexes.email).optional()),
    phone: secret(Phone.regex(/^1\d{10}$/).optional()),
  })
  .refine(({ kind, taxNumber = '' }) => kind === 'person' || isTaxNumber(taxNumber), {
    path: ['taxNumber'],
  })
  // A form keeps what was typed for a company after the choice has gone back to a person.
  .overwrite((buyer) =>
    buyer.kind === 'person' ? { ...buyer, taxNumber: undefined, special: false } : buyer,
  );
export type Buyer = z.output<typeof Buyer>;

/** Enough to tell a customer where the invoice went, and not enough to reach them. */
export const maskedContacts = ({ email, phone }: Pick<Buyer, 'email' | 'phone'>): string[] =>
  [
    email?.replace(/^(.).*@/, '$1***@'),
    phone && `${phone.slice(0, 3)}****${phone.slice(-4)}`,
  ].filter((contact) => contact !== undefined);
