import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { NamedFile, PickOptions } from './contract';
import { refuseIfTooLarge } from './size';

/**
 * The chosen file, or null if the user backs out. Any type may be chosen: files saved from a chat
 * often have none, and the server says what is wrong with one.
 */
export async function pickFile(options: PickOptions = {}): Promise<NamedFile | null> {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  const [chosen] = assets ?? [];
  if (!chosen) return null;

  const copy = new File(chosen.uri);
  try {
    refuseIfTooLarge(copy.size, options);
    return { name: chosen.name, bytes: await copy.bytes() };
  } finally {
    copy.delete();
  }
}
