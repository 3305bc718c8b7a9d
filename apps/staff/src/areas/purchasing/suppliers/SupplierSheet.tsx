import { useLingui } from '@lingui/react/macro';
import { api, SupplierFields, type Supplier } from '@phone-retail/core';
import { besideFields, command } from '@/data';
import { FormSheet, useAppForm } from '@/ui';

interface SupplierSheetProps {
  /** Left out, one is added. */
  supplier?: Supplier;
  name?: string;
  onSaved?: (supplier: Supplier) => void;
  onClose: () => void;
}

export function SupplierSheet({ supplier, name = '', onSaved, onClose }: SupplierSheetProps) {
  const { t } = useLingui();
  const form = useAppForm({
    schema: SupplierFields,
    defaultValues: { name, contact: '', phone: '', note: '', active: true, ...supplier },
    async onSubmit(fields) {
      const saving = supplier
        ? command(api.updateSupplier, { ...fields, supplierId: supplier.id })
        : command(api.createSupplier, fields);
      const saved = await saving.catch(besideFields({ supplier_name_taken: 'name' }));
      onClose();
      onSaved?.(saved);
    },
  });
  return (
    <FormSheet form={form} title={supplier?.name ?? t`Add a supplier`} onClose={onClose}>
      <form.AppField name="name">
        {(field) => <field.Text label={t`Supplier's name`} />}
      </form.AppField>
      <form.AppField name="contact">
        {(field) => <field.Text label={t`Contact person`} />}
      </form.AppField>
      <form.AppField name="phone">
        {(field) => <field.Text label={t`Telephone`} inputMode="tel" />}
      </form.AppField>
      <form.AppField name="note">{(field) => <field.Text label={t`Note`} />}</form.AppField>
      {supplier && (
        <form.AppField name="active">
          {(field) => (
            <field.Switch
              label={t`Still buying from them`}
              hint={t`Off, they are not offered on new receipts`}
            />
          )}
        </form.AppField>
      )}
    </FormSheet>
  );
}
