export interface Detail {
  goodsName: string;
  goodsCode?: string;
  price: string;
  num: string;
  taxRate: string;
  taxIncludedAmount: string;
  taxExcludedAmount: string;
  tax: string;
  invoiceLineProperty: '0' | '1' | '2';
}

export const fenOf = (yuan: string): number => Math.round(Number(yuan) * 100);

function discountFault(discount: Detail, reduced: Detail | undefined): string | undefined {
  if (reduced?.invoiceLineProperty !== '2') return 'E9110';
  if (discount.goodsName !== reduced.goodsName) return 'E9105';
  if (discount.taxRate !== reduced.taxRate) return 'E9112';
  if (Number(discount.num) >= 0) return 'E9111';
  if (fenOf(discount.taxIncludedAmount) + fenOf(reduced.taxIncludedAmount) < 0) return 'E9108';
  return undefined;
}

function lineFault(line: Detail, index: number, lines: Detail[]): string | undefined {
  const gross = fenOf(line.taxIncludedAmount);
  const net = fenOf(line.taxExcludedAmount);
  const tax = fenOf(line.tax);
  if (line.goodsName.length > 90 || !/^(\d{19})?$/.test(line.goodsCode ?? '')) return 'E4000';
  if (fenOf(line.price) * Number(line.num) !== gross) return 'E4000';
  if (net + tax !== gross) return 'E9130';
  if (Math.abs(net * Number(line.taxRate) - tax) > 6) return 'E9131';
  if (line.invoiceLineProperty === '1') return discountFault(line, lines[index - 1]);
  const isFollowedByDiscount = lines[index + 1]?.invoiceLineProperty === '1';
  return line.invoiceLineProperty === '2' && !isFollowedByDiscount ? 'E9110' : undefined;
}

/** The code with which Nuonuo refuses these lines, if it does. */
export const linesFault = (lines: Detail[]): string | undefined =>
  lines.length === 0 ? 'E9122' : lines.map(lineFault).find(Boolean);
