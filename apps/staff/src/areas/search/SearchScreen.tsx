import { useLingui } from '@lingui/react/macro';
import { api, orderIdIn, walletOf } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ProductLookup, type OtherMatch } from '@/areas/catalog';
import { useCustomerRow, useCustomerSearch } from '@/areas/customers';
import { useOrderRow } from '@/areas/sales';
import { StockDetail, useUnitMatches } from '@/areas/stock';
import { useApi, useCan } from '@/data';
import { Money, useSettled } from '@/ui';

/** Longer than a scanner gun takes between keys, so that no part of a payment code is ever sent. */
const PAUSE_MS = 150;
/** So that no kind pushes the others off the screen. */
const MOST_OF_A_KIND = 5;

function useOrdersAndCustomers(typed: string) {
  const settled = useSettled(typed, PAUSE_MS);
  const q = walletOf(settled) ? '' : settled;
  const seesCustomers = useCan('customers.view') && q !== '';
  const asksOrders = useCan('sales.view') && q.length >= 4;
  const orders = useApi(
    api.listOrders,
    asksOrders ? { q: orderIdIn(q) ?? q.slice(0, 64), limit: MOST_OF_A_KIND } : null,
  );
  const customers = useCustomerSearch(seesCustomers ? q : '');
  const customerRow = useCustomerRow();
  const orderRow = useOrderRow();

  const matches: OtherMatch[] = [
    ...(seesCustomers ? customers : []).slice(0, MOST_OF_A_KIND).map((customer): OtherMatch => ({
      ...customerRow(customer),
      id: customer.id,
      icon: 'user',
      onPress: () => router.push(`/customers/${customer.id}`),
    })),
    ...(orders.data?.items ?? []).map((order): OtherMatch => ({
      ...orderRow(order),
      id: order.id,
      icon: 'receipt-text',
      onPress: () => router.push(`/orders/${order.id}`),
    })),
  ];
  return { matches, searching: settled !== typed || orders.isFetching };
}

/** One box for a product, an IMEI, an order or a customer. */
export function SearchScreen() {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  const units = useUnitMatches(query);
  const trade = useOrdersAndCustomers(query.trim());
  return (
    <ProductLookup
      title={t`Search`}
      placeholder={t`Product, IMEI, order or customer`}
      autoFocus
      query={query}
      onQuery={setQuery}
      onUnknownCode={setQuery}
      others={[...(units.matches ?? []), ...trade.matches]}
      searching={units.searching || trade.searching}
      figure={({ retailPrice }) => <Money bold fen={retailPrice} />}
      detail={(match, choose) => <StockDetail {...match} onPick={choose} />}
    />
  );
}
