import { Problem, text, type CarrierClaimKind, type StatedPart } from '@phone-retail/core';
import {
  lockStatements,
  matchRows,
  readCarrier,
  recordParts,
  withdrawStatement,
  type StatementRow,
} from '../../carriers';
import { balance, phone, words } from '../cells';
import { kind, type Fields, type Run } from '../kind';
import { forEachPolitely, inSlices } from '../slices';

const fields = {
  mobile: {
    names: [
      '手机号码',
      '手机号',
      '用户号码',
      '业务号码',
      '服务号码',
      '接入号码',
      '设备号码',
      '宽带账号',
      '号码',
    ],
    type: phone,
    hint: '按号码与门店办理的业务匹配。不属于某个号码的奖励可以留空',
  },
  amount: {
    names: [
      '结算金额',
      '实发金额',
      '实结金额',
      '酬金金额',
      '佣金金额',
      '酬金',
      '佣金',
      '补贴金额',
      '金额',
    ],
    type: balance,
    hint: '必填，单位元。扣回填负数',
  },
  item: {
    names: [
      '结算项目',
      '酬金类型',
      '佣金类型',
      '酬金项目',
      '费用类型',
      '业务名称',
      '业务类型',
      '项目',
      '类型',
    ],
    type: words(text(60)),
    hint: '含“终端补贴”“购机补贴”的只与合约机补贴匹配，含“酬金”“佣金”的只与酬金匹配',
  },
  period: {
    names: ['账期', '结算账期', '结算月份', '月份', '结算日期', '日期'],
    type: words(text(40)),
    hint: '内容完全相同的文件只导入一次，所以每月相同的分成需要账期来区分',
  },
} satisfies Fields;

const SUBSIDY = /(终端|购机|手机|合约机?)补贴/;
const COMMISSION = /酬金|佣金/;
const CLAWBACK = /扣回|扣罚|扣减|追回|冲减/;

function kindOf(item: string): CarrierClaimKind | undefined {
  if (SUBSIDY.test(item)) return 'subsidy';
  return COMMISSION.test(item) ? 'commission' : undefined;
}

function carrierOf({ partyId }: Run): string {
  if (!partyId) throw new Problem('invalid_input', { field: 'partyId' });
  return partyId;
}

type Listed = StatementRow & { row: number };

export const carrierStatement = kind({
  title: '运营商结算单',
  permission: 'balances.manage',
  fields,
  needs: [['mobile'], ['amount']],

  async plan(work, run, entries, findings) {
    const { id: carrierId } = await readCarrier(work, carrierOf(run));
    lockStatements(work, carrierId);

    const byNumber = new Map<string | number, Listed[]>();
    await forEachPolitely(entries, ({ row, mobile, amount, item = '', period }) => {
      if (amount === undefined) return findings.refuse(row, 'amount', 'missing');
      if (amount === 0) return findings.expect(row, 'unchanged');
      // Some statements list a clawback as a positive sum, and some pay an earlier one back so.
      if (amount > 0 && CLAWBACK.test(item))
        return findings.refuse(row, 'amount', 'clawback_sign', item);
      const name = [period, item].filter(Boolean).join(' ');
      const listed = byNumber.get(mobile ?? row) ?? [];
      listed.push({ row, mobile, amount, kind: kindOf(item), name });
      byNumber.set(mobile ?? row, listed);
    });

    const batches: StatedPart<Listed>[][] = [];
    for await (const numbers of inSlices([...byNumber.values()])) {
      const parts = await matchRows(work, carrierId, numbers.flat());
      for (const {
        row: { row, mobile = '' },
        claimId,
      } of parts) {
        findings.expect(row, claimId ? 'updated' : 'created');
        if (!claimId) findings.note(row, 'mobile', 'no_such_business', mobile);
      }
      batches.push(parts);
    }

    return async (progress) => {
      for (const [index, parts] of batches.entries()) {
        recordParts(work, { carrierId, importId: run.importId }, parts);
        await progress((index + 1) / batches.length);
      }
      return null;
    };
  },

  reverse: (work, run) => withdrawStatement(work, carrierOf(run), run.importId),
});
