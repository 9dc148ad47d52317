import {readFile} from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import {ImageManipulator, SaveFormat} from 'expo-image-manipulator';
import {pathOf, removeIfPresent} from './scratch';

/** Encodes a picture afresh as an upright JPEG, without the place and time at which it was taken. */
export async function encodeJpeg(uri: string, quality: number): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image.saveAsync({format: SaveFormat.JPEG, compress: quality}).finally(() => image.release());
  const path = pathOf(saved.uri);
  return toByteArray(await readFile(path, 'base64').finally(() => removeIfPresent(path)));
}
