import { useLingui } from '@lingui/react/macro';
import { walletOf } from '@phone-retail/core';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { InvoiceButton } from '@/areas/invoices';
import { EvidenceReminder } from '@/areas/subsidies';
import { useUnsent } from '@/data';
import { playFeedback } from '@/device/feedback';
import { useScannerGun } from '@/device/scanner';
import { Button, EmptyState, Pane } from '@/ui';
import { useTicket } from '../ticket';

export function PaidStep({ onGoodsScanned }: { onGoodsScanned: (code: string) => void }) {
  const { t } = useLingui();
  const { ticket, dispatch } = useTicket();
  const orderId = ticket.identity?.id;
  const isUnsent = useUnsent().some(({ payload }) => payload.id === orderId);
  const finish = () => void dispatch({ type: 'finished' });

  useEffect(() => playFeedback('paid'), []);
  // Scanning the next customer's goods starts their sale. The last one's code may still be in view.
  const gunField = useScannerGun((code) => {
    if (walletOf(code)) return;
    finish();
    onGoodsScanned(code);
  });

  const keys = (
    <>
      {ticket.order?.status === 'paid' && <InvoiceButton order={ticket.order} />}
      <Button
        size="large"
        icon="printer"
        label={t`Print receipt`}
        shortcut="F10"
        onPress={() => router.push(`/receipt/${orderId}`)}
      />
      <Button variant="primary" size="large" label={t`Next sale`} shortcut="F9" onPress={finish} />
    </>
  );
  return (
    <Pane footer={keys}>
      {ticket.order && <EvidenceReminder order={ticket.order} />}
      <EmptyState
        icon="circle-check"
        tone="success"
        title={t`Payment complete`}
        message={
          isUnsent ? t`Saved on this device. It is sent when the connection is back.` : undefined
        }
      />
      {gunField}
    </Pane>
  );
}
