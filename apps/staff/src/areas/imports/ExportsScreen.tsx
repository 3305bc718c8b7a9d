import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  api,
  can,
  PERMISSIONS,
  type ExportedList,
  type Permission,
  type Route,
} from '@phone-retail/core';
import { useState } from 'react';
import { useWorkplace } from '@/data';
import { Icon, ListRow, Screen, Section, Segmented, Text, toast, useAction } from '@/ui';
import { saveList } from './files';

interface Offer {
  list: ExportedList;
  label: MessageDescriptor;
  /** For a route that looks at the caller's rights itself. */
  permission?: Permission;
}

const GROUPS: { title: MessageDescriptor; offers: Offer[] }[] = [
  {
    title: msg`Trade`,
    offers: [
      { list: 'listOrders', label: msg`Orders` },
      { list: 'listRefunds', label: msg`Returns` },
      { list: 'listInvoices', label: msg`Invoices` },
      { list: 'listShifts', label: msg`Shifts` },
      { list: 'listFlags', label: msg`Flagged sales` },
      { list: 'listBills', label: msg`Reconciliation` },
    ],
  },
  {
    title: msg`Goods`,
    offers: [
      { list: 'listProducts', label: msg`Products` },
      { list: 'listStock', label: msg`Stock` },
      { list: 'listUnits', label: msg`IMEIs in stock` },
      { list: 'listStockReceipts', label: msg`Receipts and supplier returns` },
      { list: 'listSuppliers', label: msg`Suppliers`, permission: 'stock.receive' },
      { list: 'listTransfers', label: msg`Transfers` },
      { list: 'listStocktakes', label: msg`Stocktake` },
      { list: 'listAdjustments', label: msg`Adjustments` },
      { list: 'listUnusedProducts', label: msg`Products that do not move` },
    ],
  },
  {
    title: msg`Marketing and customers`,
    offers: [
      { list: 'exportCustomers', label: msg`Customers with whole phone numbers` },
      { list: 'listCampaigns', label: msg`Coupons` },
      { list: 'listThreads', label: msg`Conversations with customers` },
    ],
  },
  {
    title: msg`Manage`,
    offers: [
      { list: 'listApprovals', label: msg`Approvals` },
      { list: 'listUsers', label: msg`Staff` },
      { list: 'listStores', label: msg`Stores` },
      { list: 'listDevices', label: msg`Devices` },
      { list: 'listImports', label: msg`Past imports` },
    ],
  },
];

export function ExportsScreen() {
  const { t } = useLingui();
  const { role, store } = useWorkplace();
  const [isEveryStore, setIsEveryStore] = useState(true);

  function isOpen({ list, permission }: Offer) {
    const needed = permission ?? PERMISSIONS.find((each) => each === api[list].access);
    return !needed || can(role, needed);
  }
  const groups = GROUPS.map(({ title, offers }) => ({ title, offers: offers.filter(isOpen) }));

  return (
    <Screen title={t`Export to Excel`}>
      <Segmented
        label={t`Stores`}
        options={[
          { value: true, label: t`All my stores` },
          { value: false, label: store.name },
        ]}
        value={isEveryStore}
        onChange={setIsEveryStore}
      />
      {groups
        .filter(({ offers }) => offers.length > 0)
        .map(({ title, offers }) => (
          <Section key={title.id} title={t(title)}>
            {offers.map((offer) => (
              <OfferRow key={offer.list} offer={offer} isEveryStore={isEveryStore} />
            ))}
          </Section>
        ))}
      <Text variant="secondary" muted>
        {t`A file holds only what you may see in the app. Every export is logged.`}
      </Text>
    </Screen>
  );
}

function OfferRow({
  offer: { list, label },
  isEveryStore,
}: {
  offer: Offer;
  isEveryStore: boolean;
}) {
  const { t } = useLingui();
  const { store } = useWorkplace();
  const { busy, run } = useAction();
  const route: Route = api[list];
  const isOfOneStore =
    route.scope === 'named-store' || (!isEveryStore && 'storeId' in (route.input?.shape ?? {}));

  const exportList = () =>
    saveList(list, isOfOneStore ? { storeId: store.id } : {}).then(() =>
      toast.success(t`Exported`),
    );
  return (
    <ListRow
      title={t(label)}
      subtitle={isOfOneStore ? store.name : undefined}
      trailing={busy ? t`Exporting…` : <Icon name="download" color="accentText" />}
      onPress={() => run(exportList)}
    />
  );
}
