import { useLingui } from '@lingui/react/macro';
import { reportToHtml, type PrintedTable } from '@phone-retail/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { till, useCan, useDateTime, useWorkplace } from '@/data';
import { printPage } from '@/device/printer';
import { IconButton, Screen, Segmented, useAction, type Option } from '@/ui';
import { choose, useReportChoice, type ReportChoice } from './navigation';

interface ReportFrameProps extends PropsWithChildren {
  /** Whose figures these are. */
  subtitle?: string;
  actions?: ReactNode;
}

export function ReportFrame({ subtitle, actions, children }: ReportFrameProps) {
  const { t } = useLingui();
  const { view } = useReportChoice();
  const seesStores = useCan('sales.takings');
  const views: Option<ReportChoice['view']>[] = [
    { value: 'sales', label: t`Sales report` },
    { value: 'stock', label: t`Stock report` },
    { value: 'targets', label: t`Sales targets` },
  ];
  return (
    <Screen title={t`Reports`} subtitle={subtitle} actions={actions} width="wide">
      <Segmented
        label={t`Reports`}
        options={views.filter(({ value }) => value !== 'stock' || seesStores)}
        value={view}
        onChange={(chosen) => choose({ view: chosen })}
      />
      {children}
    </Screen>
  );
}

interface PrintButtonProps {
  title: string;
  covers: string;
  tables: () => PrintedTable[] | Promise<PrintedTable[]>;
}

export function PrintButton({ title, covers, tables }: PrintButtonProps) {
  const { t } = useLingui();
  const { company, user } = useWorkplace();
  const dateTime = useDateTime();
  const { busy, run } = useAction();

  async function print() {
    const [name, time] = [user.name, dateTime(till.now())];
    const subtitle = [company.name, covers, t`Printed by ${name} at ${time}`].join(' · ');
    await printPage(reportToHtml({ title, subtitle, tables: await tables() }));
  }
  return <IconButton icon="printer" label={t`Print`} disabled={busy} onPress={() => run(print)} />;
}
