import { useLingui } from '@lingui/react/macro';
import { api, type Stocktake, type StocktakeLine, type StocktakeView } from '@phone-retail/core';
import { useApiPages, useCan } from '@/data';
import { EmptyState, Money, PagedList, Stack, Text, type Column } from '@/ui';
import { useFindingWords } from './findings';
import { Difference } from './labels';

const FINDINGS_IN_A_ROW = 3;

interface LineListProps {
  stocktake: Stocktake;
  view: StocktakeView;
  onOpen: (productId: string) => void;
}

export function LineList({ stocktake, view, onOpen }: LineListProps) {
  const { t } = useLingui();
  const pages = useApiPages(api.listStocktakeLines, { stocktakeId: stocktake.id, view });
  const seesCost = useCan('cost.view');

  const differenceOf = ({ counted, expected }: StocktakeLine) =>
    counted === null ? <Text muted>—</Text> : <Difference qty={counted - expected} />;
  const figure = { width: 80, align: 'right' } as const;
  const columns: Column<StocktakeLine>[] = [
    { title: t`Goods`, cell: ({ name }) => name },
    { title: t`To look into`, cell: (line) => <Remarks line={line} /> },
    { ...figure, title: t`Book`, cell: ({ expected }) => String(expected) },
    { ...figure, title: t`Counted`, cell: ({ counted }) => String(counted ?? '—') },
    { ...figure, title: t({ message: 'Difference', context: 'stocktake' }), cell: differenceOf },
  ];
  const cost: Column<StocktakeLine> = {
    title: t`Gain or loss`,
    width: 140,
    align: 'right',
    cell: ({ value }) => (value ? <Money fen={value} /> : <Text muted>—</Text>),
  };
  const empty = {
    counted: { icon: 'scan-barcode', title: t`Nothing counted yet` },
    differing: { icon: 'circle-check', title: t`No differences` },
    uncounted: { icon: 'circle-check', title: t`Everything on the books is counted` },
  } as const;

  return (
    <PagedList
      label={t`Goods`}
      pages={{ ...pages, items: pages.items.map((line) => ({ ...line, id: line.productId })) }}
      columns={seesCost ? [...columns, cost] : columns}
      row={(line) => {
        const { expected, counted } = line;
        return {
          title: line.name,
          subtitle: (
            <>
              <Text variant="secondary" muted>
                {counted === null ? t`Book ${expected}` : t`Book ${expected} · counted ${counted}`}
              </Text>
              <Remarks line={line} />
            </>
          ),
          trailing: counted !== null && differenceOf(line),
        };
      }}
      onPress={({ productId }) => onOpen(productId)}
      empty={<EmptyState {...empty[view]} />}
    />
  );
}

function Remarks({ line: { findings, movedMeanwhile } }: { line: StocktakeLine }) {
  const { t } = useLingui();
  const wordsFor = useFindingWords();
  const more = findings.length - FINDINGS_IN_A_ROW;
  return (
    <Stack gap="none">
      {findings.slice(0, FINDINGS_IN_A_ROW).map((finding) => (
        <Text key={finding.unitId} variant="secondary" color="accentText">
          {`${finding.code} ${wordsFor(finding).label}`}
        </Text>
      ))}
      {more > 0 && <Text variant="secondary" muted>{t`and ${more} more IMEIs`}</Text>}
      {movedMeanwhile && (
        <Text variant="secondary" color="accentText">{t`Moved while counting. Recount it.`}</Text>
      )}
    </Stack>
  );
}
