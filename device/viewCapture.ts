import {toByteArray} from 'base64-js';
import {PixelRatio, Platform, type View} from 'react-native';
import {captureRef} from 'react-native-view-shot';
import type {ViewCapture} from '@/services';

const heightPerWidth = (view: View) =>
  new Promise<number>(resolve => view.measure((_x, _y, width, height) => resolve(height / width)));

export const viewCapture: ViewCapture = {
  async png(view, pixelWidth) {
    // The library scales only when given both sides: in pixels on Android, and in points on iOS.
    const width = Platform.OS === 'ios' ? pixelWidth / PixelRatio.get() : pixelWidth;
    const height = Math.ceil(width * (await heightPerWidth(view as View)));
    return toByteArray(await captureRef(view, {format: 'png', result: 'base64', width, height}));
  },
};
