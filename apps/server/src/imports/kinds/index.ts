import type { ImportKind } from '@phone-retail/core';
import type { Kind } from '../kind';
import { carrierStatement } from './carrier-statement';
import { customers } from './customers';
import { products } from './products';
import { stock } from './stock';
import { suppliers } from './suppliers';

export const KINDS: Record<ImportKind, Kind> = {
  products,
  stock,
  suppliers,
  customers,
  carrier_statement: carrierStatement,
};
