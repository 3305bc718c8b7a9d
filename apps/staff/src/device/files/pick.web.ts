import type { NamedFile, PickOptions } from './contract';
import { refuseIfTooLarge } from './size';

function choose(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file' });
  return new Promise((resolve) => {
    input.oncancel = input.onchange = () => resolve(input.files?.[0]);
    input.click();
  });
}

export async function pickFile(options: PickOptions = {}): Promise<NamedFile | null> {
  const file = await choose();
  if (!file) return null;
  refuseIfTooLarge(file.size, options);
  return { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) };
}
