import { MAX_TRADE_IN_PHOTOS, Problem, type Api, type ParsedInputOf } from '@phone-retail/core';
import { sealPhoto, type Photo } from '../catalog';
import { found, newId, type Command } from '../platform';
import { getTradeIn, lockOwnTradeIn, writeTradeIn } from './records';

/** Photos are the record of the phone's state when it was bought, so none is ever removed. */
export async function addPhoto(
  command: Command,
  { tradeInId }: { tradeInId: string },
  photo: Photo,
) {
  const tradeIn = await lockOwnTradeIn(command, tradeInId);
  if (tradeIn.photoIds.length >= MAX_TRADE_IN_PHOTOS) throw new Problem('too_many_photos');
  const id = newId();
  command.db.insert('tradeInPhotos', [{ id, ...sealPhoto(command, photo) }]);
  writeTradeIn(command, tradeIn, { photoIds: [...tradeIn.photoIds, id] });
  return { id };
}

export async function getPhoto(
  command: Command,
  { tradeInId, photoId, size }: ParsedInputOf<Api['getTradeInPhoto']>,
) {
  const { photoIds } = await getTradeIn(command, { tradeInId });
  if (!photoIds.includes(photoId)) throw new Problem('not_found');
  const photo = command.db.from('tradeInPhotos').select(size).where('id', '=', photoId);
  return {
    jpeg: command.services.vault.open(
      command.companyId,
      found(await photo.executeTakeFirst())[size],
    ) as string,
  };
}
