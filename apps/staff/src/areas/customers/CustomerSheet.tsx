import { useLingui } from '@lingui/react/macro';
import {
  api,
  CustomerFields,
  QUEUE_FORMAT,
  readCustomerQuery,
  SECOND,
  type CustomerCard,
  type CustomerDetail,
} from '@phone-retail/core';
import { useState } from 'react';
import { besideFields, command, isInDoubt, newId, till, useWorkplace } from '@/data';
import { FormSheet, useAppForm } from '@/ui';
import { optionsOf, useConsentNames } from './names';
import { cardOf } from './useCustomerSearch';

interface CustomerSheetProps {
  customer?: CustomerDetail;
  /** What was searched for in vain, to start a new customer from. */
  typed?: string;
  onSaved?: (customer: CustomerCard) => void;
  onClose: () => void;
}

function startFrom(typed: string) {
  const query = readCustomerQuery(typed);
  return {
    name: query.by === 'name' ? typed.trim() : '',
    phone: query.by === 'phone' ? query.phone : '',
  };
}

export function CustomerSheet({ customer, typed = '', onSaved, onClose }: CustomerSheetProps) {
  const { t } = useLingui();
  const { company, storeId, userId } = useWorkplace();
  const consents = optionsOf(useConsentNames());
  const [id] = useState(newId);

  async function add(fields: CustomerFields): Promise<CustomerCard> {
    try {
      return await command(
        api.createCustomer,
        { ...fields, id, storeId },
        { deadlineMs: 2.5 * SECOND },
      );
    } catch (error) {
      if (!isInDoubt(error)) throw error;
      const payload = {
        ...fields,
        format: QUEUE_FORMAT,
        id,
        storeId,
        authorId: userId,
        deviceTime: till.now(),
      } as const;
      await till.outbox.queue(company.code, { kind: 'customer', payload });
      return cardOf(payload);
    }
  }
  // Sending a number vouches for it, so one that was not touched is left out.
  const change = ({ id: customerId, phone }: CustomerDetail, fields: CustomerFields) =>
    command(api.updateCustomer, {
      ...fields,
      customerId,
      phone: fields.phone === phone ? undefined : fields.phone,
    });

  const { name, phone } = customer ?? startFrom(typed);
  const form = useAppForm({
    schema: CustomerFields,
    defaultValues: {
      name,
      phone: phone ?? '',
      note: customer?.note ?? '',
      member: customer?.member ?? true,
      consent: customer?.consent ?? 'not_asked',
    },
    async onSubmit(fields) {
      const saving = customer ? change(customer, fields) : add(fields);
      const saved = await saving.catch(besideFields({ customer_phone_taken: 'phone' }));
      onClose();
      onSaved?.(saved);
    },
  });
  return (
    <FormSheet form={form} title={customer?.name ?? t`New customer`} onClose={onClose}>
      <form.AppField name="name">
        {(field) => <field.Text label={t`Customer's name`} />}
      </form.AppField>
      <form.AppField name="phone">
        {(field) => <field.Text label={t`Mobile number`} inputMode="tel" />}
      </form.AppField>
      <form.AppField name="member">
        {(field) => <field.Switch label={t`Member`} hint={t`Members get the member price.`} />}
      </form.AppField>
      <form.AppField name="consent">
        {(field) => <field.Select label={t`Marketing`} options={consents} />}
      </form.AppField>
      <form.AppField name="note">
        {(field) => <field.Text label={t`Note`} maxLength={200} />}
      </form.AppField>
    </FormSheet>
  );
}
