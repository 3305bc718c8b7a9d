import { useLingui } from '@lingui/react/macro';
import { formatMoney, LineRequest, priceOrder, type CartLine } from '@phone-retail/core';
import { FormSheet, KeyValue, Money, Row, Stack, Stepper, useAppForm, useBinding } from '@/ui';
import { useTicket } from '../ticket';

const Terms = LineRequest.omit({ productId: true, imei: true });

export function LineSheet({ line, onClose }: { line: CartLine; onClose: () => void }) {
  const { t } = useLingui();
  const { dispatch } = useTicket();
  const { key, product, listPrice, qty, lineDiscount, discountPct } = line;
  const list = formatMoney(listPrice);

  const form = useAppForm({
    schema: Terms,
    defaultValues: {
      qty,
      unitPrice: line.unitPrice ?? listPrice,
      lineDiscount,
      discountPct,
      gift: line.gift ?? false,
    },
    onSubmit(terms) {
      const unitPrice = terms.unitPrice === listPrice ? undefined : terms.unitPrice;
      const edit = {
        qty: terms.qty,
        gift: terms.gift,
        unitPrice,
        lineDiscount: terms.lineDiscount,
        discountPct: terms.discountPct,
      };
      void dispatch({ type: 'edit_line', key, edit });
      onClose();
    },
  });

  function amountFor(values: object) {
    const filled = Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null));
    const terms = Terms.safeParse(filled).data;
    return terms ? (
      <Money bold variant="heading" fen={priceOrder([{ ...terms, listPrice }]).total} />
    ) : (
      '—'
    );
  }

  return (
    <FormSheet form={form} title={product.name} submitLabel={t`OK`} onClose={onClose}>
      {!product.serialTracked && <form.AppField name="qty">{() => <Quantity />}</form.AppField>}
      <form.AppField name="unitPrice">
        {(field) => (
          <field.Money
            label={t`Unit price`}
            hint={t`List price ${list}`}
            selectTextOnFocus
            submitOnEnter
          />
        )}
      </form.AppField>
      <Row align="flex-start">
        <Stack grow>
          <form.AppField name="lineDiscount">
            {(field) => <field.Money label={t`Amount off`} submitOnEnter />}
          </form.AppField>
        </Stack>
        <Stack grow>
          <form.AppField name="discountPct">
            {(field) => (
              <field.Number label={t`Percent off`} suffix="%" decimals={2} submitOnEnter />
            )}
          </form.AppField>
        </Stack>
      </Row>
      <form.AppField name="gift">
        {(field) => (
          <field.Switch
            label={t`Gift`}
            hint={product.giftable ? undefined : t`Not a listed gift, so it counts as 100% off.`}
          />
        )}
      </form.AppField>
      <form.Subscribe selector={(state) => state.values}>
        {(values) => <KeyValue flush bold label={t`Line total`} value={amountFor(values)} />}
      </form.Subscribe>
    </FormSheet>
  );
}

function Quantity() {
  const { t } = useLingui();
  const { value, onChange } = useBinding<number>();
  return <Stepper label={t`Quantity`} value={value} onChange={onChange} />;
}
