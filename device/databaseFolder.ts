import {DocumentDirectoryPath, LibraryDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';

// On iOS the Files app shows Documents; on Android that folder is private.
export const DATABASE_FOLDER = `${Platform.OS === 'ios' ? LibraryDirectoryPath : DocumentDirectoryPath}/databases`;

export const makeDatabaseFolder = () => mkdir(DATABASE_FOLDER, {NSURLIsExcludedFromBackupKey: true});
