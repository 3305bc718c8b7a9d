import { normalizeCode, SupplierFields } from '@phone-retail/core';
import { sql } from 'kysely';
import type { Work } from '../../platform';
import { reverseOpeningBalances, saveSuppliers, type ListedSupplier } from '../../purchasing';
import { balance, code, words } from '../cells';
import { kind, type Fields, type Run } from '../kind';
import { forEachPolitely, inSlices } from '../slices';

const { shape } = SupplierFields;

const fields = {
  name: {
    names: [
      '供应商名称',
      '供应商',
      '供货商名称',
      '供货商',
      '单位名称',
      '往来单位',
      '公司名称',
      '名称',
    ],
    type: words(shape.name),
    hint: '必填。同名的供应商会被更新',
  },
  contact: { names: ['联系人', '联系人姓名', '负责人'], type: words(shape.contact) },
  phone: {
    names: ['联系电话', '电话', '手机', '手机号', '手机号码', '联系方式'],
    type: code(shape.phone),
  },
  openingBalance: {
    names: [
      '期初应付',
      '期初应付款',
      '期初欠款',
      '期初余额',
      '应付余额',
      '应付款',
      '应付金额',
      '欠款',
      '余额',
    ],
    type: balance,
    permission: 'purchasing.pay',
    hint: '启用本系统时欠这家供应商的钱，单位元。已预付的填负数',
  },
  note: { names: ['备注', '说明'], type: words(shape.note) },
} satisfies Fields;

const sourceOf = ({ importId, userId }: Run) => ({ refId: importId, userId });

async function save(work: Work, run: Run, listed: readonly ListedSupplier[]) {
  const saved = [];
  for await (const slice of inSlices(listed))
    saved.push(...(await saveSuppliers(work, slice, sourceOf(run))));
  return saved;
}

/** Does it and takes it back, so that the preview cannot differ from the import. */
async function rehearse(work: Work, run: Run, listed: readonly ListedSupplier[]) {
  await sql`savepoint rehearsal`.execute(work.db);
  const saved = await save({ ...work, changed: () => undefined }, run, listed);
  await sql`rollback to savepoint rehearsal`.execute(work.db);
  return saved;
}

export const suppliers = kind({
  title: '供应商',
  permission: 'purchasing.manage',
  fields,
  needs: [['name']],

  async plan(work, run, entries, findings) {
    const listed: (ListedSupplier & { row: number })[] = [];
    await forEachPolitely(entries, ({ name, ...entry }) => {
      if (name === undefined) findings.refuse(entry.row, 'name', 'missing');
      else if (!findings.isRepeat(entry.row, 'name', normalizeCode(name)))
        listed.push({ ...entry, name });
    });
    const saved = await rehearse(work, run, listed);
    listed.forEach(({ row }, index) => findings.expect(row, saved[index]?.outcome ?? 'unchanged'));
    return () => save(work, run, listed).then(() => null);
  },

  reverse: (work, run, _undo, reason) => reverseOpeningBalances(work, sourceOf(run), reason),
});
