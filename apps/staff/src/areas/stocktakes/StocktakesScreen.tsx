import { useLingui } from '@lingui/react/macro';
import { api, type Stocktake } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ExportButton } from '@/areas/imports';
import { useApiPages, useDateTime, useNames, useWorkplace } from '@/data';
import { Button, EmptyState, PagedList, Row, Screen, type Column } from '@/ui';
import { StocktakeBadge, useScopeName } from './labels';
import { StartSheet } from './StartSheet';
import { useUnderWay } from './useUnderWay';

export function StocktakesScreen() {
  const { t } = useLingui();
  const { store } = useWorkplace();
  const pages = useApiPages(api.listStocktakes, { storeId: store.id });
  const underWay = useUnderWay();
  const [isStarting, setStarting] = useState(false);
  const dateTime = useDateTime();
  const nameOf = useNames('colleagues');
  const scopeName = useScopeName();

  const columns: Column<Stocktake>[] = [
    { title: t`Document number`, width: 130, cell: ({ number }) => number },
    { title: t`What to count`, cell: ({ category }) => scopeName(category) },
    { title: t`Started by`, width: 130, cell: ({ openedBy }) => nameOf(openedBy) },
    { title: t`Time`, width: 170, cell: ({ createdAt }) => dateTime(createdAt) },
    {
      title: t`Status`,
      width: 200,
      cell: (stocktake) => (
        <Row>
          <StocktakeBadge stocktake={stocktake} />
        </Row>
      ),
    },
  ];

  return (
    <Screen
      title={t`Stocktake`}
      subtitle={store.name}
      scroll={false}
      actions={<ExportButton list="listStocktakes" input={{ storeId: store.id }} />}
      footer={
        <Button
          variant="primary"
          size="large"
          icon="plus"
          label={t`New stocktake`}
          onPress={() => setStarting(true)}
        />
      }
    >
      <PagedList
        label={t`Stocktake`}
        pages={pages.items.length > 0 ? pages : { ...pages, items: underWay }}
        columns={columns}
        row={(stocktake) => ({
          title: scopeName(stocktake.category),
          subtitle: `${stocktake.number} · ${dateTime(stocktake.createdAt).slice(5)}`,
          trailing: <StocktakeBadge stocktake={stocktake} />,
        })}
        onPress={({ id }) => router.push(`/stocktakes/${id}`)}
        empty={
          <EmptyState
            icon="clipboard-check"
            title={t`No stocktakes yet`}
            message={t`Count the whole store or one category. Selling goes on meanwhile.`}
          />
        }
      />
      {isStarting && <StartSheet onClose={() => setStarting(false)} />}
    </Screen>
  );
}
