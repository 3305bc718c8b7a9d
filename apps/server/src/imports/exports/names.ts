import { formatDateTime } from '@phone-retail/core';
import type { Work } from '../../platform';

const byId = <Row extends { id: string }>(rows: Row[]) =>
  new Map<string | null | undefined, Row>(rows.map((row) => [row.id, row]));

/** Lists speak in ids. These are the names behind them, which everyone signed in may know. */
export async function loadNames({ db }: Work, timeZone: string) {
  const named = (table: 'stores' | 'users' | 'roles') =>
    db.from(table).select(['id', 'name']).execute().then(byId);
  const [stores, people, roles, products] = await Promise.all([
    named('stores'),
    named('users'),
    named('roles'),
    db.from('products').select(['id', 'name', 'sku']).execute().then(byId),
  ]);
  // Goods that came in together share their instant, and formatting one is slow.
  let last = { instant: '', text: '' };

  return {
    store: (id: string) => stores.get(id)?.name ?? '',
    person: (id: string) => people.get(id)?.name ?? '',
    role: (id: string) => roles.get(id)?.name ?? '',
    product: (id: string | null | undefined) => products.get(id),
    localTime(instant: string) {
      if (instant !== last.instant) last = { instant, text: formatDateTime(instant, timeZone) };
      return last.text;
    },
  };
}

export type Names = Awaited<ReturnType<typeof loadNames>>;
