import { useLingui } from '@lingui/react/macro';
import { api, type VoucherFields } from '@phone-retail/core';
import { command } from '@/data';
import { FormSheet, useAppForm } from '@/ui';
import { besideVoucherFields, useVoucherFields } from './voucher-fields';

interface CorrectionSheetProps {
  claimId: string;
  voucher: VoucherFields;
  onClose: () => void;
}

export function CorrectionSheet({ claimId, voucher, onClose }: CorrectionSheetProps) {
  const { t } = useLingui();
  const { fields, messages } = useVoucherFields();
  const form = useAppForm({
    schema: api.correctSubsidyVoucher.input,
    defaultValues: { ...voucher, reason: '' },
    messages,
    async onSubmit(input) {
      await command(api.correctSubsidyVoucher, { ...input, claimId }).catch(besideVoucherFields);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title={t`Correct the voucher`} onClose={onClose}>
      {fields.map(([name, props]) => (
        <form.AppField key={name} name={name}>
          {(field) => <field.Text {...props} />}
        </form.AppField>
      ))}
      <form.AppField name="reason">{(field) => <field.Text label={t`Reason`} />}</form.AppField>
    </FormSheet>
  );
}
