import { useLingui } from '@lingui/react/macro';
import { api, type StockMovement } from '@phone-retail/core';
import { useLocalSearchParams } from 'expo-router';
import { ExportButton } from '@/areas/imports';
import { useApiPages, useCan, useDateTime, useNames, useRecord, useWorkplace } from '@/data';
import { EmptyState, Money, PagedList, Screen, Text, type Column } from '@/ui';
import { useEventWording } from './useEventWording';

const signed = ({ qty }: StockMovement) => (
  <Text bold color={qty > 0 ? 'success' : 'text'}>
    {qty > 0 ? `+${qty}` : `−${-qty}`}
  </Text>
);

export function MovementsScreen() {
  const { t } = useLingui();
  const here = useWorkplace().storeId;
  const { productId, storeId = here } = useLocalSearchParams<{
    productId: string;
    storeId?: string;
  }>();
  const product = useRecord('products', productId);
  const pages = useApiPages(api.listMovements, { productId, storeId });
  const word = useEventWording();
  const dateTime = useDateTime();
  const storeName = useNames('stores');

  const balanceOf = ({ balance, faulty }: StockMovement) =>
    faulty ? t`${balance} faulty left` : t`${balance} left`;
  const imei: Column<StockMovement> = { title: t`IMEI`, width: 160, cell: (each) => each.imei };
  const cost: Column<StockMovement> = {
    title: t`Cost`,
    width: 110,
    align: 'right',
    cell: (each) => <Money fen={each.cost ?? 0} />,
  };
  const columns: Column<StockMovement>[] = [
    { title: t`Time`, width: 150, cell: (each) => dateTime(each.happenedAt) },
    { title: t`Movement`, flex: 3, cell: (each) => word(each).title },
    { title: t`Document`, flex: 2, cell: (each) => each.document?.number },
    ...(product?.serialTracked ? [imei] : []),
    ...(useCan('cost.view') ? [cost] : []),
    { title: t`Quantity`, width: 60, align: 'right', cell: signed },
    {
      title: t`Left afterwards`,
      width: 110,
      align: 'right',
      cell: (each) => (each.faulty ? balanceOf(each) : String(each.balance)),
    },
  ];

  return (
    <Screen
      title={t`Stock movements`}
      subtitle={[storeName(storeId), product?.name].filter(Boolean).join(' · ')}
      scroll={false}
      actions={<ExportButton list="listMovements" input={{ productId, storeId }} />}
    >
      <PagedList
        label={t`Stock movements`}
        pages={pages}
        columns={columns}
        onPress={(each) => word(each).open?.()}
        row={(each) => {
          const { icon, title, number, open } = word(each);
          return {
            icon,
            title,
            subtitle: `${dateTime(each.happenedAt)}\n${each.imei ?? number ?? ''}`,
            trailing: (
              <>
                {signed(each)}
                <Text variant="secondary" muted>
                  {balanceOf(each)}
                </Text>
              </>
            ),
            onPress: open,
          };
        }}
        empty={<EmptyState icon="package" title={t`This store has never held it`} />}
      />
    </Screen>
  );
}
