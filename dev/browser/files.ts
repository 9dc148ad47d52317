import type {Files} from '@/services';
import type {Handset} from './handset';

export const bytesOf = async (blob: Blob) => new Uint8Array(await blob.arrayBuffer());

export const chooseFile = (accept = '') =>
  new Promise<File | undefined>(resolve => {
    const input = Object.assign(document.createElement('input'), {type: 'file', accept});
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });

export const browserFiles = (handset: Handset): Files => ({
  async save(name, mimeType, chunks) {
    const parts: BlobPart[] = [];
    for await (const chunk of chunks) parts.push(chunk.slice());
    const {file} = handset.record({kind: 'saved'}, {name, mimeType, bytes: await bytesOf(new Blob(parts))});
    Object.assign(document.createElement('a'), {href: file?.url, download: name}).click();
    return 'Downloads';
  },

  async pick(maxBytes) {
    const file = await chooseFile();
    if (!file) return {status: 'cancelled'};
    if (file.size > maxBytes) return {status: 'tooLarge'};
    return {status: 'picked', name: file.name, mimeType: file.type, bytes: await bytesOf(file)};
  },
});
