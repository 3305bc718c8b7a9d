import { useLingui } from '@lingui/react/macro';
import {
  api,
  Price,
  SubscriberFields,
  type CarrierService,
  type Fen,
  type Product,
} from '@phone-retail/core';
import { useState } from 'react';
import { useDealOn } from '@/areas/deals';
import { till, useApi, useOnline } from '@/data';
import { EmptyState, FormSheet, ListRow, Loaded, Money, Section, Sheet, useAppForm } from '@/ui';
import { useServiceKindNames } from './names';

interface CarrierServiceSheetProps {
  /** Left out, the cashier chooses one. */
  service?: CarrierService;
  onAdd: (line: { product: Product; unitPrice: Fen; refId: string }) => void;
  onClose: () => void;
}

/** None while offline, since a number is kept only on the server. */
export function useCarrierServices(): CarrierService[] {
  const online = useOnline();
  const services = useApi(api.listCarrierServices, useDealOn('carrier') ? {} : null).data?.items;
  return (online && services) || [];
}

/** Puts a carrier's service in the cart, with the number that it is for. */
export function CarrierServiceSheet({ service: given, onAdd, onClose }: CarrierServiceSheetProps) {
  const { t } = useLingui();
  const query = useApi(api.listCarrierServices, {});
  const kindNames = useServiceKindNames();
  const [chosen, setChosen] = useState(given);
  if (chosen) return <NumberSheet service={chosen} onAdd={onAdd} onClose={onClose} />;

  const offersOf = (services: CarrierService[], carrier: string) => (
    <Section key={carrier} title={carrier}>
      {services
        .filter(({ carrierName }) => carrierName === carrier)
        .map((service) => (
          <ListRow
            key={service.id}
            title={service.name}
            subtitle={kindNames[service.kind]}
            trailing={service.price > 0 && <Money bold fen={service.price} />}
            chevron
            onPress={() => setChosen(service)}
          />
        ))}
    </Section>
  );
  return (
    <Sheet open title={t`Carrier business`} onClose={onClose}>
      <Loaded query={query}>
        {({ items }) =>
          items.length > 0 ? (
            [...new Set(items.map(({ carrierName }) => carrierName))].map((name) =>
              offersOf(items, name),
            )
          ) : (
            <EmptyState
              icon="phone"
              title={t`No services yet`}
              message={t`The owner adds plans, SIM cards and top-ups under Carriers.`}
            />
          )
        }
      </Loaded>
    </Sheet>
  );
}

function NumberSheet({
  service,
  onAdd,
  onClose,
}: CarrierServiceSheetProps & { service: CarrierService }) {
  const { t } = useLingui();
  const { id: productId, kind, price, passThrough } = service;
  const isOpenAmount = kind === 'top_up' && price === 0;
  const form = useAppForm({
    schema: SubscriberFields.extend({ unitPrice: Price.min(isOpenAmount ? 1 : price) }),
    defaultValues: { mobile: '', unitPrice: isOpenAmount ? null : price },
    messages: { mobile: t`Enter the whole number, in digits.` },
    async onSubmit({ mobile, unitPrice }) {
      const [product, { id: refId }] = await Promise.all([
        till.account.call(api.getProduct, { productId }),
        till.account.call(api.createSubscriber, { mobile }),
      ]);
      onAdd({ product, unitPrice, refId });
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={service.name} submitLabel={t`Add to the order`} onClose={onClose}>
      <form.AppField name="mobile">
        {(field) => <field.Text autoFocus label={t`Mobile number`} inputMode="tel" />}
      </form.AppField>
      <form.AppField name="unitPrice">
        {(field) => (
          <field.Money
            submitOnEnter
            label={t`Amount`}
            hint={passThrough ? t`Collected for the carrier. It takes no discount.` : undefined}
          />
        )}
      </form.AppField>
    </FormSheet>
  );
}
