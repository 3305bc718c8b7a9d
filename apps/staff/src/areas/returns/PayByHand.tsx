import { useLingui } from '@lingui/react/macro';
import { formatMoney, type Fen } from '@phone-retail/core';
import { useState, type ComponentProps } from 'react';
import { PayOutSheet } from '@/areas/payments';
import { useCan } from '@/data';
import { Button } from '@/ui';

interface PayByHandProps extends Pick<ComponentProps<typeof PayOutSheet>, 'onSubmit'> {
  amount: Fen;
}

/** For money that a provider will never pay back, such as a trade that is too old. */
export function PayByHand({ amount, onSubmit }: PayByHandProps) {
  const { t } = useLingui();
  const [isOpen, setOpen] = useState(false);
  if (!useCan('refunds.approve')) return null;
  const owed = formatMoney(amount);
  return (
    <>
      <Button label={t`Pay it back another way`} onPress={() => setOpen(true)} />
      {isOpen && (
        <PayOutSheet
          title={t`Pay it back another way`}
          submitLabel={t`Refund ${owed} by hand`}
          onSubmit={onSubmit}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
