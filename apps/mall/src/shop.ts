import { formatMoney, type Fen } from '@phone-retail/core';
import { html } from 'hono/html';
import { page, type Frame, type Markup } from './frame';

/** Of anything but a phone, on one order. */
export const MOST_PIECES = 3;

export interface ShownProduct {
  id: string;
  name: string;
  photoIds: readonly string[];
  serialTracked: boolean;
  service: boolean;
  retailPrice: Fen;
  /** The visitor's own, which for a member may be lower. */
  price: Fen;
  /** By store, where there is any. */
  available: Partial<Record<string, number>>;
}

const OUTLINES = {
  phone: 'M39 22h22a6 6 0 0 1 6 6v44a6 6 0 0 1-6 6H39a6 6 0 0 1-6-6V28a6 6 0 0 1 6-6zm6 6h10',
  parcel: 'M50 27l21 11v24L50 73 29 62V38zM29 38l21 11 21-11M50 49v24',
};

function photos(
  { path }: Frame,
  { photoIds, name, serialTracked }: ShownProduct,
  size: 'thumbnail' | 'picture',
): Markup[] {
  if (photoIds.length > 0)
    return photoIds.map(
      (id) =>
        html`<img class="photo" loading="lazy" src="${path}/photos/${id}/${size}" alt="${name}" />`,
    );
  const outline = OUTLINES[serialTracked ? 'phone' : 'parcel'];
  return [
    html`<svg class="photo" viewBox="0 0 100 100" aria-hidden="true">
      <path
        d="${outline}"
        fill="none"
        stroke="currentColor"
        stroke-width="2"
        stroke-linejoin="round"
      />
    </svg>`,
  ];
}

const priceOf = ({ price, retailPrice }: ShownProduct) =>
  html`<span class="price"
    >${formatMoney(price)}${price < retailPrice && html`<s>${formatMoney(retailPrice)}</s>`}</span
  >`;

const isAt = ({ service, available }: ShownProduct, storeId: string) =>
  service || available[storeId] !== undefined;

function card(frame: Frame, product: ShownProduct): Markup {
  const stores = frame.stores.filter(({ id }) => isAt(product, id)).length;
  return html`<a class="card" href="${frame.path}/products/${product.id}">
    ${photos(frame, product, 'thumbnail')[0]}
    <div>
      <span>${product.name}</span>${priceOf({ ...product, retailPrice: product.price })}<small
        >${stores > 0 ? `${stores} 家门店有货` : '暂时缺货'}</small
      >
    </div>
  </a>`;
}

interface Listing {
  q: string;
  category: string;
  page: number;
  categories: readonly string[];
  products: readonly ShownProduct[];
  hasMore: boolean;
}

export function homePage(
  frame: Frame,
  { q, category, page: pageNumber, categories, products, hasMore }: Listing,
): Markup {
  const address = (query: Record<string, string>) =>
    `${frame.path}?${new URLSearchParams(query).toString()}`;
  const chips = ['', ...categories].map(
    (name) =>
      html`<a href="${address({ category: name })}" aria-current="${String(name === category)}"
        >${name || '全部'}</a
      >`,
  );
  return page(
    frame,
    '',
    html` <header>
        <h1>${frame.title}</h1>
        ${frame.notice && html`<p>${frame.notice}</p>`}
        <form class="row" role="search">
          <input
            class="grow"
            type="search"
            name="q"
            value="${q}"
            maxlength="40"
            aria-label="搜索商品"
            placeholder="搜索商品"
          /><button>搜索</button>
        </form>
      </header>
      ${categories.length > 1 && html`<nav class="chips" aria-label="分类">${chips}</nav>`}
      ${products.length > 0 ? html`<div class="grid">${products.map((product) => card(frame, product))}</div>` : html`<p class="empty">没有找到商品，可以到“咨询”里问问店员。</p>`}
      ${hasMore && html`<p class="sheet"><a class="key" href="${address({ q, category, page: String(pageNumber + 1) })}">下一页</a></p>`}`,
  );
}

/** A stranger learns that a store is short, and no more of its stock than that. */
function availability({ service, available }: ShownProduct, storeId: string): string {
  const count = service ? Infinity : (available[storeId] ?? 0);
  if (count === 0) return '缺货';
  return count <= 2 ? `仅剩 ${count} 件` : '有货';
}

export function productPage(frame: Frame, product: ShownProduct, orderId: string): Markup {
  const nearest = frame.stores.find(({ id }) => isAt(product, id));
  const stores = frame.stores.map(
    ({ id, name, address, phone }) =>
      html`<label class="row choice">
        <input
          type="radio"
          name="storeId"
          value="${id}"
          ${id === nearest?.id && 'checked'}
          ${!isAt(product, id) && 'disabled'}
        />
        <span class="grow">${name}<br /><small>${address} ${phone}</small></span
        ><span class="muted">${availability(product, id)}</span>
      </label>`,
  );
  const quantities = Array.from(
    { length: MOST_PIECES },
    (_, index) => html`<option>${index + 1}</option>`,
  );
  return page(
    frame,
    '',
    html` <div class="gallery" tabindex="0">${photos(frame, product, 'picture')}</div>
      <div class="sheet">
        <h1>${product.name}</h1>
        ${priceOf(product)}
      </div>
      <form class="sheet" method="post" action="${frame.path}/orders">
        <input type="hidden" name="id" value="${orderId}" /><input
          type="hidden"
          name="productId"
          value="${product.id}"
        />
        ${stores}
        ${
          !product.serialTracked &&
          html`<label class="row"
            ><span class="grow">数量</span
            ><select name="qty">
              ${quantities}
            </select></label
          >`
        }
        <button class="main" ${!nearest && 'disabled'}>
          ${nearest ? '预订，到店自提' : '暂时缺货'}
        </button>
        <small>门店为您保留 ${frame.holdHours} 小时，到店验货后再付款。</small>
      </form>`,
  );
}
