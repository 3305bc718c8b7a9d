import { CATALOG_LIMITS, Problem, type Api, type ParsedInputOf } from '@phone-retail/core';
import { found, newId, type Work, openPicture } from '../platform';
import { lockProducts } from './products';
import type { ProductRow } from './tables';

/** A phone's 50-megapixel photo fits. */
const UPLOAD_LIMITS = { bytes: CATALOG_LIMITS.photoBytes, pixels: 64_000_000 };
/** The longer side of each size that is kept, in pixels. */
const SIDES = { picture: 1200, thumbnail: 240 };

export type Photo = Record<keyof typeof SIDES, string>;

/** Encodes an upload afresh in both sizes, which also drops where and when it was taken. */
export async function photoFromUpload(base64: string): Promise<Photo> {
  const image = await openPicture(Buffer.from(base64, 'base64'), UPLOAD_LIMITS);
  if (typeof image === 'string') {
    throw new Problem(image === 'not_an_image' ? 'photo_not_an_image' : 'photo_too_large');
  }
  const encode = async (side: number) => {
    const fitted = image.clone().resize(side, side, { fit: 'inside', withoutEnlargement: true });
    const jpeg = await fitted
      .jpeg()
      .toBuffer()
      .catch(() => null);
    if (!jpeg) throw new Problem('photo_not_an_image');
    return jpeg.toString('base64');
  };
  return { picture: await encode(SIDES.picture), thumbnail: await encode(SIDES.thumbnail) };
}

export const sealPhoto = ({ services, companyId }: Work, { thumbnail, picture }: Photo) => ({
  thumbnail: services.vault.seal(companyId, thumbnail),
  picture: services.vault.seal(companyId, picture),
});

const lockProduct = async (work: Work, id: string) => found((await lockProducts(work, [id]))[0]);

function setPhotos(work: Work, product: ProductRow, photoIds: string[]): ProductRow {
  work.db.send(work.db.update('products').set({ photoIds }).where('id', '=', product.id));
  work.changed('products', product.id);
  return { ...product, photoIds };
}

export async function addPhoto(work: Work, { productId }: { productId: string }, photo: Photo) {
  const product = await lockProduct(work, productId);
  if (product.photoIds.length >= CATALOG_LIMITS.photos) throw new Problem('too_many_photos');

  const id = newId();
  work.db.insert('productPhotos', [{ id, productId, ...sealPhoto(work, photo) }]);
  return setPhotos(work, product, [...product.photoIds, id]);
}

export async function removePhoto(work: Work, input: ParsedInputOf<Api['removeProductPhoto']>) {
  const product = await lockProduct(work, input.productId);
  if (!product.photoIds.includes(input.photoId)) throw new Problem('not_found');
  work.db.send(work.db.remove('productPhotos').where('id', '=', input.photoId));
  const kept = product.photoIds.filter((id) => id !== input.photoId);
  return setPhotos(work, product, kept);
}

export async function getPhoto(work: Work, input: ParsedInputOf<Api['getProductPhoto']>) {
  const photo = work.db.from('productPhotos').select(input.size).where('id', '=', input.photoId);
  const sealed = found(await photo.executeTakeFirst())[input.size];
  return { jpeg: work.services.vault.open(work.companyId, sealed) as string };
}
