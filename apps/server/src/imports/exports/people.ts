import { formatMoney } from '@phone-retail/core';
import { KINDS } from '../kinds';
import {
  money,
  number,
  person,
  sheet,
  store,
  text,
  time,
  WIDE,
  yesOrNo,
  type Column,
  type ItemOf,
  type ListSheets,
} from './columns';

const SOURCES = { counter: '到店', import: '导入', poster: '海报', wechat: '微信', mall: '商城' };
const CONSENTS = { not_asked: '未询问', given: '同意', withdrawn: '已拒绝' };
const POINT_KINDS = { earned: '消费获得', spent: '抵扣', adjusted: '调整', merged: '合并客户' };
const COUPON_STATUSES = { issued: '未使用', redeemed: '已使用', expired: '已过期' };
const APPROVAL_TYPES = {
  discount: '优惠',
  credit: '超额挂账',
  refund: '退款',
  deposit_refund: '退订金',
  trade_in: '旧机回收',
  transfer: '调拨',
  transfer_loss: '在途报损',
  stocktake: '盘点',
  adjustment: '库存调整',
};
const APPROVAL_STATUSES = {
  pending: '待审批',
  approved: '已同意',
  rejected: '已驳回',
  withdrawn: '已撤回',
};
const IMPORT_STATUSES = { draft: '未导入', running: '导入中', done: '已导入', reversed: '已撤销' };

type Terms = Pick<
  ItemOf<'listCoupons'>,
  'name' | 'type' | 'value' | 'minSpend' | 'validFrom' | 'validTo'
>;

const termColumns: Column<Terms>[] = [
  text('名称', (terms) => terms.name, WIDE),
  text('优惠', ({ type, value }) => (type === 'fixed' ? formatMoney(value) : `${value}%`), 12),
  money('最低消费', (terms) => terms.minSpend),
  text('生效日期', (terms) => terms.validFrom, 12),
  text('截止日期', (terms) => terms.validTo, 12),
];

export const peopleSheets = {
  exportCustomers: [
    sheet('客户通讯录', [
      text('姓名', (customer) => customer.name),
      text('手机号', (customer) => customer.phone),
      yesOrNo('会员', (customer) => customer.member),
      number('积分', (customer) => customer.points),
      text('来源', (customer) => SOURCES[customer.source], 10),
      text('接收营销信息', (customer) => CONSENTS[customer.consent], 14),
      time('建档时间', (customer) => customer.createdAt),
      text('备注', (customer) => customer.note, WIDE),
    ]),
  ],
  listPoints: [
    sheet('积分明细', [
      time('时间', (entry) => entry.at),
      text('类型', (entry) => POINT_KINDS[entry.kind], 12),
      number('积分', (entry) => entry.points),
      text('备注', (entry) => entry.note, WIDE),
    ]),
  ],
  listCampaigns: [
    sheet('优惠券活动', [
      ...termColumns,
      number('总量', (campaign) => campaign.totalQty),
      number('已发放', (campaign) => campaign.issuedQty),
      number('已领取', (campaign) => campaign.claimedQty),
      number('已使用', (campaign) => campaign.redeemedQty),
      number('已过期', (campaign) => campaign.expiredQty),
      money('带来销售额', (campaign) => campaign.broughtIn),
      yesOrNo('已停止', (campaign) => campaign.stopped),
    ]),
  ],
  listCoupons: [
    sheet('优惠券', [
      ...termColumns,
      text('券码', (coupon) => coupon.code),
      text('状态', (coupon) => COUPON_STATUSES[coupon.status], 10),
      time('发放时间', (coupon) => coupon.createdAt),
    ]),
  ],
  listThreads: [
    sheet('客户会话', [
      text('客户', (thread) => thread.customerName),
      store('门店', (thread) => thread.storeId),
      time('最后消息时间', (thread) => thread.lastAt),
      text('最后消息', (thread) => thread.lastText, WIDE),
      number('未读', (thread) => thread.unread),
    ]),
  ],
  listGrowth: [
    sheet('客户增长', [
      text('来源', (growth) => SOURCES[growth.source], 10),
      store('门店', (growth) => growth.storeId),
      person('员工', (growth) => growth.userId),
      number('新客户', (growth) => growth.joined),
      number('关注', (growth) => growth.followed),
      number('取消关注', (growth) => growth.unfollowed),
    ]),
  ],
  listApprovals: [
    sheet('审批', [
      time('申请时间', (approval) => approval.at),
      text('类型', (approval) => APPROVAL_TYPES[approval.type], 12),
      text('单号', ({ detail }) => (detail.type === 'refund' ? detail.orderNumber : detail.number)),
      store('门店', (approval) => approval.storeId),
      person('申请人', (approval) => approval.requesterId),
      text('状态', (approval) => APPROVAL_STATUSES[approval.status], 10),
      person('审批人', (approval) => approval.approverId),
      time('审批时间', (approval) => approval.decidedAt),
      text('审批意见', (approval) => approval.note, WIDE),
    ]),
  ],
  listUsers: [
    sheet('员工', [
      text('工号', (user) => user.staffNo, 10),
      text('姓名', (user) => user.name, 12),
      text('手机号', (user) => user.phone),
      text('角色', (user, names) => names.role(user.roleId), 12),
      text('门店', (user, names) => user.storeIds.map(names.store).join('、'), WIDE),
      yesOrNo('启用', (user) => user.active),
    ]),
  ],
  listStores: [
    sheet('门店', [
      text('门店名称', (item) => item.name),
      text('地址', (item) => item.address, WIDE),
      text('电话', (item) => item.phone),
      yesOrNo('启用', (item) => item.active),
    ]),
  ],
  listDevices: [
    sheet('设备', [
      text('名称', (device) => device.name, WIDE),
      text('单号前缀', (device) => device.receiptPrefix, 10),
      text('使用人', (device, names) => device.userIds.map(names.person).join('、'), WIDE),
      time('登记时间', (device) => device.registeredAt),
    ]),
  ],
  listImports: [
    sheet('导入记录', [
      time('时间', (record) => record.createdAt),
      text('内容', (record) => KINDS[record.kind].title, 12),
      text('文件', (record) => record.fileName, WIDE),
      text('状态', (record) => IMPORT_STATUSES[record.status], 10),
      number('新增', ({ counts }) => counts.created),
      number('更新', ({ counts }) => counts.updated),
      number('不变', ({ counts }) => counts.unchanged),
      person('操作人', (record) => record.createdBy),
    ]),
  ],
} satisfies Partial<ListSheets>;
