import {readFile, stat} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import {getDocumentAsync} from 'expo-document-picker';
import type {FileOutcome} from '@/services';
import {pathOf, removeIfPresent} from './scratch';

export async function pickFile(maxBytes: number): Promise<FileOutcome> {
  // No filter by type: Android's file providers label CSV files in many ways.
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) {
    return {status: 'cancelled'};
  }
  const copy = pathOf(asset.uri);
  try {
    // A provider need not report a size, so the copy is measured.
    if ((await stat(copy)).size > maxBytes) {
      return {status: 'tooLarge'};
    }
    return {
      status: 'picked',
      name: asset.name,
      mimeType: asset.mimeType ?? 'application/octet-stream',
      bytes: toByteArray(await readFile(copy, 'base64')),
    };
  } finally {
    await removeIfPresent(copy);
  }
}
