import { useLingui } from '@lingui/react/macro';
import type { VoucherFields } from '@phone-retail/core';
import { besideFields } from '@/data';
import type { TextFieldProps } from '@/ui';

type FieldProps = Omit<TextFieldProps, 'value' | 'onChange'>;

/** What the till's form and the correction have in common. */
export function useVoucherFields() {
  const { t } = useLingui();
  const asCode = { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' } as const;
  const fields: [keyof VoucherFields, FieldProps][] = [
    ['voucherNumber', { label: t`Voucher number`, ...asCode }],
    ['buyerName', { label: t`Buyer's real name`, autoComplete: 'off' }],
    ['idNumber', { label: t`Buyer's ID number`, ...asCode }],
    ['phone', { label: t`Buyer's phone`, inputMode: 'tel', autoComplete: 'off' }],
  ];
  const messages = { idNumber: t`This is no valid ID number. Check each digit.` };
  return { fields, messages };
}

export const besideVoucherFields = besideFields({
  subsidy_buyer_served: 'idNumber',
  subsidy_voucher_used: 'voucherNumber',
  subsidy_over_cap: 'amount',
});
