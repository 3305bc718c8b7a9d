import {
  awaitsPickup,
  formatDateTime,
  formatMoney,
  qrPath,
  type Consent,
  type Order,
  type OrderStatus,
} from '@phone-retail/core';
import { html } from 'hono/html';
import { couponCard, type ShownCoupon } from './coupon';
import { page, storeName, type Frame, type Markup } from './frame';

type ShownOrder = Order & { heldUntil: string | null };

interface Mine {
  customer: { name: string; points: number; phoneVerified: boolean; consent: Consent };
  orders: readonly ShownOrder[];
  coupons: readonly ShownCoupon[];
  timeZone: string;
}

const STATUS_NAMES: Partial<Record<OrderStatus, string>> = {
  paid: '已完成',
  refunded: '已退款',
  void: '已取消',
};

function pickup(frame: Frame, { id, number, heldUntil }: ShownOrder, timeZone: string): Markup {
  const { size, path } = qrPath(number);
  return html`<div class="pickup">
      <svg width="168" viewBox="0 0 ${size} ${size}" role="img" aria-label="取货码">
        <path d="${path}" shape-rendering="crispEdges" />
      </svg>
      <span>${number}</span>
    </div>
    <form class="row" method="post" action="${frame.path}/orders/${id}/cancel">
      <small class="grow"
        >请在 ${heldUntil && formatDateTime(heldUntil, timeZone)} 前到店出示取货码。</small
      ><button>取消预订</button>
    </form>`;
}

function orderCard(frame: Frame, order: ShownOrder, timeZone: string): Markup {
  const isWaiting = awaitsPickup(order);
  return html`<div class="sheet">
    <div class="row">
      <b class="grow">${storeName(frame, order.storeId)}</b
      ><span class="muted"
        >${isWaiting ? '待取货' : (STATUS_NAMES[order.status] ?? '门店处理中')}</span
      >
    </div>
    ${order.lines.map(({ name, qty }) => html`<div class="row"><span class="grow">${name}</span><span class="muted">× ${qty}</span></div>`)}
    <div class="row">
      <small class="grow">${formatDateTime(order.paidAt ?? order.createdAt, timeZone)}</small
      ><span class="price">${formatMoney(order.total)}</span>
    </div>
    ${isWaiting && pickup(frame, order, timeZone)}
  </div>`;
}

export function myPage(frame: Frame, { customer, orders, coupons, timeZone }: Mine): Markup {
  const [waiting, past] = [
    orders.filter(awaitsPickup),
    orders.filter((order) => !awaitsPickup(order)),
  ];
  const cards = (list: readonly ShownOrder[]) =>
    list.map((order) => orderCard(frame, order, timeZone));
  const hasAgreed = customer.consent === 'given';
  return page(
    frame,
    '/me',
    html` <header>
        <h1>${customer.name}</h1>
        <p>
          ${customer.phoneVerified ? `积分 ${customer.points}` : '到店核实手机号后可查看积分'} ·
          优惠券 ${coupons.length} 张
        </p>
      </header>
      ${cards(waiting)}
      <h2>优惠券</h2>
      ${coupons.length > 0 ? coupons.map(couponCard) : html`<p class="sheet muted">暂时没有可用的优惠券。</p>`}
      <h2>订单</h2>
      ${past.length > 0 ? cards(past) : html`<p class="sheet muted">还没有完成的订单。</p>`}
      <form class="sheet" method="post" action="${frame.path}/consent">
        <button name="consent" value="${hasAgreed ? 'withdrawn' : 'given'}">
          ${hasAgreed ? '不再接收优惠信息' : '接收优惠信息'}
        </button>
      </form>`,
  );
}
