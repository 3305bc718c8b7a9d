import type { Message } from '@phone-retail/core';
import { lockListedCustomer } from '../customers';
import { addMessage, messagesOf, withText } from '../messages';
import type { Work } from '../platform';
import { originOf } from './arrivals';

const SHOWN = 50;

/** Oldest first, with every store. */
export async function recentMessages(work: Work, customerId: string): Promise<Message[]> {
  const rows = await messagesOf(work, customerId)
    .orderBy('at', 'desc')
    .orderBy('id', 'desc')
    .limit(SHOWN)
    .execute();
  return rows.reverse().map((row) => withText(work, row));
}

/** It goes to the store that they chose, or else last talked to, or else last visited. */
export async function hearFrom(
  work: Work,
  customerId: string,
  text: string,
  chosenStoreId?: string,
): Promise<void> {
  const { id, storeIds } = await lockListedCustomer(work, customerId);
  const lastTalk = (await recentMessages(work, id)).at(-1);
  const { storeId } = await originOf(work, 'mall', {
    storeId: chosenStoreId ?? lastTalk?.storeId ?? storeIds.at(-1),
  });
  addMessage(work, { customerId: id, storeId, direction: 'in', text });
}
