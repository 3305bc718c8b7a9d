import type { Migration } from '../platform';
import platform from './001-platform';
import accounts from './002-accounts';
import catalog from './003-catalog';
import stock from './004-stock';
import approvals from './005-approvals';
import payments from './006-payments';
import sales from './007-sales';
import printing from './008-printing';
import returns from './009-returns';
import invoices from './010-invoices';
import shifts from './011-shifts';
import reconciliation from './012-reconciliation';
import purchasing from './013-purchasing';
import transfers from './014-transfers';
import adjustments from './015-adjustments';
import stocktakes from './016-stocktakes';
import imports from './017-imports';
import customers from './018-customers';
import coupons from './019-coupons';
import messages from './020-messages';
import mall from './021-mall';
import reports from './022-reports';
import commission from './023-commission';
import tasks from './024-tasks';
import deals from './025-deals';
import subsidies from './026-subsidies';
import deposits from './027-deposits';
import tradeIns from './028-trade-ins';
import wholesale from './029-wholesale';
import carriers from './030-carriers';
import priceProtection from './031-price-protection';
import backups from './032-backups';

export const migrations: Migration[] = [
  { name: '001-platform', sql: platform },
  { name: '002-accounts', sql: accounts },
  { name: '003-catalog', sql: catalog },
  { name: '004-stock', sql: stock },
  { name: '005-approvals', sql: approvals },
  { name: '006-payments', sql: payments },
  { name: '007-sales', sql: sales },
  { name: '008-printing', sql: printing },
  { name: '009-returns', sql: returns },
  { name: '010-invoices', sql: invoices },
  { name: '011-shifts', sql: shifts },
  { name: '012-reconciliation', sql: reconciliation },
  { name: '013-purchasing', sql: purchasing },
  { name: '014-transfers', sql: transfers },
  { name: '015-adjustments', sql: adjustments },
  { name: '016-stocktakes', sql: stocktakes },
  { name: '017-imports', sql: imports },
  { name: '018-customers', sql: customers },
  { name: '019-coupons', sql: coupons },
  { name: '020-messages', sql: messages },
  { name: '021-mall', sql: mall },
  { name: '022-reports', sql: reports },
  { name: '023-commission', sql: commission },
  { name: '024-tasks', sql: tasks },
  { name: '025-deals', sql: deals },
  { name: '026-subsidies', sql: subsidies },
  { name: '027-deposits', sql: deposits },
  { name: '028-trade-ins', sql: tradeIns },
  { name: '029-wholesale', sql: wholesale },
  { name: '030-carriers', sql: carriers },
  { name: '031-price-protection', sql: priceProtection },
  { name: '032-backups', sql: backups },
];
