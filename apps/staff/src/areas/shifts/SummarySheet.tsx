import { useLingui } from '@lingui/react/macro';
import { layOutShiftSummary, type ClosedShift } from '@phone-retail/core';
import { useMethodNames } from '@/areas/payments';
import { SlipSheet } from '@/areas/printing';
import { useDateTime, useNames } from '@/data';

export function SummarySheet({ shift, onClose }: { shift: ClosedShift; onClose: () => void }) {
  const { t } = useLingui();
  const context = {
    storeName: useNames('stores')(shift.storeId),
    methodNames: useMethodNames(),
    nameOf: useNames('colleagues'),
    dateTime: useDateTime(),
  };
  return (
    <SlipSheet
      title={t`Shift summary`}
      layOut={(widthMm) => layOutShiftSummary(shift, { ...context, widthMm })}
      onClose={onClose}
    />
  );
}
