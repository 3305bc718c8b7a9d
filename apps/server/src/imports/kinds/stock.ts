import {
  codesOf,
  dayOf,
  normalizeCode,
  SupplierFields,
  type RowFault,
  type UnitCodes,
} from '@phone-retail/core';
import { anyOf, type Work } from '../../platform';
import { day, imei, imeis, serialNumber, words } from '../cells';
import type { Findings } from '../findings';
import { kind, type Entry, type Fields, type Run } from '../kind';
import { forEachPolitely, inSlices } from '../slices';
import {
  namingField,
  productFinder,
  productNaming,
  stockFigures,
  type KnownProduct,
} from './goods';
import { bookOpening, reverseOpening, stockedTest, type OpeningLine } from './opening';

const name = words(SupplierFields.shape.name);

const fields = {
  store: {
    names: ['门店', '门店名称', '所在门店', '店铺', '仓库', '仓库名称', '所在仓库'],
    type: name,
    hint: '与“门店”设置里的名称一致。不填则入到上传时所在的门店',
  },
  ...productNaming,
  name: { ...productNaming.name, hint: '商品编码、条码、商品名称至少填一个。请先导入商品' },
  imei: {
    names: [
      '串码',
      'IMEI',
      'IMEI1',
      '串码1',
      '串号',
      '串号1',
      'IMEI码',
      'IMEI号',
      '手机串号',
      '主串号',
      'MEID',
    ],
    type: imeis,
    hint: '手机一台一行。从别处粘贴时请选“只粘贴文本”，以免变成 8.69999E+14',
  },
  imei2: { names: ['串码2', 'IMEI2', '串号2', '副串号', '辅助串号'], type: imei },
  sn: { names: ['序列号', 'SN', 'SN码', 'SN号', '机身号'], type: serialNumber },
  qty: { ...stockFigures.qty, hint: '配件必填。有串码的行可以不填' },
  cost: {
    ...stockFigures.cost,
    names: [...stockFigures.cost.names, '单价'],
    hint: '每件的成本，单位元。不填则用商品的进货价',
  },
  supplier: {
    names: ['供应商', '供应商名称', '供货商'],
    type: name,
    hint: '选填。请先导入供应商。期初库存不产生应付款',
  },
  receivedOn: {
    names: ['入库日期', '入库时间', '进货日期', '采购日期'],
    type: day,
    hint: '选填，如 2026-11-03。手机的库龄从这天算起',
  },
} satisfies Fields;

type StockEntry = Entry<typeof fields>;

/** A line that the file asks for, before it is held against the books. */
type Asked = OpeningLine & { row: number; name: string; lacksCost: boolean };

class Refusal {
  constructor(
    readonly field: keyof typeof fields,
    readonly code: RowFault,
    readonly subject = '',
  ) {}
}

async function idsByName(named: Promise<{ id: string; name: string }[]>) {
  const ids = new Map((await named).map(({ id, name }) => [normalizeCode(name), id]));
  return (name: string) => ids.get(normalizeCode(name));
}

/** The units of a row. Several IMEIs in a cell need their count beside them, or may be one dual-SIM phone. */
function unitsOf({ imei = [], imei2, sn, qty }: StockEntry): UnitCodes[] | undefined {
  if (imei.length <= 1) {
    // Makers' lists often repeat the IMEI as the serial number.
    const [first] = imei;
    const unit = {
      imei: first,
      imei2: imei2 === first ? null : imei2,
      sn: sn === first ? null : sn,
    };
    return codesOf(unit).length > 0 ? [unit] : [];
  }
  if (imei2 !== undefined || sn !== undefined) return undefined;
  if (qty === 1 && imei.length === 2) return [{ imei: imei[0], imei2: imei[1] }];
  return qty === imei.length ? imei.map((code) => ({ imei: code })) : undefined;
}

function goodsOf(entry: StockEntry, product: KnownProduct, receivedAt: string | undefined) {
  const { qty } = entry;
  const units = unitsOf(entry);
  if (!units) return new Refusal('qty', 'unit_count_mismatch');
  if (qty === 0) return [];
  if (product.service) return new Refusal(namingField(entry), 'not_stocked', product.name);
  if (!product.serialTracked) {
    if (units.length > 0) return new Refusal('imei', 'not_serial_tracked', product.name);
    return qty === undefined ? new Refusal('qty', 'missing') : [{ qty, units: undefined }];
  }
  if (units.length === 0) return new Refusal('imei', 'unit_required', product.name);
  if (qty !== undefined && qty !== units.length) {
    return new Refusal('qty', 'unit_count_mismatch');
  }
  return units.map(({ imei, imei2, sn }): Pick<OpeningLine, 'qty' | 'units'> => ({
    qty: 1,
    units: [{ imei, imei2, sn, receivedAt }],
  }));
}

/** Gives a way to turn a row's names into records. */
async function lineReader(work: Work, run: Run) {
  const { db } = work;
  const stores = db.from('stores').select(['id', 'name']).where('id', '=', anyOf(run.storeIds));
  const findStore = await idsByName(stores.execute());
  const findSupplier = await idsByName(db.from('suppliers').select(['id', 'name']).execute());
  const findProducts = await productFinder(work);
  const today = dayOf(work.now, run.timeZone);

  return (entry: StockEntry): Asked[] | Refusal => {
    const { row, store, supplier, receivedOn = today } = entry;
    const storeId = store === undefined ? run.storeId : findStore(store);
    if (!storeId) return new Refusal('store', 'store_unknown', store);
    const supplierId = supplier === undefined ? null : findSupplier(supplier);
    if (supplierId === undefined) return new Refusal('supplier', 'supplier_unknown', supplier);
    if (receivedOn > today) return new Refusal('receivedOn', 'out_of_range', receivedOn);

    const field = namingField(entry);
    const [product, namesake] = findProducts(entry);
    if (entry[field] === undefined) return new Refusal(field, 'missing');
    if (!product) return new Refusal(field, 'product_unknown', entry[field]);
    if (namesake) return new Refusal(field, 'product_ambiguous', product.name);

    // Midnight UTC is eight in the morning in China, on the same day.
    const goods = goodsOf(
      entry,
      product,
      receivedOn < today ? `${receivedOn}T00:00:00.000Z` : undefined,
    );
    if (goods instanceof Refusal) return goods;
    const { id: productId, name, cost } = product;
    const unitCost = entry.cost ?? cost;
    return goods.map(({ qty, units }) => ({
      row,
      name,
      storeId,
      supplierId,
      productId,
      unitCost,
      lacksCost: entry.cost === undefined && cost === 0,
      qty,
      units,
    }));
  };
}

const codesOn = ({ units }: OpeningLine) => (units ? codesOf(units[0]) : []);

async function unitsOnFile({ db }: Work, lines: readonly OpeningLine[]) {
  const rows = await db
    .from('unitCodes')
    .innerJoin('units', (join) =>
      join.onRef('units.id', '=', 'unitId').onRef('units.companyId', '=', 'unitCodes.companyId'),
    )
    .select(['code', 'unitId', 'productId'])
    .where('code', '=', anyOf(lines.flatMap(codesOn)))
    .execute();
  return new Map(rows.map((row) => [row.code, row]));
}

/** A unit that is on file stays as it is, wherever it has gone since: a sold phone never comes back. */
function isNewUnit(
  line: Asked,
  onFile: Awaited<ReturnType<typeof unitsOnFile>>,
  findings: Findings,
) {
  const codes = codesOn(line);
  if (codes.some((code) => findings.isRepeat(line.row, 'imei', code))) return false;
  const known = codes.flatMap((code) => onFile.get(code) ?? []);
  const conflict = known.find(
    ({ productId, unitId }) => productId !== line.productId || unitId !== known[0]?.unitId,
  );
  if (conflict) findings.refuse(line.row, 'imei', 'unit_conflict', conflict.code);
  return known.length === 0;
}

async function arrivingLines(work: Work, run: Run, entries: StockEntry[], findings: Findings) {
  const linesOf = await lineReader(work, run);
  const asked: Asked[] = [];
  await forEachPolitely(entries, (entry) => {
    const lines = linesOf(entry);
    findings.expect(entry.row, 'unchanged');
    if (lines instanceof Refusal)
      findings.refuse(entry.row, lines.field, lines.code, lines.subject);
    else asked.push(...lines);
  });

  const isStocked = await stockedTest(work, run.storeIds);
  function isNewQuantity(line: Asked) {
    if (findings.isRepeat(line.row, 'qty', line.storeId + line.productId)) return false;
    if (isStocked(line)) findings.note(line.row, 'qty', 'already_stocked', line.name);
    return !isStocked(line);
  }

  const arriving: Asked[] = [];
  for await (const slice of inSlices(asked)) {
    const onFile = await unitsOnFile(work, slice);
    for (const line of slice) {
      if (!(line.units ? isNewUnit(line, onFile, findings) : isNewQuantity(line))) continue;
      findings.expect(line.row, 'created');
      findings.expectStock(line.qty, line.unitCost);
      if (line.lacksCost) findings.note(line.row, 'cost', 'no_cost', line.name);
      arriving.push(line);
    }
  }
  return arriving;
}

export const stock = kind({
  title: '期初库存',
  fields,
  needs: [
    ['sku', 'barcode', 'name'],
    ['imei', 'sn', 'qty'],
  ],
  dependsOnStore: ({ store }) => store === undefined,

  async plan(work, run, entries, findings) {
    const arriving = await arrivingLines(work, run, entries, findings);
    return (progress) => bookOpening(work, run, arriving, progress);
  },

  reverse: reverseOpening,
});
