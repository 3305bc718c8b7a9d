import { useLingui } from '@lingui/react/macro';
import type { Grouping, Period, ReportRow } from '@phone-retail/core';
import { useMethodNames } from '@/areas/payments';

export const describePeriod = ({ from, to }: Period) => (from === to ? from : `${from} – ${to}`);

export function useGroupingNames(): Record<Grouping, string> {
  const { t } = useLingui();
  return {
    day: t`Date`,
    month: t`Month`,
    store: t`Store`,
    staff: t`Salesperson`,
    category: t`Category`,
    brand: t`Brand`,
    product: t`Product`,
    method: t`Payment method`,
  };
}

export function useRowName(): (row: ReportRow) => string {
  const { t } = useLingui();
  const methods: Record<string, string> = {
    ...useMethodNames(),
    collected: t`Collected for carriers`,
  };
  return ({ by, id, name }) => (by === 'method' ? (methods[id] ?? id) : name || t`Not stated`);
}
