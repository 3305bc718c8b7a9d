import { useLingui } from '@lingui/react/macro';
import { api, MINUTE, type Printer, type PrintStatus, type Slip } from '@phone-retail/core';
import { useState } from 'react';
import { till, Unreachable } from '@/data';
import { printDirectly } from '@/device/printer';
import { Banner, toast, useAction } from '@/ui';

type Failure = Exclude<PrintStatus, 'sent'> | 'offline';

async function send(printer: Printer, slip: Slip): Promise<'sent' | Failure> {
  if (printDirectly) return printDirectly(printer, slip);
  try {
    return (
      await till.account.call(api.print, { printerId: printer.id, slip }, { deadlineMs: MINUTE })
    ).status;
  } catch (error) {
    if (error instanceof Unreachable) return error.sent ? 'interrupted' : 'offline';
    throw error;
  }
}

/** Prints on a receipt printer. Render `notice`, which holds a failure with its Retry. */
export function usePrinting() {
  const { t } = useLingui();
  const { busy, run } = useAction();
  const [failed, setFailed] = useState<{ why: Failure; retry: () => void } | null>(null);

  function print(printer: Printer, slip: Slip, onPrinted?: () => void) {
    setFailed(null);
    run(async () => {
      const status = await send(printer, slip);
      if (status !== 'sent')
        return setFailed({ why: status, retry: () => print(printer, slip, onPrinted) });
      toast.success(t`Sent to the printer`);
      onPrinted?.();
    });
  }

  const unreachable = t`Printer not reachable`;
  const notPrinted = t`Not printed`;
  const wording: Record<Failure, { title: string; message: string }> = {
    unreachable: {
      title: unreachable,
      message: t`Check that it is on, and on the shop's network.`,
    },
    no_relay: {
      title: unreachable,
      message: t`The store's print relay is not running. Start it, or use the system's print.`,
    },
    offline: {
      title: unreachable,
      message: t`A browser needs the server to reach it. Use the system's print.`,
    },
    busy: { title: notPrinted, message: t`Another till is using the printer.` },
    paper_out: { title: notPrinted, message: t`The printer is out of paper.` },
    cover_open: { title: notPrinted, message: t`The printer's cover is open.` },
    fault: { title: notPrinted, message: t`The printer reports a fault. Switch it off and on.` },
    interrupted: {
      title: t`Printing was interrupted`,
      message: t`Look at the printer before printing again.`,
    },
  };
  const notice = failed && (
    <Banner
      tone="danger"
      {...wording[failed.why]}
      action={{ label: t`Retry`, onPress: failed.retry }}
    />
  );
  return { print, busy, notice };
}
