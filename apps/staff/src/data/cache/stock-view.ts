import {
  codeSpellings,
  codesOf,
  type Product,
  type QueuedSale,
  type StockLevel,
  type Unit,
} from '@phone-retail/core';
import type { Cache } from './cache';

export interface Match {
  product: Product;
  unit: Unit | null;
}

/** The cached stock, less what this device has sold that the cache does not show yet. */
export class StockView {
  private readonly soldCodes = new Set<string>();
  private readonly soldQty = new Map<string, number>();

  constructor(
    private readonly cache: Cache,
    private readonly storeId: string,
    sales: readonly QueuedSale[],
  ) {
    const lines = sales.filter((sale) => sale.storeId === storeId).flatMap((sale) => sale.lines);
    for (const { productId, qty, imei } of lines) {
      if (imei) this.soldCodes.add(imei);
      // A unit that has left the cache has been taken off its level too.
      if (imei && cache.of('units').withCode(imei).length === 0) continue;
      this.soldQty.set(productId, (this.soldQty.get(productId) ?? 0) + qty);
    }
  }

  /** In every store that has ever stocked it. */
  levelsOf(productId: string): StockLevel[] {
    const sold = this.soldQty.get(productId) ?? 0;
    return (this.cache.of('stock').get(productId)?.levels ?? []).map((level) =>
      level.storeId === this.storeId ? { ...level, qty: level.qty - sold } : level,
    );
  }

  qtyHere(productId: string): number {
    return this.levelsOf(productId).find((level) => level.storeId === this.storeId)?.qty ?? 0;
  }

  /** In this store, oldest first. */
  unitsOf(productId: string): Unit[] {
    return this.cache
      .of('units')
      .childrenOf(productId)
      .filter((unit) => !this.isSold(unit))
      .sort((a, b) => (a.id < b.id ? -1 : 1));
  }

  /** In this store, oldest first. */
  unitsEndingIn(ending: string): Unit[] {
    return this.cache
      .of('units')
      .where((unit) => codesOf(unit).some((code) => code.endsWith(ending)));
  }

  match(scanned: string): Match | null {
    const products = this.cache.of('products');
    const codes = codeSpellings(scanned);
    const [unit] = codes.flatMap((code) => this.cache.of('units').withCode(code));
    const [product] = unit
      ? [products.get(unit.productId)]
      : ['barcode', 'sku'].flatMap((kind) =>
          codes.flatMap((code) => products.withCode(`${kind} ${code}`)),
        );
    return product ? this.withOwnSales({ product, unit: unit ?? null }) : null;
  }

  withOwnSales({ product, unit }: Match): Match {
    return { product, unit: unit && this.isSold(unit) ? { ...unit, status: 'sold' } : unit };
  }

  private isSold(unit: Unit): boolean {
    return codesOf(unit).some((code) => this.soldCodes.has(code));
  }
}
