import { ACCOUNT_ENTRY_NAMES, METHOD_NAMES } from '@phone-retail/core';
import {
  money,
  number,
  person,
  sheet,
  text,
  time,
  WIDE,
  yesOrNo,
  type ListSheets,
} from './columns';

const CLAIM_KINDS = { commission: '酬金', subsidy: '合约机补贴' };
const CLAIM_STATUSES = { awaited: '待结算', short: '少结', over: '多结', matched: '一致' };
const CARRIER_ENTRY_KINDS = {
  ...CLAIM_KINDS,
  collected: '代收款',
  difference: '结算差额',
  received: '收到运营商付款',
  remitted: '缴款或预存',
  opening_claim: '期初应收',
  opening_debt: '期初应缴',
  reversal: '冲销',
};

/** The running accounts of trade customers and carriers. */
export const accountSheets = {
  listTradeAccounts: [
    sheet('批发客户', [
      text('客户名称', (account) => account.name, WIDE),
      money('信用额度', (account) => account.creditLimit),
      number('账期（天）', (account) => account.termDays),
      money('欠款', (account) => account.owed),
      money('其中逾期', (account) => account.overdue),
      yesOrNo('启用', (account) => account.active),
    ]),
  ],
  listAccountEntries: [
    sheet('客户往来明细', [
      time('时间', (entry) => entry.happenedAt),
      text('类型', (entry) => ACCOUNT_ENTRY_NAMES[entry.kind], 12),
      text('单号', (entry) => entry.orderNumber),
      text('到期日', (entry) => entry.dueOn, 12),
      text('方式', ({ method }) => method && METHOD_NAMES[method], 10),
      money('欠款增减', (entry) => entry.amount),
      yesOrNo('已冲销', (entry) => entry.reversed),
      person('经手人', (entry) => entry.recordedBy),
      text('备注', (entry) => entry.note, WIDE),
    ]),
  ],
  listCarrierClaims: [
    sheet('运营商业务', [
      time('时间', (claim) => claim.at),
      text('单号', (claim) => claim.orderNumber),
      text('手机号码', (claim) => claim.mobile),
      text('业务', (claim) => claim.name, WIDE),
      text('类型', (claim) => CLAIM_KINDS[claim.kind], 12),
      money('代收款', (claim) => claim.collected),
      money('应结', (claim) => claim.expected),
      money('运营商已列', (claim) => claim.stated),
      money('差额', (claim) => claim.stated - claim.expected),
      text('状态', (claim) => CLAIM_STATUSES[claim.status], 10),
    ]),
  ],
  listCarrierEntries: [
    sheet('运营商往来明细', [
      time('时间', (entry) => entry.happenedAt),
      text('类型', (entry) => CARRIER_ENTRY_KINDS[entry.kind]),
      text('单号', (entry) => entry.orderNumber),
      money('应收增减', (entry) => entry.amount),
      yesOrNo('已冲销', (entry) => entry.reversed),
      person('经手人', (entry) => entry.recordedBy),
      text('备注', (entry) => entry.note, WIDE),
    ]),
  ],
} satisfies Partial<ListSheets>;
