import {
  money,
  number,
  person,
  product,
  sheet,
  store,
  text,
  time,
  WIDE,
  yesOrNo,
  type ListSheets,
} from './columns';

export const priceProtectionSheets = {
  listPriceProtections: [
    sheet('价保', [
      text('供应商', (claim) => claim.supplierName, WIDE),
      text('型号', (claim) => claim.name, WIDE),
      time('截止时间', (claim) => claim.cutOffAt),
      number('台数', (claim) => claim.qty),
      money('每台降价', (claim) => claim.cut),
      money('价保金额', ({ cut, qty }) => cut && cut * qty),
      yesOrNo('已冲销', (claim) => claim.reversedAt !== null),
      person('经手人', (claim) => claim.createdBy),
      text('备注', (claim) => claim.note, WIDE),
    ]),
  ],
  getPriceProtection: [
    sheet('价保串码', [
      text('串码', (unit) => unit.imei),
      ...product(),
      store('门店', (unit) => unit.storeId),
      yesOrNo('已售出', (unit) => unit.sold),
    ]),
  ],
} satisfies Partial<ListSheets>;
