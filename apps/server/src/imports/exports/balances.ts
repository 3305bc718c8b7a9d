import { AGE_LIMITS, type Debt } from '@phone-retail/core';
import { money, sheet, text, WIDE, type ListSheets } from './columns';

const PARTY_KINDS = {
  customer: '批发客户',
  subsidy_office: '国补',
  carrier: '运营商',
  supplier: '供应商',
  deposit: '订金',
  trade_in: '旧机回收',
};

const AGES = [
  ...AGE_LIMITS.map((limit, age) => `${(AGE_LIMITS[age - 1] ?? -1) + 1}–${limit} 天`),
  `${Math.max(...AGE_LIMITS)} 天以上`,
];

export const balanceSheets = {
  listDebts: [
    sheet('往来账', [
      text('往来单位', (debt) => debt.name, WIDE),
      text('类型', (debt) => PARTY_KINDS[debt.partyKind], 12),
      money('余额', (debt) => debt.amount),
      ...AGES.map((heading, age) => money<Debt>(heading, (debt) => debt.byAge[age])),
    ]),
  ],
} satisfies Partial<ListSheets>;
