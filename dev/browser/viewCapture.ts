import {toByteArray} from 'base64-js';
import {captureRef} from 'react-native-view-shot';
import type {ViewCapture} from '@/services';

export const browserViewCapture: ViewCapture = {
  async png(view, width) {
    if (!(view instanceof HTMLElement)) throw new Error('Only a mounted view can be drawn.');
    const height = Math.round((view.offsetHeight * width) / view.offsetWidth);
    return toByteArray(await captureRef(view, {format: 'png', result: 'base64', width, height}));
  },
};
