import { MESSAGE_LENGTH, type Message } from '@phone-retail/core';
import { html } from 'hono/html';
import { page, storeName, type Frame, type Markup } from './frame';

/** The page works without it. It only brings replies in while the page is in view. */
export const CHAT_SCRIPT = /* js */ `
const talk = document.getElementById('talk');
const toEnd = () => scrollTo(0, document.body.scrollHeight);
let shown;
toEnd();
setInterval(async () => {
  if (document.hidden) return;
  const reply = await fetch(location.pathname + '/messages', { redirect: 'error' }).catch(() => null);
  const markup = reply && reply.ok ? await reply.text() : shown;
  if (markup === shown) return;
  talk.innerHTML = shown = markup;
  toEnd();
}, 2000);
`;

export function messageList(frame: Frame, messages: readonly Message[]): Markup {
  if (messages.length === 0) return html`<p class="empty">想了解哪款手机？给门店留言吧。</p>`;
  const sender = (storeId: string) => html`<small>${storeName(frame, storeId)}</small>`;
  return html`${messages.map(({ direction, storeId, text }) => html`<p class="said ${direction}">${direction === 'out' && sender(storeId)}${text}</p>`)}`;
}

export function chatPage(
  frame: Frame,
  messages: readonly Message[],
  storeId: string | undefined,
): Markup {
  const stores = frame.stores.map(
    ({ id, name }) => html`<option value="${id}" ${id === storeId && 'selected'}>${name}</option>`,
  );
  return page(
    frame,
    '/chat',
    html` <header><h1>咨询门店</h1></header>
      <div class="talk" id="talk" role="log">${messageList(frame, messages)}</div>
      <form class="compose" method="post">
        ${
          stores.length > 1 &&
          html`<select name="storeId" aria-label="门店">
            ${stores}
          </select>`
        }
        <div class="row">
          <input
            class="grow"
            name="text"
            required
            maxlength="${MESSAGE_LENGTH}"
            autocomplete="off"
            aria-label="留言"
            placeholder="留言"
          /><button class="main">发送</button>
        </div>
      </form>
      <script src="${frame.path}/chat.js"></script>`,
  );
}
