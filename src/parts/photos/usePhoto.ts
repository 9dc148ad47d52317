import {skipToken, useQuery} from '@tanstack/react-query';
import {fromByteArray} from 'base64-js';
import {useInFront} from '@/lib/useInFront';
import {useShop} from '@/session/hooks';

type ShownPhoto = {state: 'shown'; uri: string} | {state: 'none' | 'loading' | 'missing' | 'hidden'; uri?: undefined};

// A record can reach this phone before the other one has uploaded its photo.
const ASK_AGAIN_MS = 4000;

export function usePhoto(photoKey: string | null | undefined): ShownPhoto {
  const {photos} = useShop();
  async function load(key: string): Promise<ShownPhoto> {
    const photo = await photos.load(key);
    return typeof photo === 'string'
      ? {state: photo}
      : {state: 'shown', uri: `data:${photo.mimeType};base64,${fromByteArray(photo.bytes)}`};
  }
  const {data, isError} = useQuery({
    queryKey: ['photo', photoKey],
    queryFn: photoKey ? () => load(photoKey) : skipToken,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: 20_000,
    refetchInterval: ({state}) => state.data?.state === 'missing' && ASK_AGAIN_MS * Math.min(state.dataUpdateCount, 15),
    subscribed: useInFront(),
  });
  return photoKey ? (data ?? {state: isError ? 'missing' : 'loading'}) : {state: 'none'};
}
