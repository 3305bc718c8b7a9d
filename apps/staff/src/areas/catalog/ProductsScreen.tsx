import { useLingui } from '@lingui/react/macro';
import type { Product } from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { ScanField } from '@/areas/scanning';
import { useCan, useProductSearch } from '@/data';
import { Badge, Button, DataList, Money, Row, Screen, type Column } from '@/ui';
import { NoProducts } from './NoProducts';
import { useKindNames, kindOf } from './product-kinds';

export function ProductsScreen() {
  const { t } = useLingui();
  const [query, setQuery] = useState('');
  const products = useProductSearch(query, { archived: true });
  const kindNames = useKindNames();

  const offSale = (product: Product) =>
    product.active ? undefined : <Badge label={t`Off sale`} />;
  const cost: Column<Product> = {
    title: t`Cost`,
    width: 120,
    align: 'right',
    cell: (product) => <Money fen={product.cost ?? 0} />,
  };
  const columns: Column<Product>[] = [
    { title: t`Product name`, flex: 3, cell: (product) => product.name },
    { title: t`SKU`, flex: 2, cell: (product) => product.sku },
    { title: t`Category`, cell: (product) => product.category },
    {
      title: t`Type`,
      width: 130,
      cell: (product) => offSale(product) ?? kindNames[kindOf(product)],
    },
    ...(useCan('cost.view') ? [cost] : []),
    {
      title: t`Retail price`,
      width: 120,
      align: 'right',
      cell: (product) => <Money bold fen={product.retailPrice} />,
    },
  ];

  return (
    <Screen
      title={t`Products`}
      scroll={false}
      header={
        <>
          <ScanField
            label={t`Search products`}
            value={query}
            onChangeText={setQuery}
            onScan={setQuery}
          />
          <Row wrap>
            <Button label={t`Add variants`} onPress={() => router.push('/products/variants')} />
            <Button label={t`Change prices`} onPress={() => router.push('/products/repricing')} />
            <Button label={t`Unused products`} onPress={() => router.push('/products/unused')} />
          </Row>
        </>
      }
      footer={
        <Button
          variant="primary"
          icon="plus"
          label={t`Add a product`}
          onPress={() => router.push('/products/new')}
        />
      }
    >
      <DataList
        label={t`Products`}
        items={products}
        keyOf={({ id }) => id}
        columns={columns}
        row={(product) => ({
          title: product.name,
          subtitle: product.sku,
          trailing: offSale(product) ?? <Money bold fen={product.retailPrice} />,
        })}
        onPress={({ id }) => router.push(`/products/${id}`)}
        empty={<NoProducts />}
      />
    </Screen>
  );
}
