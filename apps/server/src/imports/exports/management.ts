import { formatMoney, RATE_PER_PERCENT } from '@phone-retail/core';
import { money, number, person, sheet, store, text, time, WIDE, type ListSheets } from './columns';

const TASK_STATUSES = { todo: '待办', doing: '进行中', done: '已完成' };
const SCOPES = { product: '商品', brand: '品牌', category: '分类' };
const BASES = { each: '按件', sales: '按销售额', profit: '按毛利' };

export const managementSheets = {
  listTasks: [
    sheet('任务', [
      text('任务', (task) => task.title, WIDE),
      store('门店', (task) => task.storeId),
      person('负责人', (task) => task.assigneeId),
      text('截止日期', (task) => task.dueDate, 12),
      text('状态', (task) => TASK_STATUSES[task.status], 10),
      number('进度（%）', (task) => task.progress),
      person('布置人', (task) => task.createdBy),
      time('布置时间', (task) => task.createdAt),
      text('说明', (task) => task.detail, WIDE),
    ]),
  ],
  listCommissionRules: [
    sheet('提成规则', [
      text('适用范围', (rule) => SCOPES[rule.appliesTo], 10),
      text('适用对象', ({ subject }, names) => names.product(subject)?.name ?? subject, WIDE),
      text('计算方式', (rule) => BASES[rule.basis], 12),
      text(
        '提成',
        ({ basis, rate }) => (basis === 'each' ? formatMoney(rate) : `${rate / RATE_PER_PERCENT}%`),
        12,
      ),
      text('生效日期', (rule) => rule.validFrom, 12),
      text('截止日期', (rule) => rule.validTo, 12),
    ]),
  ],
  listEarners: [
    sheet('提成', [
      text('员工', (earner) => earner.name, 12),
      money('提成', (earner) => earner.amount),
      money('其中按毛利', (earner) => earner.fromProfit),
      text(
        '备注',
        ({ fromProfit }) => (fromProfit === null ? '按毛利的提成在月结后计入' : null),
        WIDE,
      ),
    ]),
  ],
  listCommissionLines: [
    sheet('提成明细', [
      text('销售日期', (line) => line.soldOn, 12),
      text('单号', (line) => line.orderNumber),
      text('商品名称', (line) => line.name, WIDE),
      money('提成', (line) => line.amount),
    ]),
  ],
  listAudit: [
    sheet('操作日志', [
      time('时间', (entry) => entry.at),
      person('操作人', (entry) => entry.userId),
      text('操作', (entry) => entry.title),
      text('对象', (entry) => entry.subject, WIDE),
      text('设备', (entry) => entry.deviceName),
      text(
        '详情',
        ({ details, abridged }) =>
          details.map((detail) => `${detail.label}：${detail.text}`).join('；') +
          (abridged ? '…' : ''),
        2 * WIDE,
      ),
    ]),
  ],
} satisfies Partial<ListSheets>;
