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
];
