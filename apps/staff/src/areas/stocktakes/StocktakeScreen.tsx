import { useLingui } from '@lingui/react/macro';
import { api, isImei, isInCount, type Stocktake, type StocktakeTotals } from '@phone-retail/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { NoProducts } from '@/areas/catalog';
import { ExportButton } from '@/areas/imports';
import { ScanField, useGoodsSamples } from '@/areas/scanning';
import {
  useApi,
  useCan,
  useNames,
  useOnline,
  useProductSearch,
  useStock,
  useWorkplace,
} from '@/data';
import { DataList, Loaded, Screen, useLayout } from '@/ui';
import { Display, LastCount } from './Display';
import { useScopeName } from './labels';
import { Lists } from './Lists';
import { Notices } from './Notices';
import { ProductSheet } from './ProductSheet';
import { CancelKey, StocktakeKeys } from './StocktakeKeys';
import { useCounting } from './useCounting';
import { useUnderWay } from './useUnderWay';

export function StocktakeScreen() {
  const { t } = useLingui();
  const { stocktakeId } = useLocalSearchParams<{ stocktakeId: string }>();
  const query = useApi(api.getStocktake, { stocktakeId });
  const remembered = useUnderWay().find(({ id }) => id === stocktakeId);
  const stocktake = query.data ?? remembered;

  if (stocktake)
    return <Count key={stocktakeId} stocktake={stocktake} totals={query.data?.totals} />;
  return (
    <Screen title={t`Stocktake`}>
      <Loaded query={query}>{() => null}</Loaded>
    </Screen>
  );
}

function Count({ stocktake, totals }: { stocktake: Stocktake; totals?: StocktakeTotals }) {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const counting = useCounting(stocktake);
  const online = useOnline();
  const stock = useStock();
  const samples = useGoodsSamples();
  const isPhone = useLayout() === 'phone';
  const scope = useScopeName()(stocktake.category);
  const storeName = useNames('stores')(stocktake.storeId);
  const [search, setSearch] = useState('');
  const [productId, setProductId] = useState<string | null>(null);
  const results = useProductSearch(search, { archived: true });

  const isCounting =
    useCan('stock.count') && stocktake.status === 'open' && stocktake.storeId === storeId;
  const counter = isCounting ? counting : null;
  const found =
    counter && search.trim() ? results.filter((each) => isInCount(stocktake, each)) : null;
  const liveTotals = online ? totals : undefined;

  function scan(code: string) {
    setSearch('');
    counting.scan(code);
  }
  const lastCount = counter?.entries.some(({ undone }) => !undone) && (
    <LastCount stocktake={stocktake} counting={counter} onOpen={setProductId} />
  );

  return (
    <Screen
      title={t`Stocktake: ${scope}`}
      subtitle={`${stocktake.number} · ${storeName}`}
      scroll={false}
      actions={
        <>
          <ExportButton list="listStocktakeLines" input={{ stocktakeId: stocktake.id }} />
          <CancelKey stocktake={stocktake} />
        </>
      }
      header={
        <>
          {counter && (
            <ScanField
              continuous
              label={t`Search or scan`}
              placeholder={t`Barcode, IMEI or name`}
              value={search}
              onChangeText={setSearch}
              onScan={scan}
              onSubmit={(text) => {
                if (stock.match(text) || !found?.length) scan(text);
              }}
              prefer={isImei}
              samples={samples}
              disabled={productId !== null}
              status={<LastCount stocktake={stocktake} counting={counter} />}
            />
          )}
          {!found && (
            <>
              <Notices stocktake={stocktake} />
              <Display totals={isPhone && lastCount ? undefined : liveTotals}>{lastCount}</Display>
            </>
          )}
        </>
      }
      footer={
        !stocktake.closedAt && !found && <StocktakeKeys stocktake={stocktake} totals={liveTotals} />
      }
    >
      {found ? (
        <DataList
          label={t`Products`}
          items={found}
          keyOf={({ id }) => id}
          row={({ name, sku }) => ({ title: name, subtitle: sku })}
          onPress={({ id }) => {
            setSearch('');
            setProductId(id);
          }}
          empty={<NoProducts />}
        />
      ) : (
        <Lists stocktake={stocktake} totals={liveTotals} counting={counter} onOpen={setProductId} />
      )}
      {productId && (
        <ProductSheet
          stocktake={stocktake}
          productId={productId}
          counting={counter}
          onClose={() => setProductId(null)}
        />
      )}
    </Screen>
  );
}
