import {
  can,
  DONE,
  EVIDENCE_TITLES,
  Problem,
  SUBSIDY_LIMITS,
  type Api,
  type Download,
  type ParsedInputOf,
} from '@phone-retail/core';
import { zipSync } from 'fflate';
import type { Photo } from '../catalog';
import { anyOf, found, newId, type Command, type Work } from '../platform';
import { readClaims } from './reading';
import { loadOwnClaim, lockAmendableClaim, requireOwn } from './records';

const photosOf = ({ db }: Work, claimIds: readonly string[]) =>
  db.from('subsidyPhotos').where('claimId', '=', anyOf(claimIds));

const unseal = ({ services, companyId }: Work, sealed: Buffer) =>
  services.vault.open(companyId, sealed) as string;

export async function addPhoto(
  command: Command,
  { claimId, kind }: ParsedInputOf<Api['addSubsidyPhoto']>,
  { thumbnail, picture }: Photo,
) {
  const { storeId } = await lockAmendableClaim(command, claimId);
  const earlier = await photosOf(command, [claimId]).select('id').execute();
  if (earlier.length >= SUBSIDY_LIMITS.photosPerClaim) throw new Problem('claim_photos_full');

  const id = newId();
  const seal = (jpeg: string) => command.services.vault.seal(command.companyId, jpeg);
  const sealed = { thumbnail: seal(thumbnail), picture: seal(picture) };
  command.db.insert('subsidyPhotos', [
    { id, claimId, kind, ...sealed, addedBy: command.actor.userId },
  ]);
  command.changed('subsidies', claimId, storeId);
  return { id };
}

export async function getPhoto(
  command: Command,
  { claimId, photoId, size }: ParsedInputOf<Api['getSubsidyPhoto']>,
) {
  await loadOwnClaim(command, claimId);
  const photo = photosOf(command, [claimId]).select(size).where('id', '=', photoId);
  return { jpeg: unseal(command, found(await photo.executeTakeFirst())[size]) };
}

export async function removePhoto(
  command: Command,
  { claimId, photoId }: ParsedInputOf<Api['removeSubsidyPhoto']>,
) {
  const { db, actor } = command;
  const { storeId } = await lockAmendableClaim(command, claimId);
  const photo = photosOf(command, [claimId]).select('addedBy').where('id', '=', photoId);
  const { addedBy } = found(await photo.executeTakeFirst());
  if (addedBy !== actor.userId && !can(actor, 'subsidies.claim')) throw new Problem('forbidden');
  db.send(db.remove('subsidyPhotos').where('id', '=', photoId));
  command.changed('subsidies', claimId, storeId);
  return DONE;
}

/** A voucher number is typed text, and must not name a path. */
const asFileName = (text: string) => text.replace(/[^\w-]/g, '_');

export async function exportPhotos(
  command: Command,
  { claimIds }: ParsedInputOf<Api['exportSubsidyPhotos']>,
): Promise<Download> {
  const claims = requireOwn(command, claimIds, await readClaims(command, claimIds));
  const photos = await photosOf(command, claimIds)
    .select(['claimId', 'kind', 'picture'])
    .orderBy('id')
    .execute();

  const files = claims.flatMap(({ id, orderNumber, voucherNumber }) =>
    photos
      .filter(({ claimId }) => claimId === id)
      .map(({ kind, picture }, index): [string, Uint8Array] => [
        `${orderNumber} ${asFileName(voucherNumber)}/${index + 1} ${EVIDENCE_TITLES[kind]}.jpg`,
        Buffer.from(unseal(command, picture), 'base64'),
      ]),
  );
  const zip = Buffer.from(zipSync(Object.fromEntries(files), { level: 0 }));
  return {
    fileName: `国补凭证 ${found(claims[0]).orderNumber}.zip`,
    base64: zip.toString('base64'),
  };
}
