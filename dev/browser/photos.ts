import type {PhotoRequest, Photos} from '@/services';
import {drawPicture, type Subject} from '../pictures';
import {bytesOf, chooseFile} from './files';
import type {Handset} from './handset';

const SENSOR = {width: 4000, height: 3000};
const ON_THE_COUNTER: Subject[] = ['chain', 'bangles', 'ring', 'necklace', 'earrings'];

async function shrink(picture: CanvasImageSource, size: typeof SENSOR, {maxSide, quality}: PhotoRequest) {
  const scale = Math.min(1, maxSide / Math.max(size.width, size.height));
  const canvas = new OffscreenCanvas(Math.ceil(size.width * scale), Math.ceil(size.height * scale));
  canvas.getContext('2d')?.drawImage(picture, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({type: 'image/jpeg', quality});
  return {status: 'picked', mimeType: jpeg.type, bytes: await bytesOf(jpeg)} as const;
}

async function takePicture(shot: number) {
  const image = new Image();
  const subject = ON_THE_COUNTER[shot % ON_THE_COUNTER.length] ?? 'chain';
  image.src = `data:image/svg+xml,${encodeURIComponent(drawPicture(subject, shot))}`;
  await image.decode();
  return image;
}

export function browserPhotos(handset: Handset): Photos {
  let shots = 0;
  return {
    async pick(request) {
      if (!handset.state().cameraAllowed) return {status: 'denied'};
      if (request.source === 'camera') return shrink(await takePicture(shots++), SENSOR, request);

      const file = await chooseFile('image/*');
      if (!file) return {status: 'cancelled'};
      const picture = await createImageBitmap(file).catch(() => null);
      return picture ? shrink(picture, picture, request) : {status: 'unavailable'};
    },
  };
}
