import {
  DONE,
  mallPath,
  Problem,
  type Api,
  type MallSettings,
  type ParsedInputOf,
} from '@phone-retail/core';
import { findCampaign } from '../coupons';
import { anyOf, found, newId, type Command, type Work } from '../platform';

const SOURCE_TAGS = { poster: '海报扫码', wechat: '微信', mall: '商城注册' } as const;

const savedSettings = ({ db }: Work) => db.from('mallSettings').selectAll().executeTakeFirst();

export async function getMallSettings(work: Work): Promise<MallSettings> {
  const { name } = await work.db.from('companies').select('name').executeTakeFirstOrThrow();
  const closed = {
    open: false,
    title: name.slice(0, 30),
    notice: '',
    look: 'ink',
    holdHours: 24,
    welcomeCampaignId: null,
  } as const;
  return (await savedSettings(work)) ?? closed;
}

/** An open mall: its settings, address and stores. */
export async function loadMall(work: Work) {
  const [settings, company, stores] = await Promise.all([
    savedSettings(work),
    work.db.from('companies').select('code').executeTakeFirst(),
    work.db
      .from('stores')
      .select(['id', 'name', 'address', 'phone'])
      .where('active', '=', true)
      .orderBy('id')
      .execute(),
  ]);
  if (!settings?.open || !company) throw new Problem('mall_closed');
  return { ...settings, path: mallPath(company.code), stores };
}

export type Mall = Awaited<ReturnType<typeof loadMall>>;

export async function saveMallSettings(command: Command, settings: MallSettings) {
  const { db, actor } = command;
  if (settings.welcomeCampaignId) found(await findCampaign(command, settings.welcomeCampaignId));
  if (!(await savedSettings(command))) {
    // So that whoever comes this way arrives tagged with their source.
    const tags = Object.entries(SOURCE_TAGS).map(([source, name]) => ({
      id: newId(),
      name,
      color: 'grey' as const,
      rule: { source: source as keyof typeof SOURCE_TAGS },
      createdBy: actor.userId,
    }));
    db.send(
      db
        .insertInto('tags')
        .values(tags)
        .onConflict((conflict) => conflict.doNothing()),
    );
    command.changed('tags', command.companyId);
  }
  const row = { ...settings, savedBy: actor.userId };
  db.send(
    db
      .insertInto('mallSettings')
      .values(row)
      .onConflict((conflict) => conflict.column('companyId').doUpdateSet(row)),
  );
  command.changed('mall', command.companyId);
  return settings;
}

export async function getPublished({ db }: Work) {
  const rows = await db.from('mallProducts').select('productId').execute();
  return { productIds: rows.map(({ productId }) => productId) };
}

export function publishProducts(
  work: Work,
  { productIds, published }: ParsedInputOf<Api['publishProducts']>,
) {
  const { db } = work;
  const products = db.from('products').select('id').where('id', '=', anyOf(productIds));
  db.send(
    published
      ? db
          .insertInto('mallProducts')
          .columns(['productId'])
          .expression(products)
          .onConflict((conflict) => conflict.doNothing())
      : db.remove('mallProducts').where('productId', '=', anyOf(productIds)),
  );
  work.changed('mall', work.companyId);
  return DONE;
}
