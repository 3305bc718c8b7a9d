import { Problem, ProductFields } from '@phone-retail/core';
import { sql } from 'kysely';
import {
  upsertProducts,
  type ProductPlan,
  type ProductRow,
  type ProductUpsert,
} from '../../catalog';
import { anyOf, type Work } from '../../platform';
import type { Run } from '../kind';
import { inSlices } from '../slices';

type Editable = keyof ProductFields;

/** What an import did to a product. It has no `changes` if the import created it. */
export interface ProductEdit {
  id: string;
  changes?: { field: Editable; was: unknown; became: unknown }[];
}

const EDITABLE = ProductFields.keyof().options;

export function editOf({ before, after }: ProductPlan): ProductEdit {
  if (!before) return { id: after.id };
  const changed = EDITABLE.filter((field) => before[field] !== after[field]);
  return {
    id: after.id,
    changes: changed.map((field) => ({ field, was: before[field], became: after[field] })),
  };
}

/** Products are never deleted, so a new one is archived. A field that has been edited since stays. */
function undone(product: ProductRow, { changes }: ProductEdit): ProductUpsert {
  if (!changes) return { sku: product.sku, active: false };
  const untouched = changes.filter(({ field, became }) => product[field] === became);
  return {
    sku: product.sku,
    ...Object.fromEntries(untouched.map(({ field, was }) => [field, was])),
  };
}

async function requireNoStock({ db }: Work, productIds: readonly string[]): Promise<void> {
  const held = await db
    .from('stockLevels')
    .innerJoin('products', 'products.id', 'productId')
    .select('name')
    .where('productId', '=', anyOf(productIds))
    .where(sql<boolean>`(qty, faulty, incoming) <> (0, 0, 0)`)
    .limit(1)
    .executeTakeFirst();
  if (held) throw new Problem('goods_have_moved', { subject: held.name });
}

export async function undoEdits(work: Work, { userId }: Run, all: readonly ProductEdit[]) {
  for await (const slice of inSlices(all)) {
    const edits = new Map(slice.map((edit) => [edit.id, edit]));
    const products = await work.db
      .from('products')
      .selectAll()
      .where('id', '=', anyOf([...edits.keys()]))
      .execute();
    const rows = products.map((product) => undone(product, edits.get(product.id) as ProductEdit));
    const archived = products.filter((_, index) => rows[index]?.active === false);
    await requireNoStock(
      work,
      archived.map(({ id }) => id),
    );
    await upsertProducts(work, rows, userId);
  }
}
