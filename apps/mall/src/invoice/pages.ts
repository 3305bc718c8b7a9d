import { BUYER_LINK_DAYS, formatMoney, type Fen, type Invoice } from '@phone-retail/core';
import { html, raw } from 'hono/html';
import type { Markup } from '../frame';
import { STYLE } from './style';

interface Sale {
  sellerName: string;
  orderNumber: string;
  amount: Fen;
}

/** What the buyer typed, and the names of the fields that are wrong. */
export interface BuyerEntry {
  values: Partial<Record<string, string>>;
  wrong: readonly string[];
}

const NOTICES = {
  unknown: ['暂未找到这笔订单', '门店可能还没有上传这笔订单。请保留小票，稍后再扫一次。'],
  closed: ['请联系门店开票', '这笔订单不能自助开票。请凭小票联系门店。'],
  expired: ['自助开票已过期', `购买已超过 ${BUYER_LINK_DAYS} 天。请凭小票联系门店开票。`],
  nothing: ['没有可开票的金额', '这笔订单已退款，或实付金额为零。'],
  busy: ['操作太频繁', '请过一分钟再试。'],
} as const;
type Notice = keyof typeof NOTICES;

const FIELDS = {
  name: {
    label: '发票抬头',
    hint: '个人填姓名，单位填全称',
    error: '请填写发票抬头，最多 100 个字。',
    attributes: html`required maxlength="100"`,
  },
  taxNumber: {
    label: '税号',
    hint: '18 位统一社会信用代码',
    error: '税号有误，请对照营业执照检查。',
    attributes: html`maxlength="40" autocapitalize="characters" spellcheck="false"`,
  },
  email: {
    label: '邮箱（选填）',
    hint: '',
    error: '邮箱格式不对，请检查。',
    attributes: html`type="email" maxlength="50" autocomplete="email"`,
  },
  phone: {
    label: '手机号（选填）',
    hint: '邮箱和手机号只用于发送这笔订单的发票',
    error: '请填写 11 位手机号。',
    attributes: html`type="tel" maxlength="20" autocomplete="tel"`,
  },
};

function page(sale: Sale | null, content: Markup, { refresh = false } = {}): Markup {
  return html`<!doctype html>
    <html lang="zh-CN">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        ${refresh && html`<meta http-equiv="refresh" content="3" />`}
        <title>电子发票</title>
        ${raw(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <header>
          <h1>电子发票</h1>
          ${
            sale &&
            html`<p class="amount">${formatMoney(sale.amount)}</p>
              <p>${sale.sellerName} · 单号 ${sale.orderNumber}</p>`
          }
        </header>
        <main>${content}</main>
      </body>
    </html>`;
}

export function invoiceNoticePage(notice: Notice): Markup {
  const [title, advice] = NOTICES[notice];
  return page(
    null,
    html`<section>
      <h2>${title}</h2>
      <p>${advice}</p>
    </section>`,
  );
}

function field(name: keyof typeof FIELDS, { values, wrong }: BuyerEntry): Markup {
  const { label, hint, error, attributes } = FIELDS[name];
  const isWrong = wrong.includes(name);
  return html`<div class="field">
    <label for="${name}">${label}</label>
    <input
      id="${name}"
      name="${name}"
      value="${values[name]}"
      aria-invalid="${String(isWrong)}"
      aria-describedby="${name}-note"
      ${attributes}
    />
    <p id="${name}-note" class="${isWrong ? 'error' : 'hint'}">${isWrong ? error : hint}</p>
  </div>`;
}

export function buyerFormPage(
  sale: Sale,
  entry: BuyerEntry,
  { hasFailed }: { hasFailed: boolean },
): Markup {
  const chosen = entry.values.kind === 'company' ? 'company' : 'person';
  const choice = (kind: string, label: string) =>
    html`<label
      ><input
        type="radio"
        name="kind"
        value="${kind}"
        ${kind === chosen && 'checked'}
      />${label}</label
    >`;
  return page(
    sale,
    html`<form method="post">
      ${hasFailed && html`<p class="error" role="alert">上次开票没有成功。请核对抬头和税号后重新提交，或联系门店。</p>`}
      <section>
        <div class="kinds" role="radiogroup" aria-label="抬头类型">
          ${choice('person', '个人')}${choice('company', '单位')}
        </div>
        ${field('name', entry)}
        <div class="company">${field('taxNumber', entry)}</div>
        ${field('email', entry)} ${field('phone', entry)}
      </section>
      <button class="key">申请开票</button>
      <p class="hint">开具的是普通发票，提交后不能自行修改。需要专用发票或更改抬头，请联系门店。</p>
    </form>`,
  );
}

/** Anyone who finds the receipt sees this, so it shows no contact details. */
export function invoicePage(sale: Sale, { status, buyer, number, pdfUrl }: Invoice): Markup {
  const isIssued = status === 'issued';
  return page(
    sale,
    html`<section>
        ${
          isIssued
            ? html`<h2 class="success">发票已开具</h2>`
            : html`<h2>正在开票</h2>
                <p>开好后会显示在这里。也可以稍后再扫小票查看。</p>`
        }
        <dl>
          <dt>发票抬头</dt>
          <dd>${buyer.name}</dd>
          ${
            number &&
            html`<dt>发票号码</dt>
              <dd>${number}</dd>`
          }
        </dl>
      </section>
      ${pdfUrl && html`<a class="key" href="${pdfUrl}">查看发票 PDF</a>`}
      <p class="hint">抬头有误，请凭小票联系门店重开。</p>`,
    { refresh: status === 'pending' },
  );
}
