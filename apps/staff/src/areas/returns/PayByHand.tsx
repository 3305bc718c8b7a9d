import { useLingui } from '@lingui/react/macro';
import { api, formatMoney, type Fen } from '@phone-retail/core';
import { useState } from 'react';
import { PayOutSheet } from '@/areas/payments';
import { command, useCan } from '@/data';
import { Button } from '@/ui';

/** For money that a provider will never pay back, such as a trade that is too old. */
export function PayByHand({ refundId, amount }: { refundId: string; amount: Fen }) {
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
          onSubmit={(how) => command(api.payRefundByHand, { ...how, refundId })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
