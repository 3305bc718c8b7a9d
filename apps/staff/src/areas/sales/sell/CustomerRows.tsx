import { useLingui } from '@lingui/react/macro';
import {
  api,
  faultOnLines,
  formatMoney,
  priceByHand,
  priceCart,
  rankCoupons,
  type CartCustomer,
  type Coupon,
} from '@phone-retail/core';
import { useState } from 'react';
import { useTermsText } from '@/areas/coupons';
import { CustomerPicker } from '@/areas/customers';
import { describeProblem, useApi, useOnline, useToday } from '@/data';
import {
  Banner,
  Button,
  IconButton,
  ListRow,
  Money,
  RadioRow,
  Section,
  Sheet,
  SwitchRow,
  Text,
} from '@/ui';
import { useTicket } from '../ticket';

/** Who is buying, and the coupon and points that they bring. */
export function CustomerRows() {
  const { t } = useLingui();
  const { ticket, dispatch } = useTicket();
  const { customer } = ticket.cart;
  const [isPicking, setPicking] = useState(false);
  const attach = (chosen: CartCustomer | undefined) =>
    void dispatch({ type: 'set_customer', customer: chosen });

  return (
    <>
      <Section>
        <ListRow
          icon={customer ? 'users' : 'user-plus'}
          title={customer?.name ?? t`Choose a customer`}
          subtitle={
            customer &&
            [customer.maskedPhone, customer.member && t`Member`].filter(Boolean).join(' · ')
          }
          chevron={!customer}
          action={
            customer && (
              <IconButton
                icon="x"
                label={t`Take the customer off`}
                onPress={() => attach(undefined)}
              />
            )
          }
          onPress={() => setPicking(true)}
        />
        {customer && <CouponRow customerId={customer.id} />}
        {customer && <PointsRow customerId={customer.id} />}
      </Section>
      {isPicking && (
        <CustomerPicker
          title={t`Choose a customer`}
          onPick={({ id, name, maskedPhone, member }) => attach({ id, name, maskedPhone, member })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}

function CouponRow({ customerId }: { customerId: string }) {
  const { t } = useLingui();
  const { ticket, dispatch } = useTicket();
  const { cart } = ticket;
  const online = useOnline();
  const today = useToday();
  const termsOf = useTermsText();
  const [isOpen, setOpen] = useState(false);
  const coupons =
    useApi(api.listCoupons, { customerId, status: 'issued', limit: 200 }).data?.items ?? [];

  const { lines } = priceByHand(cart);
  const offers = rankCoupons(coupons, lines, today);
  const best = offers.find(({ fault }) => !fault);
  const unfit = cart.coupon && faultOnLines(cart.coupon, lines);
  function choose(coupon: Coupon | undefined) {
    setOpen(false);
    void dispatch({ type: 'edit_order', edit: { coupon } });
  }

  if (!cart.coupon && (offers.length === 0 || !online)) return null;
  const [count, worth] = [offers.length, formatMoney(best?.worth ?? 0)];
  const offer = best
    ? t`${count} coupons; the best takes ${worth} off`
    : t`${count} coupons; none fits this order`;
  return (
    <>
      <ListRow
        icon="ticket"
        title={cart.coupon?.name ?? t`Coupons`}
        subtitle={cart.coupon ? termsOf(cart.coupon) : offer}
        trailing={cart.coupon && !unfit && <Money bold fen={-priceCart(cart).couponDiscount} />}
        action={
          !cart.coupon && best && <Button label={t`Use it`} onPress={() => choose(best.coupon)} />
        }
        onPress={() => setOpen(true)}
      />
      {unfit && <Banner tone="warning" message={describeProblem(unfit)} />}
      <Sheet open={isOpen} title={t`Coupons`} padded={false} onClose={() => setOpen(false)}>
        {offers.map(({ coupon, fault }) =>
          fault ? (
            <ListRow
              key={coupon.id}
              icon="ban"
              title={coupon.name}
              subtitle={
                <>
                  <Text variant="secondary" muted>
                    {termsOf(coupon)}
                  </Text>
                  <Text variant="secondary" color="danger">
                    {describeProblem(fault)}
                  </Text>
                </>
              }
            />
          ) : (
            <RadioRow
              key={coupon.id}
              label={coupon.name}
              hint={`${termsOf(coupon)} · ${coupon.validTo}`}
              value={coupon.id === cart.coupon?.id}
              onChange={() => choose(coupon)}
            />
          ),
        )}
        <RadioRow
          label={t`Use no coupon`}
          value={!cart.coupon}
          onChange={() => choose(undefined)}
        />
      </Sheet>
    </>
  );
}

function PointsRow({ customerId }: { customerId: string }) {
  const { t } = useLingui();
  const { ticket, dispatch } = useTicket();
  const { cart } = ticket;
  const online = useOnline();
  const count = useApi(api.getCustomer, { customerId }).data?.points ?? 0;
  const pointValue = useApi(api.getPointsRule, {}).data?.pointValue;

  const available = online && count > 0 && pointValue ? { count, pointValue } : undefined;
  const points = cart.points ?? available;
  if (!points) return null;
  const { pointsSpent, pointsDiscount } = priceCart({ ...cart, points });
  const worth = formatMoney(pointsDiscount);
  return (
    <SwitchRow
      label={t`Spend ${pointsSpent} points for ${worth}`}
      value={cart.points !== undefined}
      onChange={(isOn) =>
        void dispatch({ type: 'edit_order', edit: { points: isOn ? points : undefined } })
      }
    />
  );
}
