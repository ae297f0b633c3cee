import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface OutgoingFile {
  readonly name: string;
  readonly mimeType: string;
  readonly text: string;
}

/** The picker hands over a copy in the cache, which is read once. */
export async function readPicked(asset: DocumentPickerAsset): Promise<string> {
  const copy = new File(asset.uri);
  try {
    return await copy.text();
  } finally {
    copy.delete();
  }
}

/** Opens the share sheet. The file stays in the cache, because the app that receives it may read it later. */
export async function shareFile({ name, mimeType, text }: OutgoingFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
