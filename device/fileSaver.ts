import {copyFile, DocumentDirectoryPath, DownloadDirectoryPath, exists, mkdir} from '@dr.pogodin/react-native-fs';
import {PermissionsAndroid, Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import {writeScratchFile, type Chunks, type ScratchFile} from './scratch';

const ANDROID_10 = 29;

async function copyWithoutReplacing(file: ScratchFile, folder: string): Promise<void> {
  let name = file.name;
  for (let copy = 1; await exists(`${folder}/${name}`); copy++) {
    name = file.name.replace(/(\.[^.]*)?$/, ` (${copy})$1`);
  }
  await copyFile(file.path, `${folder}/${name}`);
}

async function saveToFilesApp(file: ScratchFile): Promise<string> {
  await mkdir(DocumentDirectoryPath, {NSURLIsExcludedFromBackupKey: true});
  await copyWithoutReplacing(file, DocumentDirectoryPath);
  return 'Files › Pledgewell';
}

async function saveToDownloads(file: ScratchFile, mimeType: string): Promise<string> {
  if (Number(Platform.Version) >= ANDROID_10) {
    await BlobUtil.MediaCollection.copyToMediaStore(
      {name: file.name, parentFolder: '', mimeType},
      'Download',
      file.path,
    );
  } else if ((await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE')) === 'granted') {
    await copyWithoutReplacing(file, DownloadDirectoryPath);
  } else {
    throw new Error('Storage access was denied.');
  }
  return 'Downloads';
}

/** The file is finished in private first, so a failure half-way leaves nothing that looks like a whole export. */
export async function saveFile(name: string, mimeType: string, chunks: Chunks): Promise<string> {
  const file = await writeScratchFile(name, chunks);
  return (Platform.OS === 'ios' ? saveToFilesApp(file) : saveToDownloads(file, mimeType)).finally(file.remove);
}
