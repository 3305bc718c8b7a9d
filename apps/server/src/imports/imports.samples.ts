import type { Samples, World } from '../testing/samples';
import { importFile, upload } from '../testing/imports';

const priceList = ({ unique }: World) => `商品名称,零售价\n手机壳 ${unique()},29.90\n`;

const draft = async (world: World) => ({
  importId: (await upload(world, 'products', priceList(world))).id,
});

export default {
  getImportTemplate: () => ({ kind: 'products' }),
  createImport: (world) => ({
    kind: 'products',
    storeId: world.storeA,
    fileName: '商品.csv',
    base64: Buffer.from(priceList(world)).toString('base64'),
  }),
  listImports: (world) => importFile(world, 'products', priceList(world)).then(() => ({})),
  getImport: draft,
  layOutImport: draft,
  startImport: draft,
  discardImport: draft,
  reverseImport: async (world) => ({
    importId: (await importFile(world, 'products', priceList(world))).id,
    reason: '导错了文件',
  }),
  exportList: () => ({ list: 'listProducts' }),
} satisfies Samples;
