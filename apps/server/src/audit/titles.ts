import type { Api } from '@phone-retail/core';

type Write = { [Name in keyof Api]: Api[Name]['method'] extends 'GET' ? never : Name }[keyof Api];

/**
 * What the log calls each write. The compiler asks for a line here with every new route.
 * Null hides one that is sent like a write, and changes nothing that anyone would look for.
 */
const TITLES: Partial<Record<Write | 'issueInvoiceByBuyer', string | null>> = {
  createCompany: '创建公司',
  signIn: '登录',
  refreshSession: null,
  recoverOwner: '用恢复码重设密码',
  switchUser: '切换用户',
  signOut: '退出登录',
  changePassword: '修改密码',
  setPin: '设置 PIN',
  renewRecoveryCode: '更换恢复码',
  createStore: '新增门店',
  updateStore: '修改门店',
  createRole: '新增角色',
  updateRole: '修改角色权限',
  deleteRole: '删除角色',
  createUser: '新增员工',
  updateUser: '修改员工',
  resetPassword: '重置员工密码',
  revokeDevice: '注销设备',

  createProduct: '新增商品',
  updateProduct: '修改商品',
  createProductSet: '批量新增商品',
  changePrices: '批量调价',
  archiveProducts: '停用商品',
  addProductPhoto: '添加商品图片',
  removeProductPhoto: '删除商品图片',

  decideApproval: '审批',
  decideApprovalByPin: '现场 PIN 审批',
  addRobot: '添加群机器人',
  testRobot: '测试群机器人',
  removeRobot: '删除群机器人',

  cancelPayment: '撤销收款',
  saveAlipayAccount: '设置支付宝收款',
  saveWechatAccount: '设置微信收款',
  saveTerminalAccount: '设置刷卡终端',
  testPaymentAccount: '测试收款账户',
  retirePaymentAccount: '停用收款账户',

  createOrder: '开单',
  saveOrder: '保存订单',
  payOrder: '收款',
  voidOrder: '作废订单',
  deleteDraft: '删除挂单',
  correctOrder: '更正订单',
  uploadSale: '上传离线销售',
  uploadPayment: '上传离线收款',
  uploadDraft: '上传离线挂单',
  settleFlag: '处理异常单',
  createRefund: '退换货',
  refundEarlierSale: '启用前销售退货',
  retryRefund: '重试退款',

  savePrintTemplate: '保存小票模板',
  deletePrintTemplate: '删除小票模板',
  convertLogo: null,
  savePrinter: '保存打印机',
  deletePrinter: '删除打印机',
  print: '打印',
  noteReceiptPrint: '打印小票',
  offerRelayPairing: '生成打印中继配对码',
  pairRelay: '配对打印中继',
  unpairRelay: '解除打印中继',

  saveInvoiceAccount: '设置电子发票',
  testInvoiceAccount: '测试开票账户',
  retireInvoiceAccount: '停用电子发票',
  saveCategoryTax: '设置分类税率',
  issueInvoice: '开具发票',
  issueInvoiceByBuyer: '顾客自助开票',
  retryInvoice: '重试开票',
  correctInvoice: '红冲发票',

  setShiftFloat: '登记备用金',
  moveCash: '存取现金',
  closeShift: '交班',
  correctShiftCount: '更正交班现金',
  uploadBill: '上传对账单',
  collectBills: '获取全部对账单',
  fetchBill: '获取对账单',
  settleBillDifference: '处理对账差异',

  receiveStock: '入库',
  returnToSupplier: '退货给供应商',
  correctReceiptLine: '更正入库明细',
  correctReceiptSupplier: '更正入库供应商',
  reverseStockReceipt: '撤销入库或退货单',
  createSupplier: '新增供应商',
  updateSupplier: '修改供应商',
  settleWithSupplier: '登记供应商往来',
  reverseSettlement: '冲销供应商往来',

  createTransfer: '发起调拨',
  cancelTransfer: '取消调拨',
  dispatchTransfer: '调拨发货',
  receiveTransfer: '调拨收货',
  recallTransfer: '召回调拨',
  writeOffTransfer: '在途报损',
  createAdjustment: '库存调整',
  cancelAdjustment: '撤回库存调整',
  openStocktake: '开始盘点',
  uploadCount: '录入盘点数量',
  submitStocktake: '提交盘点',
  reopenStocktake: '继续盘点',
  cancelStocktake: '取消盘点',

  createImport: '上传导入文件',
  layOutImport: '调整导入的列',
  startImport: '导入',
  discardImport: '放弃导入',
  reverseImport: '撤销导入',
  exportList: '导出 Excel',
  createDownload: '下载全部数据',

  createCustomer: '新增客户',
  uploadCustomer: '上传离线客户',
  updateCustomer: '修改客户',
  mergeCustomer: '合并客户',
  eraseCustomer: '删除客户资料',
  adjustPoints: '调整积分',
  savePointsRule: '设置积分规则',
  createTag: '新增标签',
  updateTag: '修改标签',
  deleteTag: '删除标签',
  assignTag: '给客户打标签',
  countCustomers: null,

  createCampaign: '新建优惠券活动',
  updateCampaign: '修改优惠券活动',
  issueCoupon: '发优惠券',
  issueToAudience: '按标签发优惠券',
  sendMessage: '给客户发消息',
  markThreadRead: null,
  saveQuickReplies: '设置快捷回复',
  saveOfficialAccount: '设置公众号',
  saveMiniProgram: '设置小程序',
  testWechatApp: '测试微信接入',
  saveMallSettings: '设置商城',
  publishProducts: '商城上下架',
  createFollowCode: null,
  createMallPass: '生成客户的商城登录码',

  saveSubsidyScheme: '设置国补方案',
  enterSubsidyVoucher: '录入国补核销单',
  correctSubsidyVoucher: '更正国补核销单',
  addSubsidyPhoto: '上传国补资料',
  removeSubsidyPhoto: '删除国补资料',
  stepSubsidyClaims: '登记国补进度',
  fileSubsidyBatch: '生成国补申报批次',
  exportSubsidyPhotos: '导出国补照片',
  takeDeposit: '收订金',
  changeDeposit: '修改订金单',
  refundDeposit: '退订金',
  retryDepositRefund: '重试退订金',

  setTarget: '设置销售目标',
  createCommissionRule: '新增提成规则',
  endCommissionRule: '修改提成规则截止日期',
  deleteCommissionRule: '删除提成规则',
  closeCommissionMonth: '提成月结',
  createTasks: '布置任务',
  updateTask: '更新任务',
  uploadTaskUpdate: '更新任务',
  deleteTask: '删除任务',
};

const titles = new Map(Object.entries(TITLES));

const actionsWhere = (matches: (title: string | null) => boolean) =>
  [...titles].filter(([, title]) => matches(title)).map(([action]) => action);

export const QUIET_ACTIONS = actionsWhere((title) => title === null);

export const actionsTitled = (part: string) =>
  actionsWhere((title) => title?.toLowerCase().includes(part.toLowerCase()) ?? false);

/** A route that has since been removed keeps its bare name. */
export const titleOf = (action: string): string => titles.get(action) ?? action;
