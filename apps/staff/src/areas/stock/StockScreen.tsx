import { useLingui } from '@lingui/react/macro';
import { isRunningLow, type Product } from '@phone-retail/core';
import { useMemo, useState } from 'react';
import { ProductLookup } from '@/areas/catalog';
import { ExportButton } from '@/areas/imports';
import { useStock, useWorkplace } from '@/data';
import { EmptyState, Segmented } from '@/ui';
import { Quantity } from './Quantity';
import { StockDetail } from './StockDetail';
import { useUnitMatches } from './useUnitMatches';

type Shown = 'all' | 'held' | 'low';

export function StockScreen() {
  const { t } = useLingui();
  const { storeId } = useWorkplace();
  const stock = useStock();
  const [query, setQuery] = useState('');
  const [shown, setShown] = useState<Shown>('all');
  const units = useUnitMatches(query);
  const filters = useMemo(
    () => ({
      all: undefined,
      held: ({ id }: Product) => stock.qtyHere(id) > 0,
      low: (product: Product) =>
        !product.service && isRunningLow(product, stock.qtyHere(product.id)),
    }),
    [stock],
  );

  const control = (
    <Segmented<Shown>
      label={t`Which products`}
      options={[
        { value: 'all', label: t`All` },
        { value: 'held', label: t`Held here` },
        { value: 'low', label: t`Running low` },
      ]}
      value={shown}
      onChange={setShown}
    />
  );
  const empty =
    shown === 'low' ? (
      <EmptyState
        icon="circle-check"
        title={t`Nothing is running low`}
        message={t`A product is listed here once it falls to its low-stock level.`}
      />
    ) : (
      <EmptyState
        icon="package"
        title={t`None in stock`}
        message={t`Choose All to see other stores' stock.`}
      />
    );

  return (
    <ProductLookup
      title={t`Stock`}
      actions={<ExportButton list="listStock" input={{ storeId }} />}
      placeholder={t`Name, barcode or an IMEI's last digits`}
      query={query}
      onQuery={setQuery}
      others={units.matches}
      searching={units.searching}
      filter={{ control, passes: filters[shown], empty }}
      figure={(product) => <Quantity product={product} qty={stock.qtyHere(product.id)} />}
      detail={(match, choose) => <StockDetail {...match} onPick={choose} />}
    />
  );
}
