import { formatMoney, type Campaign, type CouponTerms } from '@phone-retail/core';
import { html } from 'hono/html';
import type { Markup } from './frame';

export type ShownCoupon = CouponTerms & Pick<Campaign, 'name' | 'validFrom' | 'validTo'>;

const yuan = (fen: number) => formatMoney(fen).replace(/\.00$/, '');

export function couponCard({
  name,
  type,
  value,
  minSpend,
  cap,
  category,
  validFrom,
  validTo,
}: ShownCoupon): Markup {
  const terms = [
    minSpend > 0 ? `满 ${yuan(minSpend)} 可用` : '无门槛',
    type === 'percent' && cap && `最多减 ${yuan(cap)}`,
    category && `限${category}`,
  ];
  return html`<div class="sheet coupon">
    <div class="row">
      <span class="price">${type === 'fixed' ? yuan(value) : `${(100 - value) / 10} 折`}</span>
      <span class="grow"
        ><b>${name}</b><br /><small>${terms.filter(Boolean).join('，')}</small></span
      >
    </div>
    <small>${validFrom} 至 ${validTo}，到店付款时使用</small>
  </div>`;
}
