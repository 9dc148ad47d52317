import {toByteArray} from 'base64-js';
import type {ViewCapture} from '@/services';

export const browserViewCapture: ViewCapture = {
  async png(view, width) {
    if (!(view instanceof HTMLElement)) throw new Error('Only a mounted view can be drawn.');
    const height = Math.round((view.offsetHeight * width) / view.offsetWidth);
    const {captureRef} = await import('react-native-view-shot');
    return toByteArray(await captureRef(view, {format: 'png', result: 'base64', width, height}));
  },
};
