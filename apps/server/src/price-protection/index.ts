import { api } from '@phone-retail/core';
import { sql } from 'kysely';
import { handle, noRows, type Area } from '../platform';
import {
  claimPriceProtection,
  getPriceProtection,
  listPriceProtections,
  reversePriceProtection,
} from './claims';
import { findProtectedUnits } from './units';

const creditMatchesUnits = noRows(
  'A price protection differs from its credit with the supplier',
  sql`
    select id, cut, qty from price_protections protections
    where qty <> (select count(*) from protected_units where protection_id = protections.id)
      or cut * qty * (reversed_at is null)::int
        <> (select coalesce(sum(amount), 0) from balance_entries where ref_id = protections.id)`,
);

export const priceProtectionArea: Area = {
  handlers: [
    handle(api.findProtectedUnits, findProtectedUnits),
    handle(api.claimPriceProtection, claimPriceProtection),
    handle(api.listPriceProtections, listPriceProtections),
    handle(api.getPriceProtection, getPriceProtection),
    handle(api.reversePriceProtection, reversePriceProtection),
  ],
  checks: [creditMatchesUnits],
};
