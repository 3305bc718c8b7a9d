import type { PriceChange, Product } from '@phone-retail/core';
import type { CompanyRow } from '../platform';

export type ProductRow = Product & { skuCode: string; wholesalePrice: number | null; cost: number };

declare module '../platform/database/tables' {
  interface Tables {
    products: CompanyRow & ProductRow;
    priceChanges: CompanyRow & PriceChange & { productId: string };
    productPhotos: CompanyRow & {
      id: string;
      productId: string;
      thumbnail: Buffer;
      picture: Buffer;
    };
  }
}
