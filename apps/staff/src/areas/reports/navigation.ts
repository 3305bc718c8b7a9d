import { Day, Grouping, Id, type DrillDown } from '@phone-retail/core';
import { router, useLocalSearchParams } from 'expo-router';
import * as z from 'zod';

/** What is on show stands in the address, so that a reload, a bookmark or Home can bring it back. */
const ReportChoice = z.object({
  view: z.enum(['sales', 'stock', 'targets']).catch('sales'),
  by: Grouping.catch('day'),
  from: Day.optional().catch(undefined),
  to: Day.optional().catch(undefined),
  storeId: Id.optional().catch(undefined),
});
export type ReportChoice = z.output<typeof ReportChoice>;

export const useReportChoice = (): ReportChoice => ReportChoice.parse(useLocalSearchParams());

export const choose = (change: Partial<ReportChoice>) => router.setParams(change);

/** The router would write an absent value into the address as "undefined". */
const present = (params: Record<string, string | undefined>) =>
  Object.fromEntries(Object.entries(params).filter(([, value]) => value !== undefined));

export const openReport = (choice: Partial<ReportChoice>) =>
  router.push({ pathname: '/reports', params: present(choice) });

export const openOrders = (title: string, figure: DrillDown) =>
  router.push({ pathname: '/reports/orders', params: present({ title, ...figure }) });
