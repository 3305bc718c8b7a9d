import { LIMITS, normalizeCode, ProductFields, type RowFault } from '@phone-retail/core';
import { planProducts, upsertProducts, type ProductPlan, type ProductUpsert } from '../../catalog';
import { randomCode, type Work } from '../../platform';
import { count, price, words, yesOrNo } from '../cells';
import type { Findings } from '../findings';
import { kind, type Entry, type Fields } from '../kind';
import { forEachPolitely, inSlices } from '../slices';
import { nameKeyOf, namingField, productFinder, productNaming, stockFigures } from './goods';
import { bookOpening, reverseOpening, stockedTest, type OpeningLine } from './opening';
import { editOf, undoEdits, type ProductEdit } from './product-edits';

const { shape } = ProductFields;

const fields = {
  name: { ...productNaming.name, hint: '新商品必填' },
  sku: {
    ...productNaming.sku,
    hint: '编码相同的商品会被更新，空着的格子不改。不填则按条码或名称对应，新商品自动编码',
  },
  barcode: productNaming.barcode,
  category: {
    names: ['分类', '商品分类', '类别', '商品类别', '品类', '所属分类'],
    type: words(shape.category),
  },
  brand: { names: ['品牌', '商品品牌'], type: words(shape.brand) },
  model: { names: ['型号', '机型', '规格型号', '商品型号'], type: words(shape.model) },
  storage: productNaming.storage,
  color: productNaming.color,
  serialTracked: {
    names: [
      '串码管理',
      '是否串码管理',
      '串号管理',
      '是否串号',
      '是否串码',
      '序列号管理',
      '启用序列号',
      '是否序列号',
    ],
    type: yesOrNo,
    hint: '填“是”或“否”。不填时，分类为手机或平板的新商品按串码管理',
  },
  retailPrice: {
    names: [
      '零售价',
      '销售价',
      '售价',
      '零售价格',
      '销售价格',
      '建议零售价',
      '标价',
      '单价',
      '价格',
      'price',
    ],
    type: price,
    hint: '新商品必填，单位元',
  },
  memberPrice: { names: ['会员价', '会员价格'], type: price },
  floorPrice: { names: ['最低售价', '底价', '最低价', '限价', '最低限价'], type: price },
  wholesalePrice: { names: ['批发价', '批发价格'], type: price, permission: 'wholesale.view' },
  cost: stockFigures.cost,
  qty: {
    ...stockFigures.qty,
    hint: '配件的期初库存，入到上传时所在的门店。手机请用“期初库存”导入',
  },
  lowStock: {
    names: ['库存下限', '最低库存', '库存预警', '安全库存', '预警数量'],
    type: count(LIMITS.qty),
  },
  service: { names: ['服务项目', '是否服务'], type: yesOrNo, hint: '贴膜等不计库存的项目填“是”' },
  giftable: { names: ['可作赠品', '是否赠品', '赠品'], type: yesOrNo },
  active: { names: ['在售', '商品状态', '是否启用', '状态'], type: yesOrNo, hint: '不填即在售' },
} satisfies Fields;

const SOLD_BY_UNIT = /^(智能|功能|二手)?(手机|平板|平板电脑)$/;

interface Listed {
  row: number;
  qty: number;
  product: ProductUpsert;
}

/** Gives every row the SKU of the product that it means, or a new one. */
async function identify(work: Work, entries: Entry<typeof fields>[], findings: Findings) {
  const findProducts = await productFinder(work);
  const listed: Listed[] = [];
  await forEachPolitely(entries, (entry) => {
    const { row, qty = 0, ...given } = entry;
    const field = namingField(entry);
    const [known, namesake] = findProducts(entry);
    if (entry[field] === undefined) return findings.refuse(row, field, 'missing');
    if (namesake) return findings.refuse(row, field, 'product_ambiguous', namesake.name);
    const key = field === 'name' ? nameKeyOf(entry) : normalizeCode(entry[field]);
    if (findings.isRepeat(row, field, known?.id ?? field + key)) return;

    const sku = known?.sku ?? given.sku ?? `SP${randomCode(8)}`;
    const guessed = !known && { serialTracked: SOLD_BY_UNIT.test(given.category ?? '') };
    listed.push({ row, qty, product: { active: true, ...guessed, ...given, sku } });
  });
  return listed;
}

function faultOf({ code, field }: NonNullable<ProductPlan['refusal']>): RowFault {
  if (code === 'barcode_taken' || code === 'product_in_use') return code;
  return field === 'service' ? 'service_with_units' : 'missing';
}

export const products = kind({
  title: '商品',
  fields,
  needs: [['name', 'sku', 'barcode']],
  dependsOnStore: ({ qty }) => qty !== undefined,

  async plan(work, run, entries, findings) {
    const { storeId } = run;
    const listed = await identify(work, entries, findings);
    const rows = listed.map(({ product }) => product);
    const plans = await planProducts(work, rows);
    const isStocked = await stockedTest(work, [storeId]);

    const openingQty = new Map<string, number>();
    for (const [index, { after, outcome, refusal }] of plans.entries()) {
      const { row, qty, product } = listed[index] as Listed;
      findings.expect(row, outcome);
      if (refusal) findings.refuse(row, refusal.field, faultOf(refusal), after.barcode ?? '');
      if (refusal || qty === 0 || after.service) continue;

      if (after.serialTracked) findings.note(row, 'qty', 'stock_by_unit', after.name);
      else if (isStocked({ storeId, productId: after.id })) {
        findings.note(row, 'qty', 'already_stocked', after.name);
      } else {
        findings.expect(row, 'updated');
        findings.expectStock(qty, after.cost);
        if (product.cost === undefined && after.cost === 0)
          findings.note(row, 'cost', 'no_cost', after.name);
        openingQty.set(after.skuCode, qty);
      }
    }

    return async (progress) => {
      const share = rows.length / (rows.length + openingQty.size);
      const edits: ProductEdit[] = [];
      const opening: OpeningLine[] = [];
      let written = 0;
      for await (const slice of inSlices(rows)) {
        for (const saved of await upsertProducts(work, slice, run.userId)) {
          const { id: productId, skuCode, cost: unitCost } = saved.after;
          const qty = openingQty.get(skuCode);
          if (qty) opening.push({ storeId, supplierId: null, productId, qty, unitCost });
          if (saved.outcome !== 'unchanged') edits.push(editOf(saved));
        }
        written += slice.length;
        await progress((share * written) / rows.length);
      }
      const receiptIds = await bookOpening(work, run, opening, (booked) =>
        progress(share + booked * (1 - share)),
      );
      return { edits, receiptIds };
    };
  },

  async reverse(work, run, { edits, receiptIds }, reason) {
    await reverseOpening(work, run, receiptIds, reason);
    await undoEdits(work, run, edits);
  },
});
