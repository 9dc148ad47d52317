import {Platform} from 'react-native';
import Share, {type ShareOptions} from 'react-native-share';
import type {Sharing} from '@/services';
import {writeScratchFile} from './scratch';

// Android can answer before the chosen app has read the file. iOS answers when that app is done.
const READING_TIME_MS = Platform.OS === 'android' ? 5 * 60_000 : 0;

async function offer(options: ShareOptions): Promise<boolean> {
  const {success} = await Share.open({...options, failOnCancel: false});
  // Android reports a cancel whenever the chosen app returns no result, as most do, so backing out cannot be told apart.
  return success || Platform.OS === 'android';
}

export const sharing: Sharing = {
  text: message => offer({message}),

  async file({name, mimeType, bytes}) {
    const file = await writeScratchFile(name, [bytes]);
    try {
      return await offer({url: encodeURI(`file://${file.path}`), type: mimeType});
    } finally {
      setTimeout(file.remove, READING_TIME_MS);
    }
  },
};
