import { api, tradePriceOf, type Fen, type Order, type PickedItem } from '@phone-retail/core';
import { usePickedGoods, useShelf } from '@/areas/picking';
import { command, useApi, useSavedWork, useWorkplace, type SavedWork } from '@/data';

type Prices = Record<string, Fen | undefined>;

/** By customer, then by product. */
const AGREED: SavedWork<Record<string, Prices | undefined>> = {
  name: 'wholesale-prices-1',
  initial: {},
  private: true,
};

export const useOpenOrders = (customerId: string): Order[] =>
  useApi(api.listOrders, { customerId, channel: 'wholesale', status: 'open' }).data?.items ?? [];

const itemsOf = ({ lines }: Order) =>
  lines.map(({ productId, name, unitId, imei, qty }): PickedItem => ({
    productId,
    name,
    unitId,
    qty,
    serialTracked: unitId !== null,
    codes: imei ? [imei] : [],
  }));

/** The goods and agreed prices of a customer's next order. They survive a reload. */
export function useWholesaleDraft(customerId: string) {
  const { storeId, cache } = useWorkplace();
  const { available, rules } = useShelf(storeId, 'in_stock');
  const booked = useOpenOrders(customerId).map((order) => ({
    id: order.id,
    items: itemsOf(order),
  }));
  const goods = usePickedGoods(`wholesale ${customerId}`, { ...rules, booked });
  const saved = useSavedWork(AGREED);
  const agreed = saved.value?.[customerId] ?? {};
  const agree = (prices: Prices | undefined) =>
    saved.update((all) => ({ ...all, [customerId]: prices }));

  function listPriceOf(productId: string): Fen {
    const product = cache.of('products').get(productId);
    return product ? tradePriceOf(product) : 0;
  }

  async function submit(): Promise<Order> {
    const { reply, isWhole } = await goods.submit(
      ({ lines, ...draft }) =>
        command(api.createWholesaleOrder, {
          ...draft,
          storeId,
          customerId,
          lines: lines.map((line) => ({ ...line, unitPrice: agreed[line.productId] })),
        }),
      itemsOf,
    );
    if (isWhole) await agree(undefined);
    return reply;
  }

  /** Takes a voided order up again, so that its phones need no second scan. */
  async function reopen(order: Order): Promise<void> {
    goods.setItems(itemsOf(order).reverse());
    await agree(
      Object.fromEntries(order.lines.map((line) => [line.productId, line.total / line.qty])),
    );
  }

  return {
    goods,
    available,
    unitFault: rules.unitFault,
    listPriceOf,
    priceOf: (productId: string) => agreed[productId] ?? listPriceOf(productId),
    setPrice: (productId: string, price: Fen | null) =>
      void agree({ ...agreed, [productId]: price ?? undefined }),
    submit,
    reopen,
  };
}

export type WholesaleDraft = ReturnType<typeof useWholesaleDraft>;
