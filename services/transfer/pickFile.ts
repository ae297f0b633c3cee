import { getDocumentAsync } from 'expo-document-picker';

import { notUtf8 } from '@/core/import/refusal';

import { readPicked } from './files';

export interface PickedFile {
  readonly name: string;
  readonly text: string;
}

/** Null if the user chose none. `check` can refuse the file before any of it is read. */
export async function pickFile(check: (name: string, sizeBytes: number) => void): Promise<PickedFile | null> {
  // Mail and storage apps give a CSV file many different types, so the picker filters none out.
  const [asset] = (await getDocumentAsync({ base64: false })).assets ?? [];
  if (!asset) return null;
  check(asset.name, asset.size ?? 0);
  // iOS fails here on bytes that are not text.
  const text = await readPicked(asset).catch(() =>
    Promise.reject(notUtf8('This file cannot be opened, or it')),
  );
  return { name: asset.name, text };
}
