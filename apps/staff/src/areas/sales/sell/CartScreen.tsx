import { useLingui } from '@lingui/react/macro';
import {
  api,
  formatMoney,
  isImei,
  priceCart,
  sum,
  type CarrierService,
  type Product,
} from '@phone-retail/core';
import { memo, useCallback, useRef, useState } from 'react';
import { Platform, type TextInput } from 'react-native';
import { CarrierServiceSheet, useCarrierServices } from '@/areas/carriers';
import { NoProducts } from '@/areas/catalog';
import { ScanField, useGoodsSamples } from '@/areas/scanning';
import { till, useApi, useProductSearch, useStock, useWorkplace } from '@/data';
import { useLatest } from '@/device/scanner';
import {
  Banner,
  Button,
  DataList,
  Money,
  Pane,
  Screen,
  SplitView,
  useLayout,
  useShortcut,
} from '@/ui';
import { useTicket } from '../ticket';
import { CartPane } from './CartPane';
import { GoodsQuestions } from './GoodsQuestions';
import { OpenOrdersSheet } from './OpenOrdersSheet';
import type { GoodsEntry } from './useGoodsEntry';

export function CartScreen({ entry }: { entry: GoodsEntry }) {
  const { t } = useLingui();
  const workplace = useWorkplace();
  const layout = useLayout();
  const isPhone = layout === 'phone';
  const { ticket, dispatch } = useTicket();
  const { cart } = ticket;
  const input = useRef<TextInput>(null);
  const [query, setQuery] = useState('');
  const [showsOpenOrders, setShowsOpenOrders] = useState(false);
  const [business, setBusiness] = useState<{ service?: CarrierService } | null>(null);
  const services = useCarrierServices();
  const products = useProductSearch(query);
  const openOrders =
    useApi(api.listOrders, { storeId: workplace.storeId, status: 'open' }).data?.items.filter(
      ({ channel }) => channel !== 'wholesale',
    ) ?? [];
  useShortcut('F2', () => input.current?.focus());

  function scan(code: string) {
    setQuery('');
    entry.scan(code);
  }
  // The same function at every render, so that a scan does not redraw the catalogue.
  const latest = useLatest({ entry, services });
  const pick = useCallback(
    (product: Product) => {
      setQuery('');
      const service = latest.current.services.find(({ id }) => id === product.id);
      if (service) setBusiness({ service });
      else latest.current.entry.add(product);
    },
    [latest],
  );
  const { setQuestion } = entry;
  const askUnit = useCallback(
    (key: number) => setQuestion({ about: 'which_unit', key }),
    [setQuestion],
  );
  /** Enter takes an exact code first, then the only match. Part of a number is never guessed at. */
  function submit(text: string) {
    const [only] = products;
    const isSearch = !till.stockView(workplace).match(text) && !/^\d{6,}$/.test(text);
    if (!isSearch || !only) scan(text);
    else if (products.length === 1) pick(only);
  }

  const count = sum(cart.lines.map((line) => line.qty));
  const total = formatMoney(priceCart(cart).total);
  const search = (
    <ScanField
      ref={input}
      continuous
      autoFocus={layout === 'desktop' && Platform.OS === 'web'}
      label={t`Search or scan`}
      placeholder={t`Name, pinyin, barcode or IMEI`}
      value={query}
      onChangeText={setQuery}
      onScan={scan}
      onSubmit={submit}
      prefer={isImei}
      samples={useGoodsSamples()}
      status={<Banner icon="shopping-cart" message={t`${count} in the cart, ${total}`} />}
    />
  );
  const isBrowsing = query !== '' || cart.lines.length === 0;

  return (
    <Screen
      title={t`Sell`}
      scroll={false}
      header={isPhone && search}
      actions={
        <>
          {services.length > 0 && (
            <Button variant="quiet" label={t`Carrier`} onPress={() => setBusiness({})} />
          )}
          <Button
            variant="quiet"
            label={openOrders.length > 0 ? `${t`Resume`} ${openOrders.length}` : t`Resume`}
            shortcut="F7"
            onPress={() => setShowsOpenOrders(true)}
          />
        </>
      }
    >
      <SplitView
        narrow="detail"
        list={
          <Pane scroll={false} header={!isPhone && search}>
            <Catalogue products={products} onPick={pick} />
          </Pane>
        }
        detail={!(isPhone && isBrowsing) && <CartPane onAskUnit={askUnit} />}
      />
      <GoodsQuestions entry={entry} />
      {business && (
        <CarrierServiceSheet
          {...business}
          onAdd={(line) => void dispatch({ type: 'add_business', ...line })}
          onClose={() => setBusiness(null)}
        />
      )}
      {showsOpenOrders && (
        <OpenOrdersSheet orders={openOrders} onClose={() => setShowsOpenOrders(false)} />
      )}
    </Screen>
  );
}

const Catalogue = memo(function Catalogue({
  products,
  onPick,
}: {
  products: readonly Product[];
  onPick: (product: Product) => void;
}) {
  const { t } = useLingui();
  const stock = useStock();
  const inStock = (qty: number) => t`${qty} in stock`;
  return (
    <DataList
      label={t`Products`}
      items={products}
      keyOf={({ id }) => id}
      row={({ id, name, sku, service, retailPrice }) => ({
        title: name,
        subtitle: `${service ? t`Service` : inStock(stock.qtyHere(id))} · ${sku}`,
        trailing: <Money bold fen={retailPrice} />,
      })}
      onPress={onPick}
      empty={<NoProducts />}
    />
  );
});
