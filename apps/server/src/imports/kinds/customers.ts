import { can, CustomerFields, normalizeCode, Points, Problem, type Fen } from '@phone-retail/core';
import { sql } from 'kysely';
import { addCustomers, hashPhone, lockCustomer, postPoints } from '../../customers';
import { anyOf, newId, type Work } from '../../platform';
import { hasDealings, postOpeningDebts, reverseOpeningDebts } from '../../wholesale';
import { balance, count, phone, words, yesOrNo } from '../cells';
import { kind, type Entry, type Fields } from '../kind';
import { inSlices } from '../slices';

const { shape } = CustomerFields;

const fields = {
  name: {
    names: [
      '姓名',
      '客户名称',
      '客户姓名',
      '会员姓名',
      '会员名称',
      '顾客姓名',
      '客户',
      '名称',
      '昵称',
    ],
    type: words(shape.name),
    hint: '必填',
  },
  phone: {
    names: ['手机号', '手机号码', '手机', '会员手机', '联系电话', '电话', '联系方式'],
    type: phone,
    hint: '手机号相同即同一位客户，已有客户的资料不会被改动',
  },
  points: {
    names: ['期初积分', '积分', '当前积分', '可用积分', '剩余积分', '会员积分', '积分余额'],
    type: count(Points.maxValue ?? 0),
    hint: '只导入给还没有积分记录的客户',
  },
  // Not 余额, which in a list of members is money that they have paid in.
  debt: {
    names: ['期初应收', '期初欠款', '期初应收款', '应收余额', '应收款', '欠款金额', '欠款'],
    type: balance,
    permission: 'balances.manage',
    hint: '启用本系统时这位客户欠的钱，单位元。已预付的填负数。只导入给还没有往来记录的客户，开通批发后可查看和收款',
  },
  member: { names: ['会员', '是否会员'], type: yesOrNo, hint: '填“是”或“否”，不填即会员' },
  note: { names: ['备注', '说明'], type: words(shape.note) },
} satisfies Fields;

type Listed = Entry<typeof fields> & { name: string };

const OPENING = '期初积分';
const REVERSAL = '撤销期初积分';
/** Spelling names in pinyin and encrypting details is slow work. */
const CUSTOMERS_PER_WRITE = 500;

/** Customers are known by their number. One without is known by name, among those imported so. */
async function onFile(work: Work, listed: readonly Listed[]) {
  const hashes = listed.map((entry) => entry.phone && hashPhone(work, entry.phone));
  const names = listed.flatMap((entry) => (entry.phone ? [] : entry.name));
  const history = work.db
    .from('pointEntries')
    .select('id')
    .where('customerId', '=', sql.ref<string>('customers.id'))
    .where('note', 'not in', [OPENING, REVERSAL]);
  const customers = work.db
    .from('customers')
    .select([
      'id',
      'name',
      'phoneHash',
      sql<boolean>`points <> 0 or exists ${history}`.as('hasPoints'),
      hasDealings(work).as('hasAccount'),
    ]);
  const [withPhone, without] = await Promise.all([
    customers
      .where('phoneHash', '=', anyOf(hashes.filter((hash) => hash !== undefined)))
      .where('phoneVerified', '=', true)
      .execute(),
    names.length === 0
      ? []
      : customers
          .where('name', '=', anyOf(names))
          .where('phoneHash', 'is', null)
          .where('source', '=', 'import')
          .execute(),
  ]);
  const byKey = new Map([...withPhone, ...without].map((row) => [row.phoneHash ?? row.name, row]));
  return listed.map(({ name }, index) => byKey.get(hashes[index] ?? name));
}

export const customers = kind({
  title: '客户',
  permission: 'customers.manage',
  fields,
  needs: [['name']],

  async plan(work, run, entries, findings) {
    function isSound(entry: Entry<typeof fields>): entry is Listed {
      const { row, name, phone: number } = entry;
      if (name === undefined) findings.refuse(row, 'name', 'missing');
      return (
        name !== undefined &&
        !findings.isRepeat(row, number ? 'phone' : 'name', number ?? normalizeCode(name))
      );
    }

    const arriving: (Listed & { id: string })[] = [];
    const openings: { customerId: string; points: number }[] = [];
    const debts: { customerId: string; amount: Fen }[] = [];
    for await (const slice of inSlices(entries)) {
      const listed = slice.filter(isSound);
      const known = await onFile(work, listed);
      for (const [index, entry] of listed.entries()) {
        const { id = newId(), hasPoints = false, hasAccount = false } = known[index] ?? {};
        const { row, name, points = 0, debt = 0 } = entry;
        findings.expect(row, known[index] ? 'unchanged' : 'created');
        if (!known[index]) arriving.push({ ...entry, id });

        if (points !== 0 && hasPoints) findings.note(row, 'points', 'has_points', name);
        else if (points !== 0) {
          findings.expect(row, 'updated');
          openings.push({ customerId: id, points });
        }
        if (debt !== 0 && hasAccount) findings.note(row, 'debt', 'has_account', name);
        else if (debt !== 0) {
          findings.expect(row, 'updated');
          debts.push({ customerId: id, amount: debt });
        }
      }
    }

    return async (progress) => {
      const origin = { storeIds: [run.storeId], source: 'import' as const, phoneVerified: true };
      let written = 0;
      for await (const slice of inSlices(arriving, CUSTOMERS_PER_WRITE)) {
        await addCustomers(
          work,
          slice.map((customer) => ({ ...customer, ...origin })),
        );
        written += slice.length;
        await progress(written / arriving.length);
      }
      for await (const slice of inSlices(openings)) {
        postPoints(
          work,
          slice.map((opening) => ({ ...opening, kind: 'adjusted', note: OPENING })),
        );
      }
      const debtIds: string[] = [];
      for await (const slice of inSlices(debts)) {
        debtIds.push(...postOpeningDebts(work, slice, run.userId));
      }
      return { openings, debtIds };
    };
  },

  /** Takes the points and debts back, from whoever has them after any merger. The customers stay. */
  async reverse(work, run, { openings, debtIds }, reason) {
    if (debtIds.length > 0 && !can(run, 'balances.manage')) throw new Problem('forbidden');
    await reverseOpeningDebts(work, debtIds, { recordedBy: run.userId, note: reason });
    for (const { customerId, points } of openings) {
      const customer = await lockCustomer(work, customerId);
      if (!customer?.listed) continue;
      if (customer.points < points) throw new Problem('too_few_points', { subject: customer.name });
      postPoints(work, [
        { customerId: customer.id, kind: 'adjusted', points: -points, note: REVERSAL },
      ]);
    }
  },
});
