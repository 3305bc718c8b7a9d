import { useLingui } from '@lingui/react/macro';
import { api, CarrierFields, type Carrier } from '@phone-retail/core';
import { useState } from 'react';
import { besideFields, command, newId } from '@/data';
import { FormSheet, useAppForm } from '@/ui';

interface CarrierSheetProps {
  /** Left out, one is added. */
  carrier?: Carrier;
  onSaved?: (carrier: Carrier) => void;
  onClose: () => void;
}

export function CarrierSheet({ carrier, onSaved, onClose }: CarrierSheetProps) {
  const { t } = useLingui();
  const [carrierId] = useState(carrier?.id ?? newId);
  const form = useAppForm({
    schema: CarrierFields,
    defaultValues: { name: carrier?.name ?? '', active: carrier?.active ?? true },
    async onSubmit(fields) {
      const saved = await command(api.saveCarrier, { ...fields, carrierId }).catch(
        besideFields({ name_taken: 'name' }),
      );
      onClose();
      onSaved?.(saved);
    },
  });
  return (
    <FormSheet form={form} title={carrier?.name ?? t`Add a carrier`} onClose={onClose}>
      <form.AppField name="name">
        {(field) => <field.Text submitOnEnter label={t`Carrier's name`} />}
      </form.AppField>
      {carrier && (
        <form.AppField name="active">
          {(field) => <field.Switch label={t`Its services are on offer`} />}
        </form.AppField>
      )}
    </FormSheet>
  );
}
