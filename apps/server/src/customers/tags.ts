import {
  can,
  DONE,
  MAX_TAGS,
  Problem,
  type Api,
  type ParsedInputOf,
  type Tag,
} from '@phone-retail/core';
import { sql } from 'kysely';
import { anyOf, found, newId, type Command, type Work } from '../platform';
import { listedCustomers } from './lookups';

const allTags = ({ db }: Work) => db.from('tags').selectAll().orderBy('id');

export const listTags = async (work: Work) => ({
  items: await allTags(work).execute(),
  nextCursor: null,
});

const loadTag = async (work: Work, id: string) =>
  found(await allTags(work).where('id', '=', id).executeTakeFirst());

async function loadOwnTag(command: Command, id: string): Promise<Tag> {
  const { actor } = command;
  const tag = await loadTag(command, id);
  if (tag.createdBy !== actor.userId && !can(actor, 'customers.manage'))
    throw new Problem('forbidden');
  return tag;
}

export async function createTag(
  command: Command,
  { id = newId(), rule = null, ...fields }: ParsedInputOf<Api['createTag']>,
) {
  if ((await allTags(command).execute()).length >= MAX_TAGS) throw new Problem('too_many_tags');
  const tag = { ...fields, id, rule, createdBy: command.actor.userId };
  command.db.insert('tags', [tag]);
  command.changed('tags', id);
  return tag;
}

export async function updateTag(
  command: Command,
  { tagId, rule = null, ...fields }: ParsedInputOf<Api['updateTag']>,
) {
  const tag = await loadOwnTag(command, tagId);
  command.db.send(
    command.db
      .update('tags')
      .set({ ...fields, rule })
      .where('id', '=', tagId),
  );
  command.changed('tags', tagId);
  return { ...tag, ...fields, rule };
}

export async function deleteTag(command: Command, { tagId }: { tagId: string }) {
  await loadOwnTag(command, tagId);
  command.db.send(command.db.remove('tags').where('id', '=', tagId));
  command.changed('tags', tagId);
  return DONE;
}

export async function assignTag(
  work: Work,
  { tagId, customerIds, remove }: ParsedInputOf<Api['assignTag']>,
) {
  const { db } = work;
  if ((await loadTag(work, tagId)).rule) throw new Problem('tag_follows_rule');
  const chosen = listedCustomers(work)
    .select([sql`${tagId}::uuid`.as('tagId'), 'id'])
    .where('id', '=', anyOf(customerIds));
  db.send(
    remove
      ? db
          .remove('customerTags')
          .where('tagId', '=', tagId)
          .where('customerId', '=', anyOf(customerIds))
      : db
          .insertInto('customerTags')
          .columns(['tagId', 'customerId'])
          .expression(chosen)
          .onConflict((conflict) => conflict.doNothing()),
  );
  work.changed('tags', tagId);
  return DONE;
}
