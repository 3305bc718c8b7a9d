import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { describeProblem } from '@/data';
import { Banner, Button, DataList, Row, Sheet, Stack } from '@/ui';
import type { DeliveryScans } from './useDeliveryScans';

/** Asked in place rather than in a sheet, since the camera's sheet may be open. */
export function PairingQuestion({ scans }: { scans: DeliveryScans }) {
  const { t } = useLingui();
  if (!scans.undecided) return null;
  const count = scans.undecided.filter(({ kind }) => kind === 'imei').length;
  const half = count / 2;
  return (
    <Stack gap="sm">
      <Banner
        tone="warning"
        message={t`This code holds ${count} IMEIs. How many phones is that?`}
      />
      <Row>
        <Button grow label={t`${half}, two IMEIs each`} onPress={() => scans.decide(true)} />
        <Button grow label={t`${count}, one IMEI each`} onPress={() => scans.decide(false)} />
      </Row>
    </Stack>
  );
}

/** What was turned down stays on record here, since a toast is gone before the pile is done. */
export function RefusedCodes({ scans }: { scans: DeliveryScans }) {
  const { t } = useLingui();
  const [isOpen, setOpen] = useState(false);
  const count = scans.refusals.length;
  if (count === 0) return null;

  function clear() {
    setOpen(false);
    scans.clearRefusals();
  }
  return (
    <>
      <Banner
        tone="danger"
        message={t`${count} not added`}
        action={{ label: t`See why`, onPress: () => setOpen(true) }}
      />
      <Sheet
        open={isOpen}
        title={t`Refused codes`}
        scroll={false}
        padded={false}
        onClose={() => setOpen(false)}
        footer={<Button label={t`Clear this list`} onPress={clear} />}
      >
        <DataList
          label={t`Refused codes`}
          items={scans.refusals}
          keyOf={({ code }) => code}
          row={({ code, why }) => ({ title: code, subtitle: describeProblem(why) })}
          empty={null}
        />
      </Sheet>
    </>
  );
}
