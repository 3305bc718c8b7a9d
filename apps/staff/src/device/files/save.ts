import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { NamedFile } from './contract';

/** Opens the share sheet. The name's extension tells other apps the type. */
export async function saveFile({ name, bytes }: NamedFile): Promise<void> {
  // The receiving app may read the file after the sheet has closed, so it stays until the next one.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();

  const file = new File(folder, name.replace(/[/\\]/g, '_'));
  file.write(bytes);
  await shareAsync(file.uri, { dialogTitle: name });
}
