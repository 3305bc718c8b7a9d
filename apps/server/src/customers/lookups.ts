import {
  Audience,
  Problem,
  readCustomerQuery,
  type Api,
  type ParsedInputOf,
} from '@phone-retail/core';
import { sql } from 'kysely';
import {
  anyOf,
  found,
  newestFirst,
  readPage,
  readSelection,
  type Collection,
  type Work,
} from '../platform';
import { hashPhone, opened } from './details';
import { findCustomer } from './records';
import { followsRule, hasTag, inAudience, SPENT } from './rules';

export const listedCustomers = ({ db }: Work) => db.from('customers').where(sql<boolean>`listed`);

export function matching(work: Work, typed: string) {
  const query = readCustomerQuery(typed);
  const customers = listedCustomers(work);
  switch (query.by) {
    case 'phone':
      return customers.where('phoneHash', '=', hashPhone(work, query.phone));
    case 'last_digits':
      return customers.where('lastDigitsHash', '=', hashPhone(work, query.digits));
    case 'name':
      return query.words.reduce(
        (narrowed, word) => narrowed.where(sql<boolean>`strpos(search_text, ${word}) > 0`),
        customers,
      );
  }
}

/** These customers with their tags, newest first, in one query however many of either there are. */
async function withTags(work: Work, wanted: readonly { id: string }[]) {
  const tags = await work.db.from('tags').selectAll().orderBy('id').execute();
  const held = sql<
    (boolean | null)[]
  >`array[${sql.join(tags.map((tag) => hasTag(work, tag)))}]::boolean[]`;
  const rows = await work.db
    .from('customers')
    .selectAll()
    .select(held.as('held'))
    .where('id', '=', anyOf(wanted.map(({ id }) => id)))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .execute();
  return rows.map((row) => ({
    ...opened(work, row),
    tagIds: tags.filter((_, index) => row.held[index]).map(({ id }) => id),
  }));
}

export async function listCustomers(work: Work, input: ParsedInputOf<Api['listCustomers']>) {
  const audience = Audience.safeParse({
    tagIds: input.tags ? input.tags.split(',') : [],
    match: input.match,
  }).data;
  if (!audience) throw new Problem('invalid_input', { field: 'tags' });
  const query = matching(work, input.q ?? '')
    .select(['id', 'createdAt'])
    .where(await inAudience(work, audience));
  const page = await readPage(query, newestFirst('createdAt'), input);
  return { ...page, items: await withTags(work, page.items) };
}

export async function getCustomer(work: Work, { customerId }: { customerId: string }) {
  const row = found(await findCustomer(work, customerId));
  const [[customer], { spent }] = await Promise.all([
    withTags(work, [row]),
    work.db
      .from('customers')
      .select(SPENT.as('spent'))
      .where('id', '=', row.id)
      .executeTakeFirstOrThrow(),
  ]);
  return { ...found(customer), spent, erased: !row.listed };
}

export async function countCustomers(
  work: Work,
  { tagIds = [], match = 'any', rule = {} }: ParsedInputOf<Api['countCustomers']>,
) {
  return listedCustomers(work)
    .select(sql<number>`count(*)`.as('count'))
    .where(await inAudience(work, { tagIds, match }))
    .where(followsRule(work, rule))
    .executeTakeFirstOrThrow();
}

export const customerCollection: Collection<'customers'> = {
  name: 'customers',
  permission: 'customers.view',
  async read(work, storeId, selection) {
    const ofStore = listedCustomers(work)
      .selectAll()
      .where(sql<boolean>`${storeId} = any(store_ids)`);
    return (await readSelection(ofStore, 'id', selection)).map((row) => opened(work, row));
  },
};
