import { useLingui } from '@lingui/react/macro';
import {
  Amount,
  formatMoney,
  OrderRequest,
  priceOrder,
  roundedDownTotals,
  type Fen,
} from '@phone-retail/core';
import * as z from 'zod';
import { useColleaguesHere } from '@/areas/accounts';
import { useWorkplace } from '@/data';
import { asOptions, Button, FormSheet, Row, useAppForm } from '@/ui';
import { useTicket } from '../ticket';

export function TotalSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const { ticket, dispatch } = useTicket();
  const { total } = priceOrder(ticket.cart.lines);
  const before = formatMoney(total);

  function settle(finalTotal: Fen | undefined) {
    void dispatch({ type: 'edit_order', edit: { finalTotal } });
    onClose();
  }
  const form = useAppForm({
    schema: z.object({ finalTotal: Amount.max(total).optional() }),
    defaultValues: { finalTotal: ticket.cart.finalTotal },
    onSubmit: ({ finalTotal }) => settle(finalTotal),
  });
  const roundTo = (amount: string) => t`Round down to ${amount}`;

  return (
    <FormSheet form={form} title={t`Change total`} submitLabel={t`OK`} onClose={onClose}>
      <form.AppField name="finalTotal">
        {(field) => (
          <field.Money
            label={t`Final total`}
            hint={t`Leave it empty for the full ${before}.`}
            submitOnEnter
          />
        )}
      </form.AppField>
      <Row wrap>
        {roundedDownTotals(total).map((rounded) => (
          <Button
            key={rounded}
            label={roundTo(formatMoney(rounded))}
            onPress={() => settle(rounded)}
          />
        ))}
      </Row>
    </FormSheet>
  );
}

const Details = OrderRequest.pick({ salespersonId: true, note: true });

export function DetailsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const { userId } = useWorkplace();
  const { ticket, dispatch } = useTicket();
  const people = asOptions(useColleaguesHere());
  const form = useAppForm({
    schema: Details,
    defaultValues: { salespersonId: ticket.cart.salespersonId ?? userId, note: ticket.cart.note },
    onSubmit({ salespersonId, note = '' }) {
      void dispatch({ type: 'edit_order', edit: { salespersonId, note } });
      onClose();
    },
  });

  return (
    <FormSheet form={form} title={t`Salesperson and note`} submitLabel={t`OK`} onClose={onClose}>
      <form.AppField name="salespersonId">
        {(field) => <field.Select label={t`Salesperson`} options={people} />}
      </form.AppField>
      <form.AppField name="note">
        {(field) => <field.Text label={t`Note`} multiline maxLength={200} />}
      </form.AppField>
    </FormSheet>
  );
}
