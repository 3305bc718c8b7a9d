export { CHAT_SCRIPT, chatPage, messageList } from './chat';
export type { Frame, Markup } from './frame';
export { buyerFormPage, invoiceNoticePage, invoicePage, type BuyerEntry } from './invoice/pages';
export { claimPage, joinPage } from './joining';
export { myPage } from './mine';
export { noticePage } from './notices';
export { homePage, MOST_PIECES, productPage, type ShownProduct } from './shop';
