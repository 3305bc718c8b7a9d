import type { ProblemCode } from '@phone-retail/core';
import { html } from 'hono/html';
import { page, type Frame, type Markup } from './frame';

const SOLD_OUT = '这家门店的库存不够了，请换一家门店，或咨询店员。';

const NOTICES: Partial<Record<ProblemCode, string>> = {
  mall_closed: '商城暂未开放，请直接联系门店。',
  not_found: '这个页面已经不在了，去商城看看吧。',
  token_expired: '这个登录链接已过期，请向店员重新获取。',
  too_many_attempts: '操作太频繁了，请稍后再试。',
  too_many_pickups: '待取货的预订太多了。请先取货或取消，也可以直接咨询门店。',
  short_stock: SOLD_OUT,
  unit_reserved: SOLD_OUT,
  unit_sold: SOLD_OUT,
  campaign_over: '这个活动已经结束了。',
  campaign_run_out: '来晚了，优惠券已经领完。',
  claims_paused: '线上名额暂时已满，到店请店员为您发券。',
  coupon_limit_reached: '您已经领过这张券了，可以在“我的”里查看。',
};

export const noticePage = (frame: Frame | undefined, code: ProblemCode): Markup =>
  page(
    frame,
    null,
    html`<header><h1>${frame?.title ?? '商城'}</h1></header>
      <p class="empty" role="alert">${NOTICES[code] ?? '没有成功，请返回后重试。'}</p>`,
  );
