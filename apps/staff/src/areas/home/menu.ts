import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { api, awaitsPickup, can, sum, type Deal, type Permission } from '@phone-retail/core';
import { useDeals } from '@/areas/deals';
import { useArrivals } from '@/areas/deposits';
import { useApi, useCan, useWorkplace } from '@/data';
import type { IconName } from '@/ui';

export interface Place {
  label: MessageDescriptor;
  icon: IconName;
  href: string;
  /** Of several, any one will do. */
  permission?: Permission | Permission[];
  /** It shows only while this is switched on. */
  deal?: Deal;
  group?: MessageDescriptor;
  tab?: boolean;
  phoneOnly?: boolean;
}

const TRADE = msg`Trade`;
const GOODS = msg`Goods`;
const MARKETING = msg`Marketing and customers`;
const MANAGE = msg`Manage`;

const PLACES: Place[] = [
  { label: msg`Home`, icon: 'house', href: '/', tab: true },
  { label: msg`Search`, icon: 'search', href: '/search', permission: 'stock.view' },
  {
    label: msg`Sell`,
    icon: 'shopping-cart',
    href: '/sell',
    permission: 'sales.sell',
    group: TRADE,
    tab: true,
  },
  {
    label: msg`Orders`,
    icon: 'receipt-text',
    href: '/orders',
    permission: 'sales.view',
    group: TRADE,
    tab: true,
  },
  { label: msg`Returns`, icon: 'undo-2', href: '/refunds', permission: 'sales.view', group: TRADE },
  {
    label: msg`Invoices`,
    icon: 'file-text',
    href: '/invoices',
    permission: 'invoices.issue',
    group: TRADE,
  },
  {
    label: msg`Wholesale`,
    icon: 'truck',
    href: '/wholesale',
    permission: 'wholesale.sell',
    deal: 'wholesale',
    group: TRADE,
  },
  {
    label: msg`Carriers`,
    icon: 'phone',
    href: '/carriers',
    permission: 'balances.manage',
    deal: 'carrier',
    group: TRADE,
  },
  {
    label: msg`Deposits`,
    icon: 'wallet',
    href: '/deposits',
    permission: 'sales.view',
    deal: 'deposit',
    group: TRADE,
  },
  {
    label: msg`Subsidy claims`,
    icon: 'percent',
    href: '/subsidies',
    permission: 'sales.view',
    deal: 'subsidy',
    group: TRADE,
  },
  {
    label: msg`Trade-in`,
    icon: 'refresh-cw',
    href: '/trade-ins',
    permission: 'sales.view',
    deal: 'trade_in',
    group: TRADE,
  },
  { label: msg`Shifts`, icon: 'clock', href: '/shifts', permission: 'sales.sell', group: TRADE },
  {
    label: msg`Stock`,
    icon: 'package',
    href: '/stock',
    permission: 'stock.view',
    group: GOODS,
    tab: true,
  },
  { label: msg`Prices`, icon: 'tag', href: '/prices', group: GOODS },
  {
    label: msg`Receiving`,
    icon: 'package-plus',
    href: '/receiving',
    permission: 'stock.receive',
    group: GOODS,
  },
  {
    label: msg`Transfers`,
    icon: 'arrow-left-right',
    href: '/transfers',
    permission: 'stock.transfer',
    group: GOODS,
  },
  {
    label: msg`Stocktake`,
    icon: 'clipboard-check',
    href: '/stocktakes',
    permission: 'stock.count',
    group: GOODS,
  },
  {
    label: msg`Adjustments`,
    icon: 'wrench',
    href: '/adjustments',
    permission: 'stock.count',
    group: GOODS,
  },
  {
    label: msg`Suppliers`,
    icon: 'truck',
    href: '/suppliers',
    permission: ['purchasing.manage', 'purchasing.pay'],
    group: GOODS,
  },
  {
    label: msg`Price protection`,
    icon: 'shield-check',
    href: '/price-protection',
    permission: 'purchasing.manage',
    deal: 'price_protection',
    group: GOODS,
  },
  {
    label: msg`Products`,
    icon: 'smartphone',
    href: '/products',
    permission: 'products.edit',
    group: GOODS,
  },
  {
    label: msg`Customers`,
    icon: 'users',
    href: '/customers',
    permission: 'customers.view',
    group: MARKETING,
  },
  {
    label: msg`Coupons`,
    icon: 'ticket',
    href: '/coupons',
    permission: 'coupons.send',
    group: MARKETING,
  },
  {
    label: msg`Messages`,
    icon: 'message-square',
    href: '/messages',
    permission: 'messages.reply',
    group: MARKETING,
  },
  {
    label: msg`Win customers`,
    icon: 'qr-code',
    href: '/posters',
    permission: 'customers.view',
    group: MARKETING,
  },
  {
    label: msg`Reports`,
    icon: 'chart-column',
    href: '/reports',
    permission: 'sales.view',
    group: MANAGE,
  },
  { label: msg`Tasks`, icon: 'clipboard-list', href: '/tasks', group: MANAGE },
  {
    label: msg`Commission`,
    icon: 'percent',
    href: '/commission',
    permission: 'sales.view',
    group: MANAGE,
  },
  { label: msg`Approvals`, icon: 'stamp', href: '/approvals', group: MANAGE },
  {
    label: msg`Flagged sales`,
    icon: 'flag',
    href: '/flags',
    permission: 'flags.settle',
    group: MANAGE,
  },
  {
    label: msg`Reconciliation`,
    icon: 'list-checks',
    href: '/reconciliation',
    permission: 'payments.reconcile',
    group: MANAGE,
  },
  {
    label: msg`Balances`,
    icon: 'wallet',
    href: '/balances',
    permission: 'balances.manage',
    group: MANAGE,
  },
  { label: msg`Settings`, icon: 'settings', href: '/settings', group: MANAGE },
  { label: msg`More`, icon: 'menu', href: '/more', tab: true, phoneOnly: true },
];

/** The places that the user may go, worded. */
export function usePlaces(places: readonly Place[]) {
  const { t } = useLingui();
  const { role } = useWorkplace();
  const deals = useDeals();
  return places
    .filter(({ permission }) => !permission || [permission].flat().some((each) => can(role, each)))
    .filter(({ deal }) => !deal || deals.includes(deal))
    .map((place) => ({ ...place, label: t(place.label), group: place.group && t(place.group) }));
}

/** The main navigation, with the count of what waits at each place. */
export function useMenu() {
  const approvals = useApi(api.listApprovals, { status: 'pending', limit: 100 }).data;
  const flags = useApi(api.listFlags, useCan('flags.settle') ? { limit: 100 } : null).data;
  const owed = useApi(
    api.listRefunds,
    useCan('sales.view') ? { status: 'owed', limit: 100 } : null,
  ).data;
  const unread = useApi(
    api.listThreads,
    useCan('messages.reply') ? { show: 'unread', limit: 100 } : null,
  ).data;
  const { storeId } = useWorkplace();
  const pickups = useApi(
    api.listOrders,
    useCan('sales.sell') ? { storeId, status: 'open' } : null,
  ).data;
  const waiting: Record<string, number> = {
    '/approvals': approvals?.items.length ?? 0,
    '/deposits': useArrivals().length,
    '/flags': flags?.items.length ?? 0,
    '/messages': unread?.items.length ?? 0,
    '/refunds': owed?.items.length ?? 0,
  };
  waiting['/more'] = sum(Object.values(waiting));
  waiting['/sell'] = pickups?.items.filter(awaitsPickup).length ?? 0;
  return usePlaces(PLACES).map((place) => ({ ...place, badge: waiting[place.href] }));
}
