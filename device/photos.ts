import {Camera} from 'expo-camera';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import type {Photos} from '@/services';
import {encodeJpeg} from './jpeg';
import {pathOf, removeIfPresent, sweep} from './scratch';

async function removeCopies(uri: string): Promise<void> {
  await removeIfPresent(pathOf(uri));
  // On Android the picker also copies a gallery photo at full size, and does not say where.
  await sweep(/^rn_image_picker/);
}

export const photos: Photos = {
  async pick({source, maxSide, quality}) {
    // The picker never asks for the camera, and reports a refusal as an unknown error. The gallery needs no permission.
    if (source === 'camera' && !(await Camera.requestCameraPermissionsAsync()).granted) {
      return {status: 'denied'};
    }
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const {assets, didCancel, errorCode} = await launch({
      mediaType: 'photo',
      maxWidth: maxSide,
      maxHeight: maxSide,
      assetRepresentationMode: 'compatible',
      presentationStyle: 'fullScreen',
    });
    if (didCancel) {
      return {status: 'cancelled'};
    }
    const uri = assets?.[0]?.uri;
    if (!uri) {
      return {status: errorCode === 'permission' ? 'denied' : 'unavailable'};
    }
    // The picker leaves a PNG a PNG, whatever the quality, and a screenshot of an ID would run to megabytes.
    const bytes = await encodeJpeg(uri, quality).finally(() => removeCopies(uri));
    return {status: 'picked', mimeType: 'image/jpeg', bytes};
  },
};
