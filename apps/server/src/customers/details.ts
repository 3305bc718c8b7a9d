import { maskPhone } from '@phone-retail/core';
import type { Work } from '../platform';
import type { CustomerRow } from './tables';

/** What is kept encrypted. */
export interface Details {
  phone: string | null;
  note: string;
}

export const hashPhone = ({ services, companyId }: Work, digits: string): string =>
  services.vault.hash('customer-phone', `${companyId} ${digits}`);

export function sealDetails(work: Work, { phone, note }: Details) {
  return {
    details: work.services.vault.seal(work.companyId, { phone, note }),
    phoneHash: phone && hashPhone(work, phone),
    lastDigitsHash: phone && hashPhone(work, phone.slice(-4)),
  };
}

/** The row with its details in the clear. A reply's schema decides which of them go out. */
export function opened<Row extends CustomerRow>({ services, companyId }: Work, row: Row) {
  const details = services.vault.open(companyId, row.details) as Details;
  return { ...row, ...details, maskedPhone: details.phone && maskPhone(details.phone) };
}
