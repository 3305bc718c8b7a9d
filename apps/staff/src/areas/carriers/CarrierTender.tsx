import { useLingui } from '@lingui/react/macro';
import {
  Amount,
  amountPaid,
  api,
  formatMoney,
  Id,
  type Fen,
  type Order,
  type OrderLine,
} from '@phone-retail/core';
import * as z from 'zod';
import type { TenderProps } from '@/areas/deals';
import { useApi } from '@/data';
import { Banner, EmptyState, FormSheet, Loaded, Sheet, useAppForm } from '@/ui';

interface Offer {
  plan: OrderLine;
  /** What the plan can still pay toward a phone. */
  most: Fen;
  phones: OrderLine[];
}

/** The order's first plan that has a subsidy to give, with the phones that have had none. */
function useOffer({ lines, payments }: Order) {
  const query = useApi(api.listCarrierServices, {});
  const subsidies = payments.filter(({ method }) => method === 'carrier');
  const phones = lines.filter(
    ({ id, imei }) => imei && !subsidies.some(({ lineId }) => lineId === id),
  );
  const offers = lines.map((plan): Offer => {
    const each = query.data?.items.find(({ id }) => id === plan.productId)?.handsetSubsidy ?? 0;
    const given = amountPaid(subsidies.filter(({ refId }) => refId === plan.id));
    return { plan, phones, most: each * plan.qty - given };
  });
  return { query, offer: phones.length > 0 ? offers.find(({ most }) => most > 0) : undefined };
}

export function CarrierReminder({ order, onOpen }: { order: Order; onOpen: () => void }) {
  const { t } = useLingui();
  const { offer } = useOffer(order);
  if (!offer) return null;
  const most = formatMoney(offer.most);
  return (
    <Banner
      icon="phone"
      message={t`With this plan the carrier pays up to ${most} toward the phone.`}
      action={{ label: t`Use the subsidy`, onPress: onOpen }}
    />
  );
}

export function CarrierTender(props: TenderProps) {
  const { t } = useLingui();
  const { query, offer } = useOffer(props.order);
  if (offer) return <SubsidySheet {...props} offer={offer} />;
  return (
    <Sheet open title={t`Contract-phone subsidy`} onClose={props.onClose}>
      <Loaded query={query}>
        {() => (
          <EmptyState
            icon="phone"
            title={t`No contract on this order`}
            message={t`It takes a phone and a plan with a subsidy. Go back to the cart to add them.`}
          />
        )}
      </Loaded>
    </Sheet>
  );
}

function SubsidySheet({
  offer: { plan, most, phones },
  due,
  onPay,
  onClose,
}: TenderProps & { offer: Offer }) {
  const { t } = useLingui();
  const [first] = phones;
  const limit = Math.min(most, due);
  const form = useAppForm({
    schema: z.object({ lineId: Id, amount: Amount.min(1).max(limit) }),
    defaultValues: { lineId: first?.id, amount: Math.min(limit, first?.total ?? 0) },
    onSubmit: (terms) => onPay({ ...terms, refId: plan.id }),
  });
  const options = phones.map(({ id, name, imei }) => ({
    value: id,
    label: name,
    hint: imei ?? '',
  }));
  return (
    <FormSheet
      form={form}
      title={t`Contract-phone subsidy`}
      submitLabel={t`Charge it to the carrier`}
      onClose={onClose}
    >
      <form.AppField name="lineId">
        {(field) => <field.Select label={t`Contract phone`} options={options} />}
      </form.AppField>
      <form.AppField name="amount">
        {(field) => <field.Money label={t`Amount`} hint={plan.name} />}
      </form.AppField>
    </FormSheet>
  );
}
