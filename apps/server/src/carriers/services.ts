import type { Api, ParsedInputOf } from '@phone-retail/core';
import { createProduct, updateProduct } from '../catalog';
import { found, randomCode, type Command, type Work } from '../platform';
import { readCarrier } from './carriers';

const CATEGORY = '运营商业务';

const allServices = ({ db }: Work) =>
  db
    .from('carrierServices')
    .innerJoin('products', (join) =>
      join
        .onRef('products.companyId', '=', 'carrierServices.companyId')
        .onRef('products.id', '=', 'productId'),
    )
    .innerJoin('carriers', (join) =>
      join
        .onRef('carriers.companyId', '=', 'carrierServices.companyId')
        .onRef('carriers.id', '=', 'carrierId'),
    )
    .selectAll('carrierServices')
    .select([
      'products.id',
      'products.name',
      'products.active',
      'retailPrice as price',
      'passThrough',
    ])
    .select('carriers.name as carrierName');

export async function listServices(
  work: Work,
  { carrierId }: ParsedInputOf<Api['listCarrierServices']>,
) {
  const all = allServices(work).orderBy('carrierId').orderBy('productId');
  const wanted = carrierId
    ? all.where('carrierId', '=', carrierId)
    : all.where('products.active', '=', true).where('carriers.active', '=', true);
  return { items: await wanted.execute(), nextCursor: null };
}

export async function saveService(
  command: Command,
  input: ParsedInputOf<Api['saveCarrierService']>,
) {
  const { carrierId, productId, name, price, passThrough, active, ...terms } = input;
  const { db } = command;
  db.lockName(productId);
  const carrier = await readCarrier(command, carrierId);
  const service = allServices(command).where('productId', '=', productId);

  const fields = { name, retailPrice: price, passThrough, active };
  if (await service.executeTakeFirst()) await updateProduct(command, { ...fields, productId });
  else {
    const made = {
      id: productId,
      sku: `YYS-${randomCode(6)}`,
      serialTracked: false,
      service: true,
    };
    await createProduct(command, { ...fields, ...made, brand: carrier.name, category: CATEGORY });
  }
  const { commissionEach = 0, commissionPct = 0 } = terms;
  db.send(
    db
      .insertInto('carrierServices')
      .values({ ...terms, commissionEach, commissionPct, carrierId, productId })
      .onConflict((conflict) =>
        conflict.columns(['companyId', 'productId']).doUpdateSet({ ...terms, carrierId }),
      ),
  );
  command.changed('carriers', carrierId);
  return found(await service.executeTakeFirst());
}
