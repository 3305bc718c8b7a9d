import {
  api,
  cardMatches,
  foldForSearch,
  maskPhone,
  readCustomerQuery,
  type CustomerCard,
  type QueuedCustomer,
} from '@phone-retail/core';
import { useMemo } from 'react';
import { useApi, useCollection, useOnline, useUnsent } from '@/data';

export const cardOf = ({ id, name, phone, member = true }: QueuedCustomer): CustomerCard => ({
  id,
  name,
  maskedPhone: phone ? maskPhone(phone) : null,
  phoneVerified: Boolean(phone),
  member,
  points: 0,
  searchText: foldForSearch(name),
});

/** This store's customers as the device holds them, with those it has yet to send. Newest first. */
export function useLocalCustomers(typed = ''): readonly CustomerCard[] {
  const cached = useCollection('customers');
  const unsent = useUnsent();
  return useMemo(() => {
    const query = readCustomerQuery(typed);
    const added = unsent.flatMap(({ kind, payload }) =>
      kind === 'customer' ? cardOf(payload) : [],
    );
    const byId = new Map(
      [...added, ...cached]
        .filter((card) => cardMatches(card, query))
        .map((card) => [card.id, card]),
    );
    return [...byId.values()].sort((a, b) => (a.id < b.id ? 1 : -1));
  }, [cached, unsent, typed]);
}

/** The device's answer at once, and then the server's, which covers every store. */
export function useCustomerSearch(typed: string): readonly CustomerCard[] {
  const q = typed.trim().slice(0, 40);
  const local = useLocalCustomers(q);
  const online = useOnline();
  return useApi(api.listCustomers, online && q ? { q } : null).data?.items ?? local;
}
