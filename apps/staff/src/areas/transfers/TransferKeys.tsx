import { useLingui } from '@lingui/react/macro';
import {
  api,
  can,
  piecesIn,
  stillInTransit,
  TRAVELLING_TRANSFER,
  UNSENT_TRANSFER,
  type Transfer,
} from '@phone-retail/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { PendingKeys } from '@/areas/picking';
import { command, useCan, useWorkplace, type Workplace } from '@/data';
import { Banner, Button, confirm, FormSheet, Row, useAction, useAppForm } from '@/ui';

/** Which ends of the transfer this person works at. */
interface Ends {
  isSender: boolean;
  isReceiver: boolean;
}

const scanFor =
  ({ id }: Transfer, step: string) =>
  () =>
    router.push(`/transfers/scan?transferId=${id}&step=${step}`);

function endsOf({ fromStoreId, toStoreId }: Transfer, { stores }: Workplace): Ends {
  const worksAt = (storeId: string) => stores.some(({ id }) => id === storeId);
  return { isSender: worksAt(fromStoreId), isReceiver: worksAt(toStoreId) };
}

/** What this person does next, for the footer, and what else they could do. */
export function useTransferKeys(transfer: Transfer | undefined) {
  const { t } = useLingui();
  const workplace = useWorkplace();
  if (!transfer) return {};
  const { status, approval } = transfer;
  const { isSender, isReceiver } = endsOf(transfer, workplace);
  const handles = can(workplace.role, 'stock.transfer');
  const isTravelling = TRAVELLING_TRANSFER.includes(status);

  const scanKey = (label: string, step: string) => (
    <Button
      variant="primary"
      size="large"
      icon="scan-barcode"
      label={label}
      onPress={scanFor(transfer, step)}
    />
  );
  const canReceive = handles && isReceiver && isTravelling;
  function mainKeys() {
    const decides = isSender && (handles || can(workplace.role, 'stock.approve'));
    if (decides && approval?.status === 'pending')
      return <PendingKeys id={approval.id} type={approval.type} />;
    if (handles && isSender && status === 'approved')
      return scanKey(t`Scan and dispatch`, 'dispatch');
    return canReceive && scanKey(t`Scan and receive`, 'receive');
  }
  function otherKeys(open: Transfer) {
    if (UNSENT_TRANSFER.includes(status)) return <CancelKey transfer={open} />;
    return (
      isTravelling && <TransitKeys transfer={open} isSender={isSender} isReceiver={isReceiver} />
    );
  }
  return { mainKeys: mainKeys(), otherKeys: handles && otherKeys(transfer) };
}

function CancelKey({ transfer }: { transfer: Transfer }) {
  const { t } = useLingui();
  const { busy, run } = useAction();
  async function cancel() {
    const question = {
      title: t`Cancel this transfer?`,
      confirmLabel: t`Cancel the transfer`,
      cancelLabel: t`Keep it`,
    };
    if (await confirm({ ...question, danger: true }))
      await command(api.cancelTransfer, { transferId: transfer.id });
  }
  return <Button label={t`Cancel the transfer`} loading={busy} onPress={() => run(cancel)} />;
}

function TransitKeys({ transfer, isSender, isReceiver }: Ends & { transfer: Transfer }) {
  const { t } = useLingui();
  const [isWritingOff, setWritingOff] = useState(false);
  const actsAtOnce = useCan('stock.approve') && isSender;
  const isPending = transfer.approval?.status === 'pending';
  if (isPending && !isSender) return null;
  return (
    <Row>
      {isSender && (
        <Button grow icon="undo-2" label={t`Take back`} onPress={scanFor(transfer, 'recall')} />
      )}
      {/* The footer holds the decision meanwhile. */}
      {isPending && isReceiver && (
        <Button grow label={t`Scan and receive`} onPress={scanFor(transfer, 'receive')} />
      )}
      {!isPending && (
        <Button grow icon="ban" label={t`Report as lost`} onPress={() => setWritingOff(true)} />
      )}
      {isWritingOff && (
        <WriteOffSheet
          transfer={transfer}
          actsAtOnce={actsAtOnce}
          onClose={() => setWritingOff(false)}
        />
      )}
    </Row>
  );
}

interface WriteOffSheetProps {
  transfer: Transfer;
  actsAtOnce: boolean;
  onClose: () => void;
}

function WriteOffSheet({ transfer, actsAtOnce, onClose }: WriteOffSheetProps) {
  const { t } = useLingui();
  const count = piecesIn(stillInTransit(transfer.steps));
  const form = useAppForm({
    schema: api.writeOffTransfer.input,
    defaultValues: { reason: '' },
    onSubmit: async ({ reason }) => {
      await command(api.writeOffTransfer, { transferId: transfer.id, reason });
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t`Report as lost`}
      submitLabel={actsAtOnce ? t`Write off ${count}` : t`Ask to write off ${count}`}
      onClose={onClose}
    >
      <Banner
        tone="warning"
        message={t`This covers all that is still in transit. Receive what has arrived first.`}
      />
      <form.AppField name="reason">
        {(field) => <field.Text label={t`Why it is written off`} submitOnEnter />}
      </form.AppField>
    </FormSheet>
  );
}
