import * as z from 'zod';
import { Phone } from '../accounts/staff';
import { Id, Instant, requiredText, text } from '../api/fields';
import { secret } from '../api/visibility';
import { matchesSearch, searchWords } from '../catalog/search';

export const CustomerSource = z.enum(['counter', 'import', 'poster', 'wechat', 'mall']);
export type CustomerSource = z.output<typeof CustomerSource>;

export const Consent = z.enum(['not_asked', 'given', 'withdrawn']);
export type Consent = z.output<typeof Consent>;

/** What a till keeps of a customer. It holds no whole phone number. */
export const CustomerCard = z.object({
  id: Id,
  name: z.string(),
  /** "138****5678". */
  maskedPhone: z.string().nullable(),
  /** Staff or WeChat have vouched that the number is theirs. Only then is it theirs alone. */
  phoneVerified: z.boolean(),
  /** Members get the member price. */
  member: z.boolean(),
  points: z.int(),
  searchText: z.string(),
});
export type CustomerCard = z.output<typeof CustomerCard>;

export const Customer = CustomerCard.extend({
  tagIds: z.array(Id),
  source: CustomerSource,
  /** To marketing. */
  consent: Consent,
  consentAt: Instant.nullable(),
  createdAt: Instant,
});
export type Customer = z.output<typeof Customer>;

export const CustomerDetail = Customer.extend({
  phone: z.string().nullable(),
  note: z.string(),
  /** Less refunds. */
  spent: z.int(),
  erased: z.boolean(),
});
export type CustomerDetail = z.output<typeof CustomerDetail>;

/** Personal data is marked secret, so that the audit log keeps no copy that erasing would miss. */
export const CustomerFields = z.object({
  name: secret(requiredText(40)),
  phone: secret(Phone.nullish()),
  note: secret(text(200).optional()),
  member: z.boolean().optional(),
  consent: Consent.optional(),
});
export type CustomerFields = z.output<typeof CustomerFields>;

export const maskPhone = (phone: string): string =>
  `${phone.slice(0, Math.min(3, phone.length - 7))}****${phone.slice(-4)}`;

export type CustomerQuery =
  | { by: 'phone'; phone: string }
  | { by: 'last_digits'; digits: string }
  | { by: 'name'; words: string[] };

export function readCustomerQuery(typed: string): CustomerQuery {
  const phone = Phone.safeParse(typed).data;
  if (phone) return { by: 'phone', phone };
  const words = searchWords(typed);
  const digits = words.join('');
  return /^\d{4}$/.test(digits) ? { by: 'last_digits', digits } : { by: 'name', words };
}

/** The search on a device. Having only masks, it may offer a stranger whose number ends alike. */
export function cardMatches(
  { maskedPhone, searchText }: CustomerCard,
  query: CustomerQuery,
): boolean {
  if (query.by === 'name') return matchesSearch(searchText, query.words);
  return query.by === 'phone'
    ? maskedPhone === maskPhone(query.phone)
    : Boolean(maskedPhone?.endsWith(query.digits));
}
