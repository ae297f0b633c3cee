import type { DocumentPickerAsset } from 'expo-document-picker';

import type { OutgoingFile } from './files';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

export function readPicked(asset: DocumentPickerAsset): Promise<string> {
  URL.revokeObjectURL(asset.uri);
  return asset.file!.text();
}

/** A browser downloads the file. */
export async function shareFile({ name, mimeType, text }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_STARTS_WITHIN_MS);
}
