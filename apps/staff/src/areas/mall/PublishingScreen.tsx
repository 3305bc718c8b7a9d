import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, LIMITS, type Product } from '@phone-retail/core';
import { useMemo, useState } from 'react';
import { NoProducts } from '@/areas/catalog';
import { command, useApi, useProductSearch } from '@/data';
import { Badge, Button, DataList, Row, Screen, SearchField, useAction } from '@/ui';

export function PublishingScreen() {
  const { t } = useLingui();
  const [typed, setTyped] = useState('');
  const products = useProductSearch(typed);
  const productIds = useApi(api.getPublished, {}).data?.productIds;
  const shown = useMemo(() => new Set(productIds), [productIds]);
  const { busy, run } = useAction();
  const count = products.length;

  async function publish(chosen: readonly Product[], published: boolean) {
    for (let start = 0; start < chosen.length; start += LIMITS.lines) {
      const batch = chosen.slice(start, start + LIMITS.lines).map(({ id }) => id);
      await command(api.publishProducts, { productIds: batch, published });
    }
  }
  const footer = (
    <Row>
      <Button
        grow
        label={t`Hide these ${count}`}
        disabled={busy}
        onPress={() => run(() => publish(products, false))}
      />
      <Button
        grow
        variant="primary"
        label={t`Show these ${count}`}
        disabled={busy}
        onPress={() => run(() => publish(products, true))}
      />
    </Row>
  );
  return (
    <Screen
      title={t`Products in the mall`}
      scroll={false}
      header={<SearchField label={t`Search products`} value={typed} onChange={setTyped} />}
      footer={footer}
    >
      <DataList
        label={t`Products`}
        items={products}
        keyOf={({ id }) => id}
        row={({ id, name, retailPrice }) => ({
          title: name,
          subtitle: formatMoney(retailPrice),
          trailing: shown.has(id) ? (
            <Badge tone="success" label={t`In the mall`} />
          ) : (
            <Badge label={t`Not in the mall`} />
          ),
        })}
        onPress={(product) => run(() => publish([product], !shown.has(product.id)))}
        empty={<NoProducts />}
      />
    </Screen>
  );
}
