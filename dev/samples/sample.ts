import type {Day} from '@core/dates';
import type {Language} from '@core/records';
import {type PaperDocument, type PaperSize, type Pictures, type StationeryOrder} from '@/documents';
import {loadPicture} from '@/documents/pictures';
import {present} from '@/lib/present';
import type {Shift} from '@/session';
import {shopDirectory} from '@/store';

export interface Sample {
  name: string;
  document: PaperDocument;
  forms: readonly (PaperSize | 'xlsx')[];
}

/** Gives some of the shop's documents, as its owner would get them today. */
export type SampleList = (owner: Shift, today: Day) => Promise<Sample[]>;

/** The owner's stationery, with the logo and these photos. */
export async function sampleOrder(
  {shop, branchId}: Shift,
  language: Language = 'en',
  photoKeys: (string | null)[] = [],
): Promise<StationeryOrder> {
  const directory = await shopDirectory(shop.store.db);
  const pictures: Pictures = {};
  for (const key of present([directory.settings.logoKey, ...photoKeys])) {
    pictures[key] = (await loadPicture(shop.photos, key)) ?? undefined;
  }
  return {...directory, branchId, language, pictures};
}
