import { DONE, type Api, type Message, type ParsedInputOf } from '@phone-retail/core';
import { sql } from 'kysely';
import type { CustomerBelongings } from '../customers';
import { anyOf, newestFirst, newId, readPage, type Command, type Work } from '../platform';
import type { MessageRow } from './tables';

export const withText = <Row extends MessageRow>({ services, companyId }: Work, row: Row) => ({
  ...row,
  text: services.vault.open(companyId, row.sealedText) as string,
});

type NewMessage = Pick<Message, 'customerId' | 'storeId' | 'direction' | 'text'> & Partial<Message>;

/** The caller holds the lock on the customer. */
export function addMessage(
  work: Work,
  { id = newId(), text, customerId, storeId, direction, ...more }: NewMessage,
): Message {
  const { db, services, companyId, now: at } = work;
  const { couponId = null, authorId = null, delivery = null } = more;
  const fields = { id, customerId, storeId, direction, couponId, authorId, delivery, at };
  const sealedText = services.vault.seal(companyId, text);

  db.send(
    db
      .update('messages')
      .set({ latest: false })
      .where('customerId', '=', customerId)
      .where('storeId', '=', storeId)
      .where('latest', '=', true),
  );
  db.insert('messages', [{ ...fields, sealedText, unread: direction === 'in', latest: true }]);
  work.changed('messages', id, storeId);
  return { ...fields, text };
}

export const messagesOf = ({ db }: Work, customerId: string) =>
  db.from('messages').selectAll().where('customerId', '=', customerId);

export async function listMessages(command: Command, input: ParsedInputOf<Api['listMessages']>) {
  const query = messagesOf(command, input.customerId).where(
    'storeId',
    '=',
    anyOf(command.stores.covering(input.storeId)),
  );
  const page = await readPage(query, newestFirst('at'), input);
  return { ...page, items: page.items.map((row) => withText(command, row)) };
}

export async function listThreads(command: Command, input: ParsedInputOf<Api['listThreads']>) {
  const unread = sql`from messages waiting where waiting.unread and waiting.company_id = messages.company_id
    and waiting.customer_id = messages.customer_id and waiting.store_id = messages.store_id`;
  let query = command.db
    .from('messages')
    .selectAll()
    .select(sql<number>`(select count(*) ${unread})`.as('unreadCount'))
    .select(
      sql<string>`(select name from customers where company_id = messages.company_id and id = customer_id)`.as(
        'customerName',
      ),
    )
    .where(sql<boolean>`latest`)
    .where('storeId', '=', anyOf(command.stores.covering()));
  if (input.show === 'unread') query = query.where(sql<boolean>`exists (select ${unread})`);

  const page = await readPage(query, newestFirst('at'), input);
  const items = page.items.map((row) => ({
    ...row,
    lastText: withText(command, row).text,
    lastAt: row.at,
    unread: row.unreadCount,
  }));
  return { ...page, items };
}

export async function markThreadRead(
  command: Command,
  { customerId, storeId }: ParsedInputOf<Api['markThreadRead']>,
) {
  const read = await command.db
    .update('messages')
    .set({ unread: false })
    .where('customerId', '=', customerId)
    .where('storeId', '=', anyOf(command.stores.covering(storeId)))
    .where('unread', '=', true)
    .returning('storeId')
    .execute();
  for (const message of read) command.changed('messages', customerId, message.storeId);
  return DONE;
}

export const messageBelongings: CustomerBelongings = {
  moveTo(work, duplicateId, customerId) {
    const { db } = work;
    const isLast = sql<boolean>`not exists (select from messages later
      where later.company_id = messages.company_id and later.customer_id = messages.customer_id
        and later.store_id = messages.store_id and (later.at, later.id) > (messages.at, messages.id))`;
    db.send(db.update('messages').set({ customerId }).where('customerId', '=', duplicateId));
    db.send(
      db
        .update('messages')
        .set({ latest: isLast })
        .where('customerId', '=', customerId)
        .where('latest', '=', true),
    );
    db.send(db.update('wechatUsers').set({ customerId }).where('customerId', '=', duplicateId));
    work.changed('messages', customerId);
  },
  erase(work, customerId) {
    work.db.send(work.db.remove('messages').where('customerId', '=', customerId));
    work.db.send(work.db.remove('wechatUsers').where('customerId', '=', customerId));
    work.changed('messages', customerId);
  },
};
