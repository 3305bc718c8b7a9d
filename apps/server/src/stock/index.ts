import { api } from '@phone-retail/core';
import { handle, type Area } from '../platform';
import { stockChecks } from './checks';
import { getUnitLife, listMovements } from './history';
import {
  findUnits,
  listStock,
  listUnits,
  lookUpCode,
  stockCollection,
  unitCollection,
} from './lookups';

export {
  handOver,
  lockShelf,
  release,
  reserve,
  takeBack,
  type Shelf,
  type StockItem,
} from './shelf';
export { bulkInsert } from './bulk';
export { bringIn, incrementLevels, moveStock } from './ledger';
export { pickGoods, unitsAmong } from './picking';
export type { Movement, MovementCause, UnitRow } from './tables';
export { findUnit, lockUnits, lockUnitsByCode, lockUnitsById, updateUnits } from './units';

export const stockArea: Area = {
  handlers: [
    handle(api.listStock, listStock),
    handle(api.listUnits, listUnits),
    handle(api.findUnits, findUnits),
    handle(api.getUnitLife, getUnitLife),
    handle(api.listMovements, listMovements),
    handle(api.lookUpCode, lookUpCode),
  ],
  collections: [unitCollection, stockCollection],
  checks: stockChecks,
  constraints: { unit_code: 'unit_already_in_stock' },
};
