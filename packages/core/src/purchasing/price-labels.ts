import type { Product } from '../catalog/api';
import { formatMoney } from '../money';
import type { PaperWidth, Slip, SlipRow } from '../printing/slip';
import { typesetter } from '../printing/typesetter';

export type LabelledProduct = Pick<Product, 'name' | 'sku' | 'barcode' | 'retailPrice'>;

/** A label for each product given, to be cut apart at the rules. Its code rings the product up. */
export function layOutPriceLabels(products: readonly LabelledProduct[], widthMm: PaperWidth): Slip {
  const set = typesetter(widthMm);
  const rows = products.flatMap(({ name, sku, barcode, retailPrice }): SlipRow[] => {
    const price = formatMoney(retailPrice);
    const content = barcode ?? sku;
    return [
      ...set.centred(name, { bold: true }),
      ...set.centred(price, set.prominent(price)),
      { kind: 'barcode', content },
      ...set.centred(content),
      ...set.rule(),
    ];
  });
  return { widthMm, rows };
}
