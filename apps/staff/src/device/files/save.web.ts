import { MINUTE } from '@phone-retail/core';
import type { NamedFile } from './contract';

/** Downloads it. */
export function saveFile({ name, bytes }: NamedFile): Promise<void> {
  const blob = new Blob([bytes as Uint8Array<ArrayBuffer>], { type: 'application/octet-stream' });
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  return Promise.resolve();
}
