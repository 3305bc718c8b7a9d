import { useLingui } from '@lingui/react/macro';
import { api, type Stocktake, type StocktakeTotals, type StocktakeView } from '@phone-retail/core';
import { useState } from 'react';
import { useApiPages, useOnline } from '@/data';
import { Chips, DataList, EmptyState, PagedList, Pane, type Option } from '@/ui';
import { LineList } from './LineList';
import type { Counting } from './useCounting';
import { useCountRow } from './useCountRow';

type View = StocktakeView | 'unknown' | 'late' | 'device';

interface ListsProps {
  stocktake: Stocktake;
  totals: StocktakeTotals | undefined;
  /** Null for someone who only looks. */
  counting: Counting | null;
  onOpen: (productId: string) => void;
}

export function Lists({ stocktake, totals, counting, onOpen }: ListsProps) {
  const { t } = useLingui();
  const [chosen, setChosen] = useState<View | null>(null);
  if (!useOnline() && counting) return <DeviceCounts counting={counting} />;

  const { counted = 0, differing = 0, uncounted = 0, unknownCodes = 0 } = totals ?? {};
  const { closedAt, hasLateCounts } = stocktake;
  const views: (Option<View> & { offered: boolean })[] = [
    { value: 'counted', label: t`Counted ${counted}`, offered: true },
    { value: 'differing', label: t`Differing ${differing}`, offered: true },
    { value: 'uncounted', label: t`Not counted ${uncounted}`, offered: !closedAt },
    { value: 'unknown', label: t`Unknown IMEIs ${unknownCodes}`, offered: unknownCodes > 0 },
    { value: 'late', label: t`Late counts`, offered: hasLateCounts && closedAt !== null },
    { value: 'device', label: t`This device`, offered: counting !== null },
  ];
  const options = views.filter(({ offered }) => offered);

  function likeliest(): View {
    if (!counting) return differing > 0 ? 'differing' : 'counted';
    return totals && counted === 0 ? 'uncounted' : 'counted';
  }
  const view = options.find(({ value }) => value === chosen)?.value ?? likeliest();

  function list() {
    if (view === 'device') return counting && <DeviceCounts counting={counting} />;
    if (view === 'unknown' || view === 'late')
      return <SetAside stocktake={stocktake} only={view} counting={counting} />;
    return <LineList key={view} stocktake={stocktake} view={view} onOpen={onOpen} />;
  }
  return (
    <Pane
      scroll={false}
      header={<Chips label={t`What to show`} options={options} value={view} onChange={setChosen} />}
    >
      {list()}
    </Pane>
  );
}

function DeviceCounts({ counting }: { counting: Counting }) {
  const { t } = useLingui();
  return (
    <DataList
      label={t`This device`}
      items={[...counting.entries].reverse()}
      keyOf={({ id }) => id}
      row={useCountRow(counting)}
      empty={<EmptyState icon="scan-barcode" title={t`Scan the first item`} />}
    />
  );
}

interface SetAsideProps extends Pick<ListsProps, 'stocktake' | 'counting'> {
  only: 'unknown' | 'late';
}

/** Counts that are on no line. */
function SetAside({ stocktake, only, counting }: SetAsideProps) {
  const { t } = useLingui();
  return (
    <PagedList
      label={t`Counts`}
      pages={useApiPages(api.listCounts, { stocktakeId: stocktake.id, only })}
      row={useCountRow(counting)}
      empty={null}
    />
  );
}
