import { DONE } from '@phone-retail/core';
import { found, newId, type Command } from '../platform';

async function storeOfOwnOrder({ db, stores }: Command, orderId: string): Promise<string> {
  const { storeId } = found(
    await db.from('orders').select('storeId').where('id', '=', orderId).executeTakeFirst(),
  );
  stores.require(storeId);
  return storeId;
}

export async function countPrints(command: Command, { orderId }: { orderId: string }) {
  await storeOfOwnOrder(command, orderId);
  const prints = await command.db
    .from('receiptPrints')
    .select('id')
    .where('orderId', '=', orderId)
    .execute();
  return { count: prints.length };
}

export async function notePrint(command: Command, { orderId }: { orderId: string }) {
  const storeId = await storeOfOwnOrder(command, orderId);
  command.db.insert('receiptPrints', [{ orderId, id: newId() }]);
  command.changed('prints', orderId, storeId);
  return DONE;
}
