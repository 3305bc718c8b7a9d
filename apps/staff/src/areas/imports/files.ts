import {
  api,
  IMPORT_LIMITS,
  isProblem,
  MINUTE,
  Problem,
  type Download,
  type ExportedList,
  type ImportKind,
} from '@phone-retail/core';
import { fromByteArray, toByteArray } from 'base64-js';
import { command, till } from '@/data';
import { pickFile, saveFile } from '@/device/files';

/** For the calls that read or write a whole file. */
export const PATIENTLY = { deadlineMs: 3 * MINUTE };

export const saveDownload = ({ fileName, base64 }: Download) =>
  saveFile({ name: fileName, bytes: toByteArray(base64) });

export const saveTemplate = (kind: ImportKind) =>
  till.account.call(api.getImportTemplate, { kind }).then(saveDownload);

/** `input` is what the list's own route takes. */
export function saveList(list: ExportedList, input: object = {}): Promise<void> {
  const filters = Object.entries(input)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ({ name, value: String(value) }));
  return till.account.call(api.exportList, { list, filters }, PATIENTLY).then(saveDownload);
}

/** The draft made of the file that the user chooses, or null if they back out. */
export async function uploadChosenFile(
  kind: ImportKind,
  storeId: string,
  partyId: string | null = null,
) {
  const file = await pickFile({ maxBytes: IMPORT_LIMITS.fileBytes }).catch((error: unknown) => {
    throw isProblem(error, 'too_large') ? new Problem('import_too_large') : error;
  });
  if (!file) return null;
  const upload = { kind, storeId, partyId, fileName: file.name, base64: fromByteArray(file.bytes) };
  return command(api.createImport, upload, PATIENTLY);
}
