import { useLingui } from '@lingui/react/macro';
import { DEFAULT_RECEIPT_TEMPLATE, layOutShiftSummary, type ClosedShift } from '@phone-retail/core';
import { useState } from 'react';
import { useMethodNames } from '@/areas/payments';
import { SlipPreview, usePrinting } from '@/areas/printing';
import { useCollection, useDateTime, useNames } from '@/data';
import { printBySystem } from '@/device/printer';
import { asOptions, Button, Chips, Sheet, useAction } from '@/ui';

export function SummarySheet({ shift, onClose }: { shift: ClosedShift; onClose: () => void }) {
  const { t } = useLingui();
  const printers = useCollection('printers');
  const template = useCollection('printTemplates').find(({ isDefault }) => isDefault);
  const [printerId, setPrinterId] = useState<string>();
  const { print, busy, notice } = usePrinting();
  const { run } = useAction();

  const printer = printers.find(({ id }) => id === printerId) ?? printers[0];
  const slip = layOutShiftSummary(shift, {
    widthMm: (template ?? DEFAULT_RECEIPT_TEMPLATE).widthMm,
    storeName: useNames('stores')(shift.storeId),
    methodNames: useMethodNames(),
    nameOf: useNames('colleagues'),
    dateTime: useDateTime(),
  });
  const keys = (
    <>
      {notice}
      <Button
        variant={printer ? 'secondary' : 'primary'}
        label={t`System print`}
        onPress={() => run(() => printBySystem(slip))}
      />
      {printer && (
        <Button
          variant="primary"
          icon="printer"
          label={t`Print`}
          loading={busy}
          onPress={() => print(printer, slip, onClose)}
        />
      )}
    </>
  );
  return (
    <Sheet open title={t`Shift summary`} onClose={onClose} footer={keys}>
      {printers.length > 1 && (
        <Chips
          label={t`Printer`}
          options={asOptions(printers)}
          value={printer?.id}
          onChange={setPrinterId}
        />
      )}
      <SlipPreview slip={slip} />
    </Sheet>
  );
}
