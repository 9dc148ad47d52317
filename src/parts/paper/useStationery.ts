import {useQueries} from '@tanstack/react-query';
import {useMemo} from 'react';
import type {Language} from '@core/records';
import {stationeryFor, type Pictures, type StationeryOrder} from '@/documents';
import {loadPicture} from '@/documents/pictures';
import {useLanguage} from '@/i18n/LanguageProvider';
import {present} from '@/lib/present';
import {useCounter, useShop} from '@/session/hooks';

interface Wanted {
  /** The present branch unless given. Null is the whole business. */
  branchId?: string | null;
  /** The phone's unless given. */
  language?: Language | null;
  photoKeys?: (string | null)[];
}

const byKey = (loads: {data?: Pictures}[]): Pictures => Object.assign({}, ...loads.map(load => load.data));

export function useStationeryOrder({branchId, language, photoKeys = []}: Wanted = {}): StationeryOrder {
  const {settings, branches, people, branch} = useCounter();
  const {photos} = useShop();
  const phone = useLanguage();
  const pictures = useQueries({
    queries: [...new Set(present([settings.logoKey, ...photoKeys]))].map(key => ({
      queryKey: ['picture', key],
      queryFn: async (): Promise<Pictures> => ({[key]: (await loadPicture(photos, key)) ?? undefined}),
      gcTime: 0,
    })),
    combine: byKey,
  });
  const [at, written] = [branchId === undefined ? branch.id : branchId, language ?? phone.language];
  return useMemo(
    () => ({settings, branches, people, pictures, branchId: at, language: written}),
    [settings, branches, people, pictures, at, written],
  );
}

/** The letterhead, words and formats for a document. The logo and photos join as they load. */
export function useStationery(wanted?: Wanted) {
  const order = useStationeryOrder(wanted);
  return useMemo(() => stationeryFor(order), [order]);
}
