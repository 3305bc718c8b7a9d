import { useLingui } from '@lingui/react/macro';
import {
  api,
  CarrierServiceFields,
  CarrierServiceKind,
  type CarrierService,
} from '@phone-retail/core';
import { useState } from 'react';
import type * as z from 'zod';
import { command, newId, useCan } from '@/data';
import { FormSheet, useAppForm } from '@/ui';
import { useServiceKindNames } from './names';

const BLANK: z.input<typeof CarrierServiceFields> = {
  kind: 'plan',
  name: '',
  price: 0,
  passThrough: true,
  handsetSubsidy: 0,
  commissionEach: 0,
  commissionPct: 0,
  active: true,
};

interface ServiceSheetProps {
  carrierId: string;
  /** Left out, one is added. */
  service?: CarrierService;
  onClose: () => void;
}

export function ServiceSheet({ carrierId, service, onClose }: ServiceSheetProps) {
  const { t } = useLingui();
  const [productId] = useState(service?.id ?? newId);
  const seesCommission = useCan('cost.view');
  const kindNames = useServiceKindNames();
  const form = useAppForm({
    schema: CarrierServiceFields,
    defaultValues: service ?? BLANK,
    async onSubmit(fields) {
      // A commission that was emptied is none. One that was never shown stays as it is.
      const { commissionEach = 0, commissionPct = 0 } = fields;
      const commission = seesCommission && { commissionEach, commissionPct };
      await command(api.saveCarrierService, { ...fields, ...commission, carrierId, productId });
      onClose();
    },
  });
  const kinds = CarrierServiceKind.options.map((value) => ({ value, label: kindNames[value] }));

  return (
    <FormSheet form={form} title={service?.name ?? t`Add a service`} onClose={onClose}>
      <form.AppField name="name">
        {(field) => <field.Text label={t`Service's name`} />}
      </form.AppField>
      <form.AppField name="kind">
        {(field) => <field.Select label={t`Kind of service`} options={kinds} />}
      </form.AppField>
      <form.AppField name="price">
        {(field) => (
          <field.Money
            label={t`Amount to take`}
            hint={t`The till may take more. Leave 0 for a top-up of any amount.`}
          />
        )}
      </form.AppField>
      <form.AppField name="passThrough">
        {(field) => (
          <field.Switch
            label={t`Collected for the carrier`}
            hint={t`It is owed to the carrier, and is no revenue.`}
          />
        )}
      </form.AppField>
      {seesCommission && (
        <>
          <form.AppField name="commissionEach">
            {(field) => <field.Money label={t`Commission for each`} />}
          </form.AppField>
          <form.AppField name="commissionPct">
            {(field) => <field.Number decimals={2} label={t`Commission in % of the amount`} />}
          </form.AppField>
        </>
      )}
      <form.AppField name="handsetSubsidy">
        {(field) => (
          <field.Money
            label={t`Contract-phone subsidy`}
            hint={t`The most that the carrier pays toward a phone sold with it.`}
          />
        )}
      </form.AppField>
      {service && (
        <form.AppField name="active">
          {(field) => <field.Switch label={t`Still on offer`} />}
        </form.AppField>
      )}
    </FormSheet>
  );
}
