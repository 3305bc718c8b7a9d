import { useLingui } from '@lingui/react/macro';
import {
  discountNeed,
  discountViolations,
  formatMoney,
  goodsViolations,
  lacksUnit,
  priceByHand,
  priceCart,
  type CartLine,
} from '@phone-retail/core';
import { memo, useCallback, useState } from 'react';
import { describeProblem, useCan, useIsLoaded, useNames, useStock, useWorkplace } from '@/data';
import {
  Banner,
  Button,
  Chrome,
  confirm,
  EmptyState,
  IconButton,
  ListRow,
  Money,
  Pane,
  Row,
  Section,
  sizes,
  space,
  Stack,
  Text,
  toast,
  useAction,
} from '@/ui';
import { confirmShortStock } from '../counter';
import { useTicket } from '../ticket';
import { useCounter } from '../useCounter';
import { CartLineRow } from './CartLineRow';
import { CustomerRows } from './CustomerRows';
import { LineSheet } from './LineSheet';
import { DetailsSheet, TotalSheet } from './OrderSheets';

export const CartPane = memo(function CartPane({
  onAskUnit,
}: {
  onAskUnit: (key: number) => void;
}) {
  const { t } = useLingui();
  const { userId } = useWorkplace();
  const {
    ticket: { cart },
    dispatch,
  } = useTicket();
  const seesCustomers = useCan('customers.view');
  const nameOf = useNames('colleagues');
  const [sheet, setSheet] = useState<'total' | 'details' | CartLine['key'] | null>(null);
  const close = () => setSheet(null);
  const editedLine = cart.lines.find(({ key }) => key === sheet);
  const salesperson = nameOf(cart.salespersonId ?? userId);
  const openLine = useCallback(
    (line: CartLine) => (lacksUnit(line) ? onAskUnit(line.key) : setSheet(line.key)),
    [onAskUnit],
  );
  const removeLine = useCallback(
    ({ key }: CartLine) => void dispatch({ type: 'remove_line', key }),
    [dispatch],
  );

  return (
    <Pane footer={<ChargeBar onAskUnit={onAskUnit} onEditTotal={() => setSheet('total')} />}>
      {cart.lines.length === 0 ? (
        <EmptyState icon="scan-barcode" title={t`Scan or choose a product`} />
      ) : (
        <>
          <Section>
            {priceCart(cart).lines.map(({ key, unitPrice, lineDiscount }, index) => (
              <CartLineRow
                key={key}
                line={cart.lines[index] as CartLine}
                unitPrice={unitPrice}
                lineDiscount={lineDiscount}
                onPress={openLine}
                onRemove={removeLine}
              />
            ))}
          </Section>
          {seesCustomers && <CustomerRows />}
          <Section>
            <ListRow
              icon="user"
              title={t`Salesperson: ${salesperson}`}
              subtitle={cart.note || t`Add a note`}
              onPress={() => setSheet('details')}
            />
          </Section>
        </>
      )}
      {editedLine && <LineSheet line={editedLine} onClose={close} />}
      {sheet === 'total' && <TotalSheet onClose={close} />}
      {sheet === 'details' && <DetailsSheet onClose={close} />}
    </Pane>
  );
});

function ChargeBar({
  onAskUnit,
  onEditTotal,
}: {
  onAskUnit: (key: number) => void;
  onEditTotal: () => void;
}) {
  const { t } = useLingui();
  const { role, storeId } = useWorkplace();
  const { cart, identity } = useTicket().ticket;
  const counter = useCounter();
  const stock = useStock();
  const knowsStock = useIsLoaded('stock');
  const { busy, run } = useAction();

  const price = priceCart(cart);
  const isEmpty = cart.lines.length === 0;
  const needsApproval = discountViolations(discountNeed(priceByHand(cart)), role).length > 0;
  const [subtotal, discount] = [formatMoney(price.subtotal), formatMoney(price.discount)];

  /** With no server to ask, the till holds the order to the same rules from what it knows. */
  async function mayGoAlone(): Promise<boolean> {
    const goods = cart.lines.map((line) => ({
      ...line,
      product: { ...line.product, active: true },
      unit: line.imei ? (stock.match(line.imei)?.unit ?? undefined) : undefined,
      available: stock.qtyHere(line.product.id),
    }));
    const violations = knowsStock
      ? goodsViolations(goods, { storeId, orderId: identity?.id ?? '' })
      : [];
    const fault = violations.find(({ code }) => code !== 'short_stock');
    if (needsApproval)
      toast.error(t`Approval needs a connection. Lower the discount, or park the order.`);
    else if (price.couponDiscount + price.pointsDiscount > 0)
      toast.error(t`Coupons and points need a connection. Take them off, or wait.`);
    else if (fault) toast.error(describeProblem(fault.code, goods[fault.line]?.imei ?? undefined));
    else return violations.length === 0 || confirmShortStock();
    return false;
  }

  function charge() {
    const waiting = cart.lines.find(lacksUnit);
    if (isEmpty) toast.info(t`Scan or choose a product`);
    else if (waiting) onAskUnit(waiting.key);
    else run(() => counter.checkOut(mayGoAlone));
  }
  async function park() {
    await counter.park();
    toast.success(t`Parked`);
  }
  async function clear() {
    if (await confirm({ title: t`Clear this order?`, confirmLabel: t`Clear`, danger: true }))
      await counter.discard();
  }

  return (
    <>
      {needsApproval && (
        <Banner tone="warning" icon="stamp" message={t`This discount will need approval.`} />
      )}
      <Chrome
        style={{ borderRadius: sizes.radius, paddingLeft: space.md, paddingVertical: space.sm }}
      >
        <Row gap="none">
          <Stack grow gap="none">
            <Text variant="label" muted>
              {price.discount > 0 ? t`Subtotal ${subtotal}, discount ${discount}` : t`Total`}
            </Text>
            <Money variant="figure" color="accent" fen={price.total} testID="cart-total" />
          </Stack>
          <Button
            variant="quiet"
            label={t`Change total`}
            shortcut="F4"
            disabled={isEmpty || busy}
            onPress={onEditTotal}
          />
        </Row>
      </Chrome>
      <Row>
        <IconButton
          variant="secondary"
          icon="trash"
          label={t`Clear`}
          disabled={isEmpty || busy}
          onPress={() => run(clear)}
        />
        <Button
          size="large"
          label={t`Park`}
          shortcut="F6"
          disabled={isEmpty || busy}
          onPress={() => run(park)}
        />
        <Button
          grow
          size="large"
          variant="primary"
          label={t`Charge`}
          shortcut="F9"
          dimmed={isEmpty}
          loading={busy}
          onPress={charge}
        />
      </Row>
    </>
  );
}
