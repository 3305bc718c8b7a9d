import { api } from '@phone-retail/core';
import { handle, type Area } from '../platform';
import { reportChecks } from './checks';
import { listReportOrders } from './drill-down';
import { foldFigures } from './figures';
import { getSalesSummary, getTakings, listSales } from './sales';
import { getStockReport } from './stock';
import { listTargets, setTarget } from './targets';

export { foldFigures };

export const reportsArea: Area = {
  handlers: [
    handle(api.getTakings, getTakings),
    handle(api.getSalesSummary, getSalesSummary),
    handle(api.listSales, listSales),
    handle(api.listReportOrders, listReportOrders),
    handle(api.getStockReport, getStockReport),
    handle(api.listTargets, listTargets),
    handle(api.setTarget, setTarget),
  ],
  chores: [foldFigures],
  checks: reportChecks,
};
