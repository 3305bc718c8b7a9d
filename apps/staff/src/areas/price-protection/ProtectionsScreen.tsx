import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, type PriceProtection } from '@phone-retail/core';
import { router } from 'expo-router';
import { ExportButton } from '@/areas/imports';
import { useApiPages, useDateTime } from '@/data';
import { Badge, Button, EmptyState, Money, PagedList, Screen, type Column } from '@/ui';

export function ProtectionsScreen() {
  const { t } = useLingui();
  const pages = useApiPages(api.listPriceProtections, {});
  const dateTime = useDateTime();

  const credit = ({ cut = 0, qty, reversedAt }: PriceProtection) =>
    reversedAt ? <Badge label={t`Reversed`} /> : <Money bold fen={cut * qty} />;
  const terms = ({ cut = 0, qty }: PriceProtection) => `${qty} × ${formatMoney(cut)}`;
  const columns: Column<PriceProtection>[] = [
    { title: t`Cut-off`, width: 170, cell: ({ cutOffAt }) => dateTime(cutOffAt) },
    { title: t`Model`, cell: ({ name }) => name },
    { title: t`Supplier`, cell: ({ supplierName }) => supplierName },
    { title: t`Price cut`, width: 160, align: 'right', cell: terms },
    { title: t`Amount claimed`, width: 140, align: 'right', cell: credit },
  ];
  return (
    <Screen
      title={t`Price protection`}
      scroll={false}
      actions={<ExportButton list="listPriceProtections" input={{}} />}
      footer={
        <Button
          variant="primary"
          icon="plus"
          label={t`Claim a price cut`}
          onPress={() => router.push('/price-protection/new')}
        />
      }
    >
      <PagedList
        label={t`Price protection`}
        pages={pages}
        columns={columns}
        row={(claim) => ({
          title: claim.name,
          subtitle: `${claim.supplierName} · ${terms(claim)}`,
          trailing: credit(claim),
        })}
        onPress={({ id }) => router.push(`/price-protection/${id}`)}
        empty={
          <EmptyState
            icon="shield-check"
            title={t`No price cuts claimed yet`}
            message={t`When a supplier cuts a price, claim it on the phones that were unsold.`}
          />
        }
      />
    </Screen>
  );
}
