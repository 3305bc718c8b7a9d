import { api, type ImportKind } from '@phone-retail/core';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Shop } from './shop';

type Importer = Pick<Shop, 'owner' | 'storeA'>;

export const upload = ({ owner, storeA }: Importer, kind: ImportKind, file: string | Uint8Array) =>
  owner.call(api.createImport, {
    kind,
    storeId: storeA,
    fileName: '旧系统导出.csv',
    base64: Buffer.from(file).toString('base64'),
  });

/** Starts a draft, and gives it once it has stopped running. */
export async function finish({ owner }: Importer, { id: importId }: { id: string }) {
  await owner.call(api.startImport, { importId });
  for (;;) {
    const record = await owner.call(api.getImport, { importId });
    if (record.status !== 'running') return record;
    await sleep(20);
  }
}

export const importFile = async (shop: Importer, kind: ImportKind, file: string | Uint8Array) =>
  finish(shop, await upload(shop, kind, file));
