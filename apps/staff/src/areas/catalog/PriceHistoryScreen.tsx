import { useLingui } from '@lingui/react/macro';
import { api, changedPrices, type PriceChange } from '@phone-retail/core';
import { useLocalSearchParams } from 'expo-router';
import { useApiPages, useDateTime, useNames, useRecord } from '@/data';
import { EmptyState, PagedList, Screen, Text } from '@/ui';
import { usePriceNames, usePriceText } from './price-names';

export function PriceHistoryScreen() {
  const { t } = useLingui();
  const { productId } = useLocalSearchParams<{ productId: string }>();
  const product = useRecord('products', productId);
  const pages = useApiPages(api.listPriceChanges, { productId });
  const dateTime = useDateTime();
  const nameOf = useNames('colleagues');
  const priceNames = usePriceNames();
  const priceText = usePriceText();
  const sources = { edit: t`Edited`, bulk: t`Changed in bulk`, import: t`Imported` };

  const causeOf = ({ source, changedBy }: PriceChange) =>
    changedBy ? `${nameOf(changedBy)} · ${sources[source]}` : sources[source];
  const differences = ({ before, after }: PriceChange) =>
    changedPrices(before, after).map((kind) => (
      <Text
        key={kind}
      >{`${priceNames[kind]} ${priceText(before[kind])} → ${priceText(after[kind])}`}</Text>
    ));

  return (
    <Screen title={t`Price history`} subtitle={product?.name} scroll={false}>
      <PagedList
        label={t`Price history`}
        pages={pages}
        columns={[
          { title: t`Time`, width: 180, cell: ({ at }) => dateTime(at) },
          { title: t`Price change`, flex: 2, cell: differences },
          { title: t`Changed by`, cell: causeOf },
        ]}
        row={(change) => ({
          title: `${dateTime(change.at)} · ${causeOf(change)}`,
          subtitle: <>{differences(change)}</>,
        })}
        empty={<EmptyState icon="tag" title={t`These prices have never changed`} />}
      />
    </Screen>
  );
}
