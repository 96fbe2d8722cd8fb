import { getDocumentAsync } from 'expo-document-picker';

import { limits } from '../domain/limits';
import { Failure } from './failure';
import { base64Of, discardPicked, pickerOptions } from './files';

/** Asks for a file and reads it, keeping no copy. Null if the teacher backs out. */
export async function pickFile(): Promise<{ fileName: string; base64: string } | null> {
  // Any type can be picked, because phones label CSV files in too many ways. The server judges.
  const [asset] = (await getDocumentAsync(pickerOptions)).assets ?? [];
  if (!asset) return null;
  try {
    if ((asset.size ?? 0) > limits.rosterFileBytes) throw new Failure('file-too-large');
    return { fileName: asset.name, base64: await base64Of(asset) };
  } finally {
    discardPicked(asset);
  }
}
