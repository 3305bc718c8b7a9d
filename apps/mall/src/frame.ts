import { MALL_COLORS, type MallLook } from '@phone-retail/core';
import { html, raw } from 'hono/html';
import { STYLE } from './style';

/** Markup in which every value has been escaped. */
export type Markup = ReturnType<typeof html>;

/** What every page knows of its mall. */
export interface Frame {
  path: string;
  title: string;
  notice: string;
  look: MallLook;
  holdHours: number;
  stores: readonly { id: string; name: string; address: string; phone: string }[];
}

const TABS = [
  ['', '商城'],
  ['/chat', '咨询'],
  ['/me', '我的'],
] as const;

export function page(
  frame: Frame | undefined,
  tab: (typeof TABS)[number][0] | null,
  content: Markup,
): Markup {
  const links = TABS.map(
    ([path, name]) =>
      html`<a href="${frame?.path}${path}" aria-current="${String(path === tab)}">${name}</a>`,
  );
  return html`<!doctype html>
    <html lang="zh-CN" style="--look: ${MALL_COLORS[frame?.look ?? 'ink']}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
        <title>${frame?.title ?? '商城'}</title>
        ${raw(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <main>${content}</main>
        ${frame && html`<nav class="tabs">${links}</nav>`}
      </body>
    </html>`;
}

export const storeName = ({ stores }: Frame, storeId: string) =>
  stores.find(({ id }) => id === storeId)?.name ?? '';
